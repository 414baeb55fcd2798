import { onCall } from 'firebase-functions/https';
import createFunctions from '../../functions/createFunctions.js';
import createWebFunction from '../../functions/web/createWebFunction.js';
import createLocalNotifier from '../notifier/createLocalNotifier.js';

export const web = createWebFunction({
    buildDirectory: process.env.CHALKOFF_WEB_DIRECTORY,
    backendOrigins: process.env.CHALKOFF_BACKEND_ORIGINS?.split(' '),
    appId: 'app.chalkoff',
    appleTeamId: 'SAMPLETEAM',
    androidFingerprints: ['00:11:22:33'],
});

export const {
    createProfile,
    createDuel,
    generateWorkout,
    deleteAccount,
    onDuelUpdated,
    onParticipantCreated,
    onScoreWritten,
    onPresenceWritten,
    scheduledSweep,
} = createFunctions({ notifier: createLocalNotifier(process.env.CHALKOFF_INBOX_URL) });

// The baseline for the callable benchmarks.
export const emptyCallable = onCall(() => ({}));
