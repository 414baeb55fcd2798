import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import { Transaction } from 'firebase-admin/firestore';
import { setTimeout } from 'node:timers/promises';
import { MAX_PARTICIPANT_COUNT } from '../../domain/limits.js';
import { createCappedResult, createFinishedResult } from '../../domain/scores/scoreResult.js';
import { HOUR_MS } from '../../domain/time/units.js';
import closeDuel from '../../functions/closing/closeDuel.js';
import { database } from '../../functions/database.js';
import handleScoreWritten from '../../functions/scores/handleScoreWritten.js';
import runSweep from '../../functions/sweep/runSweep.js';
import { buildForTimeWorkout } from '../support/fixtures.js';
import countReads from './support/countReads.js';
import createIds from './support/createIds.js';
import createScoreWriter from './support/createScoreWriter.js';
import {
    NOW,
    readCollection,
    readDocument,
    seedDuel,
    seedProfiles,
    seedScores,
    updateDocument,
} from './support/documents.js';
import { writeScore } from './support/events.js';
import { buildLargestWorkout } from './support/requests.js';

beforeEach(async () => {
    await clearDatabase();
    await seedProfiles(['ana', 'ben', 'cam', 'dee', 'eli']);
});

const submitScore = async (...parameters) => handleScoreWritten(await writeScore(...parameters));
const readStatus = async (duel) => (await readDocument(duel.path)).status;
const readResult = (duel, profileId) => readDocument(`profiles/${profileId}/results/${duel.id}`);

async function readParticipantField(duel, field) {
    const participants = await readCollection(`${duel.path}/participants`);
    return Object.fromEntries(
        participants.map((participant) => [participant.profileId, participant[field]]),
    );
}

test.each([
    ['both of two athletes have scored', ['ana', 'ben'], ['ana', 'ben'], 2, 'closed'],
    ['a lone host has scored', ['ana'], ['ana'], 2, 'open'],
    ['a third participant has not scored', ['ana', 'ben', 'cam'], ['ana', 'ben'], 2, 'open'],
    ['a third athlete is expected', ['ana', 'ben'], ['ana', 'ben'], 3, 'open'],
    ['all three expected have scored', ['ana', 'ben', 'cam'], ['ana', 'ben', 'cam'], 3, 'closed'],
])(
    'the score trigger decides the status when %s',
    async (_, joinedIds, scoredIds, expectedAthletes, expectedStatus) => {
        const duel = await seedDuel(joinedIds, { expectedAthletes });
        for (const profileId of scoredIds) await submitScore(duel, profileId);
        expect(await readStatus(duel)).toBe(expectedStatus);
    },
);

describe('a deadline that passes with two of three scores', () => {
    let duel;

    beforeEach(async () => {
        duel = await seedDuel(['ana', 'ben', 'cam'], {
            status: 'live',
            liveSessionId: 'session-1',
            liveOpenedAt: NOW,
        });
        await seedScores(duel, { ana: 590, ben: 500 });
        await runSweep({ now: duel.deadline });
    });

    test('closes the duel with the best score as winner, and ends its session', async () => {
        expect(await readDocument(duel.path)).toMatchObject({
            status: 'closed',
            winnerId: 'ben',
            closedAt: duel.deadline,
            liveSessionId: null,
        });
    });

    test('stores each rank', async () => {
        expect(await readParticipantField(duel, 'finalRank')).toEqual({
            ben: 1,
            ana: 2,
            cam: null,
        });
    });

    test('makes every participant inactive', async () => {
        expect(await readParticipantField(duel, 'active')).toEqual({
            ana: false,
            ben: false,
            cam: false,
        });
    });

    test('commits the status and the ranks together', async () => {
        const { updateTime } = await database.doc(duel.path).get();
        const { docs } = await database.collection(`${duel.path}/participants`).get();
        expect(docs.map((snapshot) => snapshot.updateTime)).toEqual(Array(3).fill(updateTime));
    });

    test.each([
        ['ben', 'win', 1, createFinishedResult(500)],
        ['ana', 'loss', 2, createFinishedResult(590)],
        ['cam', 'noScore', null, null],
    ])('gives %s a History row of "%s"', async (profileId, outcome, rank, result) => {
        expect(await readResult(duel, profileId)).toEqual({
            duelId: duel.id,
            workout: duel.workout,
            closedAt: duel.deadline,
            outcome,
            rank,
            scoreCount: 2,
            result,
        });
    });

    test.each([
        ['ben', { wins: 1, played: 1 }],
        ['ana', { wins: 0, played: 1 }],
        ['cam', { wins: 0, played: 0 }],
    ])('leaves %s with %j', async (profileId, totals) => {
        expect(await readDocument(`profiles/${profileId}`)).toMatchObject(totals);
    });
});

