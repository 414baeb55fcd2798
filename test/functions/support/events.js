import { database } from '../../../functions/database.js';
import { buildParticipant } from '../../support/fixtures.js';
import { buildScoreEntry, NOW } from './documents.js';
import toStoredFields from './toStoredFields.js';

/** Merges `fields` into a duel document, or deletes it for null, and returns the handler's input. */
export async function writeWithEvent(path, fields) {
    const ref = database.doc(path);
    const before = await ref.get();
    await (fields === null ? ref.delete() : ref.set(toStoredFields(fields), { merge: true }));
    return { shareCode: path.split('/')[1], data: { before, after: await ref.get() }, now: NOW };
}

/** Stores a score and returns the input of handleScoreWritten, without calling it. */
export function writeScore(duel, profileId, options) {
    return writeWithEvent(...buildScoreEntry(duel, profileId, options));
}

/** Stores a participant and returns the input of handleParticipantCreated, without calling it. */
export async function writeJoin(duel, profileId) {
    const event = await writeWithEvent(
        `${duel.path}/participants/${profileId}`,
        buildParticipant({ profileId }),
    );
    return { ...event, data: event.data.after };
}
