import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { distributeReps } from '../../../domain/scores/stopPosition';
import { METRES_PER_REP } from '../../../domain/workouts/constants';
import formatQuantity from '../../../domain/workouts/formatQuantity';
import layout from '../../theme/layout';
import { colors, sizes } from '../../theme/tokens';
import Button from '../common/Button';
import Card from '../common/Card';
import MovementRow, { getQuantityWidth } from '../common/MovementRow';
import SectionHeading from '../common/SectionHeading';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';

const toLineQuantity = (line, reps) => (line.unit === 'm' ? reps * METRES_PER_REP : reps);

function formatProgress({ line, doneReps, isCurrent }) {
    return isCurrent
        ? `${toLineQuantity(line, doneReps)}/${formatQuantity(line)}`
        : formatQuantity(line);
}

function RepAdjuster({ progress: { line, startReps, lineReps, doneReps }, onChange }) {
    const largeStep = lineReps > 30 ? 10 : 5;
    return (
        <View style={[layout.row, styles.adjuster]}>
            {[-largeStep, -1, 1, largeStep].map((step) => {
                const nextReps = Math.min(Math.max(doneReps + step, 0), lineReps - 1);
                const label = `${step > 0 ? '+' : '−'}${toLineQuantity(line, Math.abs(step))}`;
                return (
                    <Button
                        key={step}
                        label={label}
                        tone="tonal"
                        disabled={nextReps === doneReps}
                        onPress={() => onChange(startReps + nextReps)}
                        style={styles.step}
                    />
                );
            })}
        </View>
    );
}

/** Turns a tap on one of a round's `lines` into the reps done in that round. `roundReps` may be null. */
export default function StopPicker({ lines, roundReps, onChange, children }) {
    const lineProgress = distributeReps(lines, roundReps ?? -1);
    const quantityWidth = getQuantityWidth(lineProgress.map(formatProgress));
    return (
        <>
            <SectionHeading title="Or tap where you stopped" />
            {children}
            <Card style={styles.card}>
                {lineProgress.map((progress, index) => {
                    const { line, startReps, lineReps, doneReps, isCurrent } = progress;
                    const isComplete = doneReps === lineReps;
                    return (
                        <View key={line.order}>
                            <Touchable onPress={() => onChange(isCurrent ? roundReps : startReps)}>
                                <MovementRow
                                    quantityLabel={formatProgress(progress)}
                                    quantityWidth={quantityWidth}
                                    name={line.name}
                                    isMuted={!isComplete && !isCurrent}
                                    hasDivider={index > 0}
                                >
                                    {isComplete && <Check size={19} color={colors.success} />}
                                    {isCurrent && <Tag label="stopped here" />}
                                </MovementRow>
                            </Touchable>
                            {isCurrent && lineReps > 1 && (
                                <RepAdjuster progress={progress} onChange={onChange} />
                            )}
                        </View>
                    );
                })}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 4 },
    adjuster: { paddingBottom: 10 },
    step: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 0 },
});