test.each([
    ['one score', { ana: 500 }, 'noContest'],
    ['no score', {}, 'noScore'],
])('a duel with %s closes with no winner', async (_, timeSecByProfileId, outcome) => {
    const duel = await seedDuel(['ana', 'ben']);
    await seedScores(duel, timeSecByProfileId);
    await closeDuel(duel.id, duel.deadline);

    expect(await readDocument(duel.path)).toMatchObject({ status: 'closed', winnerId: null });
    expect(await readResult(duel, 'ana')).toMatchObject({ outcome });
    expect(await readDocument('profiles/ana')).toMatchObject({ wins: 0 });
});

test('R2: finishers rank before capped scores, and only 479 s of 600 s earns under 80%', async () => {
    const workout = buildForTimeWorkout({
        lines: [{ name: 'Burpees', quantity: 60, unit: 'reps' }],
    });
    const duel = await seedDuel(['ana', 'ben', 'cam', 'dee', 'eli'], { workout });
    await submitScore(duel, 'ana', { timeSec: 600 });
    await submitScore(duel, 'ben', { result: createCappedResult(150) });
    await submitScore(duel, 'cam', { result: createCappedResult(99) });
    await submitScore(duel, 'dee', { timeSec: 480 });
    await submitScore(duel, 'eli', { timeSec: 479 });

    expect(await readParticipantField(duel, 'finalRank')).toEqual({
        eli: 1,
        dee: 2,
        ana: 3,
        ben: 4,
        cam: 5,
    });
    expect(await readParticipantField(duel, 'badges')).toEqual({
        eli: ['first-win', 'under-80'],
        dee: [],
        ana: [],
        ben: [],
        cam: [],
    });
});

test('a tie goes to the earlier score', async () => {
    const duel = await seedDuel(['ana', 'ben']);
    await submitScore(duel, 'ben', { submittedAt: NOW - 1 });
    await submitScore(duel, 'ana', { submittedAt: NOW });
    expect(await readDocument(duel.path)).toMatchObject({ winnerId: 'ben' });
});

test('the transaction leaves a duel open when someone joined after the count', async () => {
    const duel = await seedDuel(['ana', 'ben', 'cam']);
    await seedScores(duel, { ana: 590, ben: 500 });
    await closeDuel(duel.id, NOW);
    expect(await readStatus(duel)).toBe('open');
});

test('a score sent while the close is under way does not land unranked', async () => {
    const [early, late] = [createScoreWriter(), createScoreWriter()];
    const profileIds = [early.profileId, late.profileId];
    await seedProfiles(profileIds);
    const duel = await seedDuel(profileIds, { deadline: Date.now() + HOUR_MS });
    await early.submitScore(duel);

    // The close calls getAll after it has read the board and before it commits.
    const { getAll } = Transaction.prototype;
    let lateWrite;
    jest.spyOn(Transaction.prototype, 'getAll').mockImplementationOnce(async function (...refs) {
        lateWrite = Promise.allSettled([late.submitScore(duel)]);
        await Promise.race([lateWrite, setTimeout(500)]);
        return getAll.apply(this, refs);
    });
    await closeDuel(duel.id, duel.deadline);

    expect(await lateWrite).toMatchObject([{ status: 'rejected' }]);
    expect(await readCollection(`${duel.path}/scores`)).toHaveLength(1);
});

