import watchDuel from './watchDuel';

/** Watches the available duels among `shareCodes`, and reports once all of them have been read. */
export default function watchDuels({ shareCodes }, { onUpdate, onError }) {
    const duelByShareCode = new Map();

    function handleUpdate(shareCode, { data: duel, isOffline }) {
        if (isOffline) return;
        duelByShareCode.set(shareCode, duel);
        if (duelByShareCode.size < shareCodes.length) return;
        onUpdate({ data: [...duelByShareCode.values()].filter(Boolean), isOffline: false });
    }

    function handleError(error) {
        stopWatching();
        onError(error);
    }

    const unsubscribers = shareCodes.map((shareCode) =>
        watchDuel(
            { shareCode },
            { onUpdate: (update) => handleUpdate(shareCode, update), onError: handleError },
        ),
    );
    function stopWatching() {
        for (const unsubscribe of unsubscribers) unsubscribe();
    }
    return stopWatching;
}
