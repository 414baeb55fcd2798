import { Platform, StyleSheet, Text, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { fonts } from '../../theme/typography';

// Advance widths of DSEG7 Classic, as fractions of the font size.
const DIGIT_WIDTH = 0.816;
const COLON_WIDTH = 0.2;
const GLOW_RADIUS = 0.16;
// A larger blur is slow to paint on a wall-sized clock.
const MAX_GLOW_RADIUS = 24;

export function measureLedText(text) {
    return [...text].reduce(
        (width, character) => width + (character === ':' ? COLON_WIDTH : DIGIT_WIDTH),
        0,
    );
}

function createGlowStyle(radius) {
    return Platform.select({
        web: { textShadow: `0 0 ${radius}px ${colors.ledGlow}` },
        default: {
            textShadowColor: colors.ledGlow,
            textShadowOffset: { width: 0, height: 0 },
            textShadowRadius: radius,
        },
    });
}

/** Draws `text` in seven-segment digits of height `size`, over their unlit segments. */
export default function LedDigits({ text, size, testID }) {
    const glowRadius = Math.min(size * GLOW_RADIUS, MAX_GLOW_RADIUS);
    const width = measureLedText(text) * size;
    // A phone clips a text shadow to the text's box, so each layer extends past the digits.
    const overhang = Math.ceil(glowRadius * 1.5);
    const layerStyle = {
        top: -overhang,
        left: -overhang,
        width: width + overhang * 2,
        paddingVertical: overhang,
        fontSize: size,
        lineHeight: size,
    };
    return (
        <View aria-hidden style={[styles.digits, { width, height: size }]}>
            <Text
                allowFontScaling={false}
                testID="unlit-segments"
                style={[styles.layer, layerStyle, styles.unlit]}
            >
                {text.replace(/\d/g, '8')}
            </Text>
            <Text
                allowFontScaling={false}
                testID={testID}
                style={[styles.layer, layerStyle, styles.lit, createGlowStyle(glowRadius)]}
            >
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    digits: { pointerEvents: 'none' },
    layer: {
        position: 'absolute',
        fontFamily: fonts.led,
        textAlign: 'center',
        includeFontPadding: false,
        userSelect: 'none',
    },
    unlit: { color: colors.ledUnlit },
    lit: { color: colors.led },
});