test('a deleted duel is never closed', async () => {
    const duel = await seedDuel(['ana', 'ben']);
    const events = [await writeScore(duel, 'ana'), await writeScore(duel, 'ben')];
    await updateDocument(duel.path, { status: 'deleted' });
    const before = await dumpDatabase();

    await Promise.all([...events.map(handleScoreWritten), closeDuel(duel.id, duel.deadline)]);
    expect(await dumpDatabase()).toEqual(before);
});

test('replayed and reordered triggers change nothing after the close', async () => {
    const duel = await seedDuel(['ana', 'ben']);
    const events = [
        await writeScore(duel, 'ana', { timeSec: 100, submittedAt: NOW - 1 }),
        await writeScore(duel, 'ana', { timeSec: 590 }),
        await writeScore(duel, 'ben', { timeSec: 400 }),
    ];
    for (const event of events) await handleScoreWritten(event);
    const before = await dumpDatabase();

    for (const event of events.toReversed()) {
        await handleScoreWritten({ ...event, now: NOW + HOUR_MS });
    }
    await closeDuel(duel.id, duel.deadline);
    expect(await dumpDatabase()).toEqual(before);
});

test('parallel closes of one duel count its win once', async () => {
    const duel = await seedDuel(['ana', 'ben']);
    await seedScores(duel, { ana: 590, ben: 500 });
    await Promise.all([closeDuel(duel.id, NOW), closeDuel(duel.id, NOW)]);
    expect(await readDocument('profiles/ben')).toMatchObject({ wins: 1, played: 1 });
});

test('two duels that close at once give one winner two wins and one first win', async () => {
    const duels = [await seedDuel(['ana', 'ben']), await seedDuel(['ana', 'ben'])];
    for (const duel of duels) await seedScores(duel, { ana: 590, ben: 500 });
    await Promise.all(duels.map(({ id }) => closeDuel(id, NOW)));

    expect(await readDocument('profiles/ben')).toMatchObject({ wins: 2, played: 2 });
    expect(await readCollection('profiles/ben/badgeAwards')).toMatchObject([
        { badgeCode: 'first-win' },
    ]);
});

test('a participant whose profile is missing is ranked and does not block the close', async () => {
    const duel = await seedDuel(['ana', 'removed']);
    await seedScores(duel, { ana: 590, removed: 100 });
    await closeDuel(duel.id, NOW);

    expect(await readParticipantField(duel, 'finalRank')).toEqual({ removed: 1, ana: 2 });
    expect(Object.keys(await dumpDatabase()).join()).not.toContain('profiles/removed');
});

test('concurrent handlers of 50 scores close the duel once, at no more than 8 reads a score', async () => {
    const profileIds = createIds('athlete', 50);
    await seedProfiles(profileIds);
    const duel = await seedDuel(profileIds);
    const events = await Promise.all(
        profileIds.map((id, index) => writeScore(duel, id, { timeSec: 400 - index })),
    );
    const readCount = await countReads(() => Promise.all(events.map(handleScoreWritten)));

    expect(await readDocument('profiles/athlete-49')).toMatchObject({ wins: 1, played: 1 });
    expect(readCount / events.length).toBeLessThanOrEqual(8);
});

test('an overfull duel with the largest workout closes', async () => {
    const profileIds = createIds('athlete', MAX_PARTICIPANT_COUNT + 10);
    await seedProfiles(profileIds);
    const duel = await seedDuel(profileIds, { workout: buildLargestWorkout() });
    await seedScores(duel, Object.fromEntries(profileIds.map((id, index) => [id, index + 1])));
    await closeDuel(duel.id, NOW);

    expect(await readResult(duel, 'athlete-509')).toMatchObject({ rank: 510, scoreCount: 510 });
});
