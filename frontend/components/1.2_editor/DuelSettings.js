import { StyleSheet, View } from 'react-native';
import { computeDeadline, formatDeadline } from '../../../domain/duels/deadline';
import {
    MAX_DEADLINE_HOURS,
    MAX_PARTICIPANT_COUNT,
    MIN_EXPECTED_ATHLETES,
} from '../../../domain/limits';
import formatCount from '../../../domain/text/formatCount';
import useNow from '../../hooks/useNow';
import { selectDuelSettings, updateDuelSettings } from '../../stores/duelSettings';
import { useDraftStore } from '../../stores/persistence/persistedStores';
import createRange from '../common/createRange';
import SectionHeading from '../common/SectionHeading';
import SettingRow from '../common/SettingRow';
import Stepper from '../common/Stepper';

const DEADLINE_STEPS = [
    1,
    2,
    3,
    6,
    12,
    ...[1, 2, 3, 4, 5, 6, 7, 10, 14, 21].map((days) => days * 24),
    MAX_DEADLINE_HOURS,
];
const ATHLETE_STEPS = [
    ...createRange(MIN_EXPECTED_ATHLETES, 30),
    40,
    50,
    75,
    100,
    200,
    MAX_PARTICIPANT_COUNT,
];

const formatHours = (hours) =>
    hours < 24 ? formatCount(hours, 'hour') : formatCount(hours / 24, 'day');

export default function DuelSettings({ draftKey }) {
    const { deadlineHours, expectedAthletes } = useDraftStore((state) =>
        selectDuelSettings(state, draftKey),
    );
    const updateSettings = (changes) => updateDuelSettings(draftKey, changes);
    const now = useNow();
    return (
        <>
            <SectionHeading title="The duel" />
            <View>
                <SettingRow
                    label="Open for"
                    hint={`Until ${formatDeadline(computeDeadline(now, deadlineHours))}`}
                >
                    <Stepper
                        label="deadline"
                        steps={DEADLINE_STEPS}
                        value={deadlineHours}
                        formatValue={formatHours}
                        onChange={(hours) => updateSettings({ deadlineHours: hours })}
                        style={styles.stepper}
                    />
                </SettingRow>
                <SettingRow
                    label="Athletes expected"
                    hint="You included. It ends early once this many are in and all have scored."
                    isLast
                >
                    <Stepper
                        label="expected athletes"
                        steps={ATHLETE_STEPS}
                        value={expectedAthletes}
                        onChange={(count) => updateSettings({ expectedAthletes: count })}
                        style={styles.stepper}
                    />
                </SettingRow>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    stepper: { minWidth: 148 },
});
