import { View } from 'react-native';
import buildResultMessage from '../../../domain/duels/buildResultMessage';
import {
    DEFAULT_DEADLINE_HOURS,
    MAX_PARTICIPANT_COUNT,
    MIN_EXPECTED_ATHLETES,
} from '../../../domain/limits';
import useOpenInEditor from '../../hooks/useOpenInEditor';
import useServices from '../../hooks/useServices';
import shareMessage from '../../platform/shareMessage';
import { useProfile } from '../../stores/sessionStore';
import { getServerNow } from '../../stores/timeSource';
import layout from '../../theme/layout';
import Button from '../common/Button';

export default function ResultActions({ board }) {
    const { linkOrigin } = useServices();
    const profile = useProfile();
    const openInEditor = useOpenInEditor();
    // A rematch must not close before the same number of athletes has scored.
    const duelSettings = {
        deadlineHours: DEFAULT_DEADLINE_HOURS,
        expectedAthletes: Math.min(
            Math.max(board.scoreCount, MIN_EXPECTED_ATHLETES),
            MAX_PARTICIPANT_COUNT,
        ),
    };
    const shareResult = () => shareMessage(buildResultMessage(board, linkOrigin, getServerNow()));
    return (
        <View style={layout.buttonRow}>
            <Button label="Share result" tone="tonal" style={layout.fill} onPress={shareResult} />
            {profile && (
                <Button
                    label="Rematch"
                    style={layout.fill}
                    onPress={() => openInEditor(board.duel.workout, { duelSettings })}
                />
            )}
        </View>
    );
}
