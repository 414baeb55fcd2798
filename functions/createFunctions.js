import {
    onDocumentCreated,
    onDocumentUpdated,
    onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import createUserError from './callables/createUserError.js';

const LONG_TIMEOUT = { timeoutSeconds: 540 };

// The duel page shares this bundle. Loading each handler on first use keeps its cold start short.
function createLazyHandler(importHandler) {
    let handlerModule;
    return async (input) => {
        handlerModule ??= await importHandler();
        return handlerModule.default({ ...input, now: Date.now() });
    };
}

function defineCallable(importHandler, options = {}) {
    const handle = createLazyHandler(importHandler);
    return onCall(options, ({ auth, data }) => {
        if (!auth) throw createUserError('unauthenticated', 'Sign in first.');
        return handle({ uid: auth.uid, data });
    });
}

/** Returns the callables, triggers and schedule. Without `notifier`, no notification is sent. */
export default function createFunctions({ notifier } = {}) {
    // Every trigger handler is idempotent, so a failed event can be retried.
    function defineTrigger(onEvent, document, importHandler) {
        const handle = createLazyHandler(importHandler);
        return onEvent({ document, retry: true }, ({ params, data }) =>
            handle({ shareCode: params.shareCode, data, notifier }),
        );
    }
    const runSweep = createLazyHandler(() => import('./sweep/runSweep.js'));

    return {
        createProfile: defineCallable(() => import('./profiles/createProfile.js')),
        createDuel: defineCallable(() => import('./duels/createDuel.js')),
        generateWorkout: defineCallable(() => import('./coach/generateWorkout.js')),
        deleteAccount: defineCallable(() => import('./accounts/deleteAccount.js'), LONG_TIMEOUT),
        onDuelUpdated: defineTrigger(
            onDocumentUpdated,
            'duels/{shareCode}',
            () => import('./duels/handleDuelUpdated.js'),
        ),
        onParticipantCreated: defineTrigger(
            onDocumentCreated,
            'duels/{shareCode}/participants/{profileId}',
            () => import('./duels/handleParticipantCreated.js'),
        ),
        onScoreWritten: defineTrigger(
            onDocumentWritten,
            'duels/{shareCode}/scores/{profileId}',
            () => import('./scores/handleScoreWritten.js'),
        ),
        onPresenceWritten: defineTrigger(
            onDocumentWritten,
            'duels/{shareCode}/presence/{profileId}',
            () => import('./live/handlePresenceWritten.js'),
        ),
        scheduledSweep: onSchedule({ schedule: 'every 1 minutes', ...LONG_TIMEOUT }, () =>
            runSweep({ notifier }),
        ),
    };
}
