import { memo } from 'react';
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

const LedText = memo(function LedText({ text, size, left, isLit }) {
    const glowRadius = Math.min(size * GLOW_RADIUS, MAX_GLOW_RADIUS);
    // A phone clips a text shadow to the text's box, so the box extends past the digits.
    const overhang = Math.ceil(glowRadius * 1.5);
    const box = {
        top: -overhang,
        left: left - overhang,
        width: measureLedText(text) * size + overhang * 2,
        paddingVertical: overhang,
        fontSize: size,
        lineHeight: size,
    };
    return (
        <Text
            allowFontScaling={false}
            style={[styles.text, box, isLit && [styles.lit, createGlowStyle(glowRadius)]]}
        >
            {text}
        </Text>
    );
});

/** Draws `text` in seven-segment digits of height `size`. A change repaints only its own digit. */
export default function LedDigits({ text, size, testID }) {
    return (
        <View
            aria-hidden
            style={[styles.digits, { width: measureLedText(text) * size, height: size }]}
        >
            <LedText text={text.replace(/\d/g, '8')} size={size} left={0} isLit={false} />
            <View testID={testID} style={StyleSheet.absoluteFill}>
                {[...text].map((character, index) => (
                    <LedText
                        key={index}
                        text={character}
                        size={size}
                        left={measureLedText(text.slice(0, index)) * size}
                        isLit
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    digits: { pointerEvents: 'none' },
    text: {
        position: 'absolute',
        color: colors.ledUnlit,
        fontFamily: fonts.led,
        textAlign: 'center',
        includeFontPadding: false,
        userSelect: 'none',
    },
    lit: { color: colors.led },
});
