import { ScrollView, StyleSheet, View } from 'react-native';
import { describeProgress } from '../../../domain/live/lobby';
import { RIVAL_STRIP_HEIGHT } from '../../hooks/clock/useClockArea';
import useSessionMembers from '../../hooks/live/useSessionMembers';
import useBoard from '../../hooks/useBoard';
import { useProfile } from '../../stores/sessionStore';
import layout from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import ClockText from './ClockText';

/** The other athletes' progress in a live session, leader first. */
export default function RivalStrip({ attempt, scale }) {
    const profile = useProfile();
    const { board, isOffline } = useBoard(attempt.shareCode);
    const { members } = useSessionMembers(board, attempt.sessionId);
    const rivals = members.filter(({ profileId }) => profileId !== profile.id);
    const size = 15 * scale;
    return (
        <View style={{ height: RIVAL_STRIP_HEIGHT * scale }}>
            <ScrollView
                horizontal
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={[layout.row, styles.strip]}
            >
                {isOffline && (
                    <ClockText size={size} color="pastelYellow">
                        Offline
                    </ClockText>
                )}
                {rivals.map((rival) => (
                    <View
                        key={rival.profileId}
                        testID="rival-progress"
                        style={[layout.row, styles.rival]}
                    >
                        <ClockText size={size}>{rival.name}</ClockText>
                        <ClockText
                            variant="strong"
                            size={size}
                            color={rival.finishSec ? 'go' : 'clockFigure'}
                        >
                            {describeProgress(rival)}
                        </ClockText>
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: sizes.pageInset },
    rival: {
        paddingHorizontal: 12,
        paddingVertical: 5,
        borderRadius: radii.chip,
        backgroundColor: colors.clockPanel,
    },
});
