import { useNavigation } from '@react-navigation/native';
import DuelPreviewView from '../components/2_duel/DuelPreviewView';
import Notice from '../components/common/Notice';
import OfflineNotice from '../components/common/OfflineNotice';
import useNow from '../hooks/useNow';
import { useProfile } from '../stores/sessionStore';

export default function DuelPreview({ board, join, isOffline }) {
    const navigation = useNavigation();
    const profile = useProfile();
    const now = useNow();
    const { shareCode } = board.duel;
    return (
        <DuelPreviewView
            board={board}
            now={now}
            loadUnit={profile?.loadUnit}
            joinButton={{ onPress: join.requestJoin, isBusy: join.isBusy }}
            homeLink={{ onPress: () => navigation.popTo('Root') }}
            leaderboardLink={{ onPress: () => navigation.navigate('Leaderboard', { shareCode }) }}
            notices={
                isOffline ? (
                    <OfflineNotice message="No connection. You can join when you’re back online." />
                ) : (
                    <Notice tone="danger" message={join.errorMessage} />
                )
            }
        />
    );
}
