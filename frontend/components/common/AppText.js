import { Text } from 'react-native';
import { colors } from '../../theme/tokens';
import { MAX_FONT_SCALE, textVariants } from '../../theme/typography';

/** `variant` is a key of textVariants and `color` a key of the colour tokens. */
export default function AppText({
    variant = 'body',
    color = 'text',
    align = 'left',
    style,
    ...textProps
}) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
            {...textProps}
        />
    );
}
