import { View } from 'react-native';
import formatLoad from '../../../domain/workouts/formatLoad';
import formatQuantity from '../../../domain/workouts/formatQuantity';
import { useProfile } from '../../stores/sessionStore';
import layout from '../../theme/layout';
import ClockText, { LINE_HEIGHT_RATIO } from './ClockText';

// The average glyph width of the text font, as a fraction of its size.
const GLYPH_WIDTH = 0.57;
const MIN_FONT_SIZE = 12;
export const MAX_ROW_HEIGHT = 34;

/** This round's movements, one to a row, in the largest type that fits `width` and `height`. */
export default function RoundLines({ workout, lines, width, height, scale }) {
    const { loadUnit } = useProfile();
    const quantities = lines.map(formatQuantity);
    const loads = lines.map((line) => formatLoad(workout, line, loadUnit));
    const descriptions = lines.map(({ name }, index) => name + (loads[index] ?? ''));
    const measureLongest = (labels) =>
        (Math.max(0, ...labels.map(({ length }) => length)) + 0.5) * GLYPH_WIDTH;

    const rowHeight = height / lines.length;
    const sizeForWidth = Math.max(
        width / (measureLongest(quantities) + measureLongest(descriptions)),
        MIN_FONT_SIZE,
    );
    const size = Math.min(24 * scale, rowHeight / LINE_HEIGHT_RATIO, sizeForWidth);
    return (
        <View style={{ paddingHorizontal: 8 * scale }}>
            {lines.map((line, index) => (
                <View key={line.order} style={[layout.row, { height: rowHeight }]}>
                    <ClockText
                        variant="strong"
                        size={size}
                        color="clockFigure"
                        style={{ minWidth: measureLongest(quantities) * size }}
                    >
                        {quantities[index]}
                    </ClockText>
                    <ClockText size={size} numberOfLines={1} style={layout.fill}>
                        {line.name}
                    </ClockText>
                    {loads[index] && (
                        <ClockText size={size} color="clockSecondary">
                            {loads[index]}
                        </ClockText>
                    )}
                </View>
            ))}
        </View>
    );
}
