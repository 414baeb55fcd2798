import { onSnapshot } from 'firebase/firestore';
import { readSnapshot } from './database';

// A cached snapshot also precedes the server's when online, so it counts only if nothing follows.
const OFFLINE_DELAY_MS = 2000;

function watchSource(source, readData, { onUpdate, onError }) {
    let offlineTimer;

    function handleSnapshot(snapshot) {
        clearTimeout(offlineTimer);
        const data = readData(snapshot);
        // The memory cache can be partial or empty, so only server snapshots supply data.
        if (snapshot.metadata.fromCache) {
            offlineTimer = setTimeout(() => onUpdate({ isOffline: true }), OFFLINE_DELAY_MS);
        } else {
            onUpdate({ data, isOffline: false });
        }
    }

    function handleError(error) {
        clearTimeout(offlineTimer);
        if (error.code === 'permission-denied') {
            onUpdate({ data: null, isOffline: false, isDenied: true });
        } else onError(error);
    }

    const unsubscribe = onSnapshot(
        source,
        { includeMetadataChanges: true },
        handleSnapshot,
        handleError,
    );
    return () => {
        clearTimeout(offlineTimer);
        unsubscribe();
    };
}

export function watchDocument(documentRef, observer) {
    return watchSource(documentRef, readSnapshot, observer);
}

export function watchQuery(source, observer, readDocument = readSnapshot) {
    const documents = [];
    // One new score on a large board must not convert every other document again.
    function applyChanges(snapshot) {
        for (const { doc, oldIndex, newIndex } of snapshot.docChanges()) {
            if (oldIndex !== -1) documents.splice(oldIndex, 1);
            if (newIndex !== -1) documents.splice(newIndex, 0, readDocument(doc));
        }
        return [...documents];
    }
    return watchSource(source, applyChanges, observer);
}
