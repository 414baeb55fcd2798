import { StyleSheet, View } from 'react-native';
import describeLineRounds from '../../../domain/workouts/describeLineRounds';
import {
    describeFormat,
    describeGoal,
    describeRepCounting,
} from '../../../domain/workouts/describeWorkout';
import formatLoad from '../../../domain/workouts/formatLoad';
import formatQuantity from '../../../domain/workouts/formatQuantity';
import layout from '../../theme/layout';
import AppText from './AppText';
import Card from './Card';
import MovementRow, { getQuantityWidth } from './MovementRow';
import Tag from './Tag';

/** `loadUnit` is the reader's unit; without it, loads appear as their author typed them. */
export default function WorkoutCard({ workout, loadUnit }) {
    const quantityLabels = workout.lines.map(formatQuantity);
    const quantityWidth = getQuantityWidth(quantityLabels);
    return (
        <Card isRaised style={styles.card}>
            <View style={styles.header}>
                <AppText variant="title" role="heading" aria-level={2} style={layout.shrink}>
                    {workout.title}
                </AppText>
                <Tag label={describeFormat(workout)} />
            </View>
            <AppText variant="caption" color="textSecondary">
                {describeGoal(workout)}
            </AppText>
            <View style={styles.lines}>
                {workout.lines.map((line, index) => (
                    <MovementRow
                        key={line.order}
                        quantityLabel={quantityLabels[index]}
                        quantityWidth={quantityWidth}
                        name={line.name}
                        caption={describeLineRounds(line)}
                    >
                        {line.loadKg !== null && (
                            <AppText variant="label" color="textSecondary">
                                {formatLoad(workout, line, loadUnit)}
                            </AppText>
                        )}
                    </MovementRow>
                ))}
            </View>
            {workout.note && <AppText variant="paragraph">{workout.note}</AppText>}
            <AppText variant="caption" color="textSecondary">
                {describeRepCounting(workout)}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 4 },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 4,
    },
    lines: { marginTop: 6 },
});
