import { onCall } from 'firebase-functions/https';
import createFunctions from '../../functions/createFunctions.js';
import createLocalNotifier from '../notifier/createLocalNotifier.js';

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
