import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useEffectEvent, useState } from 'react';
import { openLobby } from '../../../backend/data';
import useEnterLobby from '../../hooks/live/useEnterLobby';
import useAsyncAction from '../../hooks/useAsyncAction';
import Button from '../common/Button';
import Notice from '../common/Notice';

export default function LiveSessionButton({ duel, session, isHost }) {
    const enterLobby = useEnterLobby(duel.shareCode);
    const [openedSessionId, setOpenedSessionId] = useState();
    const opening = useAsyncAction(() => openLobby(duel.shareCode).then(setOpenedSessionId));

    // The lobby would report itself closed until the duel's listener has the new session.
    const hasOpened = duel.liveSessionId === openedSessionId;
    const enterOpenedLobby = useEffectEvent(enterLobby);
    useEffect(() => {
        if (hasOpened) enterOpenedLobby();
    }, [hasOpened]);

    if (session.isLive && !opening.isBusy) {
        return (
            <Button
                label={session.hasStarted ? 'Go to the race' : 'Enter lobby'}
                tone="go"
                icon={Radio}
                onPress={enterLobby}
            />
        );
    }
    if (!isHost) return null;
    return (
        <>
            <Button
                label="Start live session"
                tone="tonal"
                icon={Radio}
                isBusy={opening.isBusy}
                onPress={opening.run}
            />
            <Notice tone="danger" message={opening.errorMessage} />
        </>
    );
}
