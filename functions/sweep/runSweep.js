import * as logger from 'firebase-functions/logger';
import { inspect } from 'node:util';
import resumeAccountDeletion from '../accounts/resumeAccountDeletion.js';
import closeDuel from '../closing/closeDuel.js';
import { database, readSnapshot } from '../database.js';
import purgeDuel from '../duels/purgeDuel.js';
import forEachDocument from '../firestore/forEachDocument.js';
import endSessionIfOver from '../live/endSessionIfOver.js';
import sendReminder from '../notifications/sendReminder.js';
import closeCompleteDuels from './closeCompleteDuels.js';

// One at a time and oldest first, because win badges depend on the wins before each duel.
function closeExpiredDuels({ now }) {
    const query = database
        .collection('duels')
        .where('status', 'in', ['open', 'live'])
        .where('deadline', '<=', new Date(now))
        .orderBy('deadline');
    return forEachDocument(query, ({ id }) => closeDuel(id, now), { concurrency: 1 });
}

function endLiveSessions({ now }) {
    const query = database.collection('duels').where('status', '==', 'live');
    return forEachDocument(query, ({ id }) => endSessionIfOver(id, now));
}

function sendReminders({ now, notifier }) {
    const query = database.collection('duels').where('remindAt', '<=', new Date(now));
    return forEachDocument(query, ({ id }) => sendReminder({ shareCode: id, notifier, now }));
}

// A tombstone has no `deadline`, so ordering by that field leaves out the purged duels.
function purgeDeletedDuels() {
    const query = database.collection('duels').where('status', '==', 'deleted').orderBy('deadline');
    return forEachDocument(query, (snapshot) => purgeDuel(readSnapshot(snapshot)));
}

function resumeAccountDeletions({ now }) {
    const query = database.collection('profiles').where('deleting', '==', true);
    return forEachDocument(query, (snapshot) => resumeAccountDeletion(readSnapshot(snapshot), now));
}

const TASKS = [
    closeExpiredDuels,
    closeCompleteDuels,
    endLiveSessions,
    sendReminders,
    purgeDeletedDuels,
    resumeAccountDeletions,
];

/**
 * Does the work that is due at `now`, and whatever a lost trigger or a crash left unfinished.
 * A failure is logged and stops nothing else; the next run retries it. Runs may overlap.
 */
export default async function runSweep({ now, notifier }) {
    for (const runTask of TASKS) {
        try {
            await runTask({ now, notifier });
        } catch (error) {
            logger.error(`Sweep task ${runTask.name} failed`, inspect(error, { depth: 4 }));
        }
    }
}
