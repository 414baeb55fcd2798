import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import { FieldValue } from 'firebase-admin/firestore';
import { MAX_PARTICIPANT_COUNT } from '../../domain/limits.js';
import handleDuelUpdated from '../../functions/duels/handleDuelUpdated.js';
import handleParticipantCreated from '../../functions/duels/handleParticipantCreated.js';
import handleScoreWritten from '../../functions/scores/handleScoreWritten.js';
import runSweep from '../../functions/sweep/runSweep.js';
import createIds from './support/createIds.js';
import { NOW, readDocument, seedDocuments, seedDuel } from './support/documents.js';
import { writeJoin, writeScore, writeWithEvent } from './support/events.js';

beforeEach(clearDatabase);

test.each([
    [499, false],
    [500, true],
    [503, true],
])('with %i participants isFull is %p', async (participantCount, isFull) => {
    const duel = await seedDuel(createIds('athlete', participantCount - 1));
    await handleParticipantCreated(await writeJoin(duel, 'last'));
    expect(await readDocument(duel.path)).toMatchObject({ isFull });
});

test.each([
    ['its trigger', handleDuelUpdated],
    ['the sweep, when the trigger is lost', () => runSweep({ now: NOW })],
])('a deleted duel is reduced to its code by %s', async (_, purge) => {
    const duel = await seedDuel(createIds('athlete', MAX_PARTICIPANT_COUNT + 1));
    await seedDocuments(
        ['scores', 'scoreDetails', 'presence', 'heartbeats'].map((id) => [
            `${duel.path}/${id}/athlete-1`,
            { profileId: 'athlete-1' },
        ]),
    );
    await purge(await writeWithEvent(duel.path, { status: 'deleted' }));

    const paths = Object.keys(await dumpDatabase());
    expect(paths.filter((path) => path.includes(duel.id))).toEqual([duel.path]);
    expect(await readDocument(duel.path)).toEqual({ shareCode: duel.id, status: 'deleted' });
});

test('the trigger of a duel that went straight to its tombstone succeeds', async () => {
    const duel = await seedDuel(['ana'], { status: 'closed' });
    const event = await writeWithEvent(duel.path, {
        status: 'deleted',
        workoutId: FieldValue.delete(),
    });
    await expect(handleDuelUpdated(event)).resolves.toBeUndefined();
});

test('late and replayed triggers write nothing to a purged duel', async () => {
    const duel = await seedDuel(['ana']);
    const joinEvent = await writeJoin(duel, 'ben');
    const scoreEvent = await writeScore(duel, 'ben', { timeSec: 100 });
    const deleteEvent = await writeWithEvent(duel.path, { status: 'deleted' });
    await handleDuelUpdated(deleteEvent);
    const before = await dumpDatabase();

    await handleDuelUpdated(deleteEvent);
    await handleScoreWritten(scoreEvent);
    await handleParticipantCreated(joinEvent);
    expect(await dumpDatabase()).toEqual(before);
});
