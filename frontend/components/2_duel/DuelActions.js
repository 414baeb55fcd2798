import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';
import useStartSoloAttempt from '../../hooks/useStartSoloAttempt';
import { useAttempt } from '../../stores/attemptStore';
import { useUndeliveredEntry } from '../../stores/outboxStore';
import Button from '../common/Button';
import TextButton from '../common/TextButton';
import LiveSessionButton from './LiveSessionButton';
import ResumeButton from './ResumeButton';

export default function DuelActions({ duel, ownRow, session, isHost }) {
    const navigation = useNavigation();
    const { shareCode } = duel;
    const attempt = useAttempt(shareCode);
    const undeliveredEntry = useUndeliveredEntry(shareCode);
    const startSoloAttempt = useStartSoloAttempt(duel);
    const isRacing = session.isLive && attempt?.sessionId === duel.liveSessionId;

    return (
        <>
            {attempt ? (
                <ResumeButton attempt={attempt} icon={TimerIcon} />
            ) : (
                <Button
                    label="Start solo attempt"
                    tone={session.isLive ? 'tonal' : 'primary'}
                    icon={Play}
                    onPress={startSoloAttempt}
                />
            )}
            {!isRacing && <LiveSessionButton duel={duel} session={session} isHost={isHost} />}
            {!attempt && (
                <TextButton
                    label={
                        ownRow.score || undeliveredEntry
                            ? 'Edit your score'
                            : 'Log a score without the clock'
                    }
                    onPress={() => navigation.navigate('ScoreEntry', { shareCode })}
                    style={styles.link}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    link: { marginVertical: -6 },
});
