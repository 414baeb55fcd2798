import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { findRow } from '../../domain/duels/board';
import buildResultMessage from '../../domain/duels/buildResultMessage';
import LeaderboardActions from '../components/2.3_leaderboard/LeaderboardActions';
import StandingsSheet from '../components/2.3_leaderboard/StandingsSheet';
import TopThree from '../components/2.3_leaderboard/TopThree';
import WinnerConfetti from '../components/2.3_leaderboard/WinnerConfetti';
import DuelPlaceholder from '../components/2_duel/DuelPlaceholder';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import TopBar from '../components/common/TopBar';
import useBoard from '../hooks/useBoard';
import useServices from '../hooks/useServices';
import useToastPlacement from '../hooks/useToastPlacement';
import shareMessage from '../platform/shareMessage';
import { useProfile } from '../stores/sessionStore';
import { getServerNow } from '../stores/timeSource';

const STAGE_HEIGHT_RATIO = 0.38;

export default function Leaderboard({ route }) {
    const { shareCode } = route.params;
    const boardState = useBoard(shareCode);
    const profile = useProfile();
    const { linkOrigin } = useServices();
    const [bodyHeight, setBodyHeight] = useState(0);
    useToastPlacement('bottom');
    const { board, isOffline } = boardState;
    if (!board) {
        return (
            <DuelPlaceholder shareCode={shareCode} boardState={boardState} title="Leaderboard" />
        );
    }

    const ownRow = profile && findRow(board, profile.id);
    const stageHeight = Math.round(bodyHeight * STAGE_HEIGHT_RATIO);
    // A covered screen can report a height of 0.
    const handleLayout = ({ nativeEvent }) =>
        setBodyHeight(nativeEvent.layout.height || bodyHeight);
    return (
        <Screen color="sky">
            <TopBar title={board.duel.workout.title}>
                <IconButton
                    icon={Share2}
                    label="Share the leaderboard"
                    onPress={() =>
                        shareMessage(buildResultMessage(board, linkOrigin, getServerNow()))
                    }
                />
            </TopBar>
            <View style={styles.body} onLayout={handleLayout}>
                {bodyHeight > 0 && (
                    <GestureHandlerRootView>
                        <TopThree board={board} height={stageHeight} />
                        <StandingsSheet
                            board={board}
                            ownRow={ownRow}
                            isOffline={isOffline}
                            stageHeight={stageHeight}
                            collapsedHeight={bodyHeight - stageHeight}
                        />
                    </GestureHandlerRootView>
                )}
            </View>
            <LeaderboardActions board={board} ownRow={ownRow} />
            {ownRow?.isWinner && <WinnerConfetti shareCode={shareCode} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, overflow: 'hidden' },
});
