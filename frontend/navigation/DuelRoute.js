import { useEffect, useEffectEvent } from 'react';
import { findRow } from '../../domain/duels/board';
import DuelPlaceholder from '../components/2_duel/DuelPlaceholder';
import useBoard from '../hooks/useBoard';
import useJoinDuel from '../hooks/useJoinDuel';
import { getPrerenderedBoard, removePrerenderedPage } from '../platform/prerenderedPage';
import DuelPreview from '../screens/2.1_DuelPreview';
import DuelDetail from '../screens/2_DuelDetail';
import { useProfile } from '../stores/sessionStore';

// Above this many athletes, a signed-out visitor watches only the top rows.
const LARGE_DUEL_SIZE = 12;

/** The target of a duel's link: Duel Detail for a participant, the public preview for anyone else. */
export default function DuelRoute({ navigation, route }) {
    const { shareCode } = route.params;
    const profile = useProfile();
    const isLargeDuel = getPrerenderedBoard(shareCode)?.participantCount > LARGE_DUEL_SIZE;
    const boardState = useBoard(shareCode, { topRowsOnly: isLargeDuel && !profile });
    const join = useJoinDuel(shareCode);
    const { board, isOffline } = boardState;

    const requestJoin = useEffectEvent(join.requestJoin);
    useEffect(() => {
        // The navigator accepts actions only after its own mount effects have run.
        const timer = setTimeout(() => {
            if (removePrerenderedPage().wasJoinTapped) requestJoin();
        });
        return () => clearTimeout(timer);
    }, []);

    const title = board?.duel.workout.title;
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    if (!board) return <DuelPlaceholder shareCode={shareCode} boardState={boardState} />;
    const ownRow = profile && findRow(board, profile.id);
    return ownRow ? (
        <DuelDetail key={shareCode} board={board} ownRow={ownRow} isOffline={isOffline} />
    ) : (
        <DuelPreview key={shareCode} board={board} join={join} isOffline={isOffline} />
    );
}
