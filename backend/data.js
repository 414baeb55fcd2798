// The app's interface to Firestore. The SDK is the largest part of the web bundle and sign-in does
// not need it, so every operation loads it on first use.
export const loadOperations = () => import('./firestore/operations');

const RETRY_DELAY_MS = 3000;

function defineAction(name) {
    return async (...args) => (await loadOperations())[name](...args);
}

/**
 * A watcher takes `(params, onUpdate)` and returns its unsubscribe function. `onUpdate` receives
 * `{ data, isOffline: false }`, or `{ isOffline: true }` while the server is unreachable. `data` is
 * null when the server reports the document as missing, or denies the read (`isDenied`).
 */
function defineWatcher(name) {
    return (params, onUpdate) => {
        let isActive = true;
        let unsubscribe;
        let retryTimer;

        function scheduleRetry() {
            if (!isActive) return;
            onUpdate({ isOffline: true });
            retryTimer = setTimeout(subscribe, RETRY_DELAY_MS);
        }

        function subscribe() {
            loadOperations().then((operations) => {
                if (isActive) {
                    unsubscribe = operations[name](params, { onUpdate, onError: scheduleRetry });
                }
            }, scheduleRetry);
        }

        subscribe();
        return () => {
            isActive = false;
            clearTimeout(retryTimer);
            unsubscribe?.();
        };
    };
}

export const watchProfile = defineWatcher('watchProfile');
export const watchBadgeAwards = defineWatcher('watchBadgeAwards');
export const watchRecentResults = defineWatcher('watchRecentResults');
export const fetchOlderResults = defineAction('fetchOlderResults');
export const isProfileDeleted = defineAction('isProfileDeleted');
export const updatePreferences = defineAction('updatePreferences');
export const clearPushToken = defineAction('clearPushToken');

export const watchActiveShareCodes = defineWatcher('watchActiveShareCodes');
export const watchDuel = defineWatcher('watchDuel');
export const watchDuels = defineWatcher('watchDuels');
export const watchParticipants = defineWatcher('watchParticipants');
export const watchTopRows = defineWatcher('watchTopRows');
export const joinDuel = defineAction('joinDuel');
export const deleteDuel = defineAction('deleteDuel');

export const watchScores = defineWatcher('watchScores');
export const watchScoreDetails = defineWatcher('watchScoreDetails');
export const deliverScore = defineAction('deliverScore');

export const watchPresence = defineWatcher('watchPresence');
export const watchHeartbeat = defineWatcher('watchHeartbeat');
export const watchHeartbeats = defineWatcher('watchHeartbeats');
export const openLobby = defineAction('openLobby');
export const closeLobby = defineAction('closeLobby');
export const startLiveSession = defineAction('startLiveSession');
export const writePresence = defineAction('writePresence');
export const writeHeartbeat = defineAction('writeHeartbeat');
export const leaveLobby = defineAction('leaveLobby');
export const sampleServerTime = defineAction('sampleServerTime');

/** Retries at once instead of after the SDK's backoff. The watchers report the outcome. */
export function restartNetwork() {
    defineAction('restartNetwork')().catch(() => {});
}

/** Stops the SDK's reconnection attempts, which cost battery and memory, until restartNetwork. */
export function suspendNetwork() {
    defineAction('suspendNetwork')().catch(() => {});
}
