import { PixelRatio, StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors, sizes } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';

const CHARACTER_WIDTH = 9.2;
const MIN_QUANTITY_WIDTH = 34;
const MAX_QUANTITY_WIDTH = 92;

/** Returns the column width that aligns the names beside `quantityLabels`. */
export function getQuantityWidth(quantityLabels) {
    const longestLength = Math.max(...quantityLabels.map((label) => label.length));
    return Math.min(
        Math.max(Math.ceil(longestLength * CHARACTER_WIDTH) + 6, MIN_QUANTITY_WIDTH),
        MAX_QUANTITY_WIDTH,
    );
}

/** `children` is an optional trailing element, which wraps below a long name. */
export default function MovementRow({
    quantityLabel,
    quantityWidth,
    name,
    caption,
    isMuted = false,
    hasDivider = true,
    children,
}) {
    return (
        <View style={[layout.row, styles.row, hasDivider && styles.divided]}>
            <AppText
                variant="strong"
                color={isMuted ? 'textSecondary' : 'action'}
                style={{
                    width: quantityWidth * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE),
                }}
            >
                {quantityLabel}
            </AppText>
            <View style={styles.details}>
                <View style={layout.shrink}>
                    <AppText color={isMuted ? 'textSecondary' : 'text'}>{name}</AppText>
                    {caption && (
                        <AppText variant="caption" color="textSecondary">
                            {caption}
                        </AppText>
                    )}
                </View>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touchTarget, paddingVertical: 8 },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },

    details: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
});
