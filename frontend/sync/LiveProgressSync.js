import { useEffect, useEffectEvent } from 'react';
import { writePresence } from '../../backend/data';
import { getFinishSec, getPhase } from '../../domain/clock/attemptState';
import useAttemptValue from '../hooks/useAttemptValue';
import { useAttemptStore } from '../stores/persistence/persistedStores';

/** Publishes a live attempt's progress to its rivals. The clock never waits for these writes. */
export default function LiveProgressSync({ attempt, profileId }) {
    const { shareCode, sessionId } = attempt;
    const hasEnded = useAttemptValue(attempt, getPhase) === 'ended';
    const rounds = attempt.splitsMs.length;
    const finishSec = getFinishSec(attempt);

    const publishProgress = useEffectEvent((done) => {
        // The rules refuse the write once the session is over, when nobody is left to read it.
        writePresence(
            { shareCode, sessionId, profileId },
            { ready: true, rounds, finishSec, done },
        ).catch(() => {});
    });

    useEffect(() => publishProgress(hasEnded), [hasEnded, rounds, finishSec]);
    useEffect(
        () => () => {
            const wasRemoved = !useAttemptStore.getState().attempts[shareCode];
            if (wasRemoved) publishProgress(true);
        },
        [shareCode],
    );
    return null;
}
