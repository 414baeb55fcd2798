import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import { getAuth } from 'firebase-admin/auth';
import { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getProfileId } from '../../domain/profiles/profileIds.js';
import buildLeaderboardRows from '../../domain/scores/buildLeaderboardRows.js';
import { hasAuthUser } from '../../functions/accounts/authUsers.js';
import deleteAccount from '../../functions/accounts/deleteAccount.js';
import closeDuel from '../../functions/closing/closeDuel.js';
import generateWorkout from '../../functions/coach/generateWorkout.js';
import { database } from '../../functions/database.js';
import createDuel from '../../functions/duels/createDuel.js';
import { PAGE_SIZE } from '../../functions/firestore/iteratePages.js';
import createProfile from '../../functions/profiles/createProfile.js';
import runSweep from '../../functions/sweep/runSweep.js';
import { createAccount, createAuthUser } from './support/accounts.js';
import {
    NOW,
    readCollection,
    readDocument,
    seedDocuments,
    seedDuel,
    seedProfiles,
    seedScores,
    updateDocument,
} from './support/documents.js';
import { buildDuelRequest, buildGenerationRequest } from './support/requests.js';

jest.mock('firebase-functions/logger');

const NAME = 'Leaver';
let account;
let duels;

const callHandler = (handler, data) => handler({ uid: account.uid, data, now: NOW });

async function seedScoredDuel(timeSecByProfileId, overrides) {
    const duel = await seedDuel(Object.keys(timeSecByProfileId), overrides);
    await seedScores(duel, timeSecByProfileId);
    await updateDocument(`${duel.path}/participants/${account.profileId}`, { name: NAME });
    await seedDocuments([[`${duel.path}/scoreDetails/${account.profileId}`, { note: NAME }]]);
    return duel;
}

// Gives one athlete every kind of document that can refer to an account.
async function seedAccount() {
    await clearDatabase();
    await seedProfiles(['ana', 'ben']);
    account = await createAccount(NAME);
    const { profileId } = account;
    const session = { status: 'live', liveSessionId: 'session-1', liveOpenedAt: NOW };
    duels = {
        hosted: await seedScoredDuel({ [profileId]: 500, ana: 400 }, { hostName: NAME }),
        won: await seedScoredDuel({ ana: 500, [profileId]: 400, ben: 600 }),
        live: await seedScoredDuel(
            { ana: 500, [profileId]: 400 },
            { ...session, expectedAthletes: 3, isFull: true },
        ),
        skipped: await seedDuel(['ben', profileId], { deadline: NOW }),
        awaited: await seedDuel(['ana', 'ben', profileId]),
    };
    await seedScores(duels.awaited, { ana: 590, ben: 580 });
    await seedDocuments([
        [`${duels.live.path}/presence/${profileId}`, { profileId }],
        [`${duels.live.path}/heartbeats/${profileId}`, { profileId }],
        [`${duels.live.path}/heartbeats/ana`, { disconnectedIds: [profileId] }],
    ]);
    for (const { id } of [duels.hosted, duels.won, duels.skipped]) await closeDuel(id, NOW);
    await callHandler(createDuel, buildDuelRequest());
    await callHandler(generateWorkout, buildGenerationRequest());
}

async function expectAccountDeleted() {
    const referencePattern = new RegExp(`${account.profileId}|${account.uid}|${NAME}`);
    const documents = Object.entries(await dumpDatabase());
    expect(documents.filter((entry) => referencePattern.test(JSON.stringify(entry)))).toEqual([]);
    expect(await hasAuthUser(account.uid)).toBe(false);
}

async function expectCrownKept() {
    const rows = buildLeaderboardRows({
        duel: await readDocument(duels.won.path),
        participants: await readCollection(`${duels.won.path}/participants`),
        scores: await readCollection(`${duels.won.path}/scores`),
    });
    expect(rows).toMatchObject([
        { rank: 1, name: 'Former athlete', profileId: null, score: null, badges: [] },
        { rank: 2, name: 'ana', isWinner: false },
        { rank: 3, name: 'ben' },
    ]);
}

/** Runs deleteAccount with every write after the first `writeLimit` failing, as after a crash. */
async function deleteWithWriteLimit(writeLimit) {
    let writeCount = 0;
    const writeMethods = [
        [WriteBatch.prototype, 'commit'],
        [database, 'runTransaction'],
        [getAuth(), 'deleteUser'],
    ];
    const spies = writeMethods.map(([target, methodName]) => {
        const write = target[methodName];
        return jest.spyOn(target, methodName).mockImplementation(async function (...parameters) {
            writeCount += 1;
            if (writeCount > writeLimit) throw new Error('Simulated crash');
            return write.apply(this, parameters);
        });
    });
    const [{ status }] = await Promise.allSettled([callHandler(deleteAccount)]);
    for (const spy of spies) spy.mockRestore();
    return { writeCount, status };
}

beforeEach(seedAccount);

describe('after a deletion', () => {
    test('no document or sign-in refers to the athlete', async () => {
        expect(await callHandler(deleteAccount)).toEqual({});
        await expectAccountDeleted();
    });

    test('other athletes keep their results and badges', async () => {
        const entries = Object.entries(await dumpDatabase());
        const keptEntries = entries.filter(([path]) => /^profiles\/(ana|ben)\//.test(path));
        await callHandler(deleteAccount);

        expect(await dumpDatabase()).toMatchObject(Object.fromEntries(keptEntries));
        expect(await readDocument(`profiles/ana/results/${duels.hosted.id}`)).toMatchObject({
            outcome: 'win',
        });
        expect(await readDocument('profiles/ana')).toMatchObject({ wins: 1 });
    });

    test('a closed board keeps the rank as "Former athlete", and nobody is re-crowned', async () => {
        await callHandler(deleteAccount);
        await expectCrownKept();
        expect(await readDocument(duels.won.path)).toMatchObject({ winnerId: null });
    });

    test('no duel refers to an athlete who was in more than one page of them', async () => {
        await Promise.all(
            Array.from({ length: PAGE_SIZE }, () =>
                seedDuel(['ana', account.profileId], { status: 'closed' }),
            ),
        );
        await callHandler(deleteAccount);
        await expectAccountDeleted();
    });

    test('an unranked row on a closed board is simply gone', async () => {
        await callHandler(deleteAccount);
        expect(await readCollection(`${duels.skipped.path}/participants`)).toMatchObject([
            { profileId: 'ben' },
        ]);
    });

    test('a hosted duel keeps only its code', async () => {
        await callHandler(deleteAccount);
        expect(await readDocument(duels.hosted.path)).toEqual({
            shareCode: duels.hosted.id,
            status: 'deleted',
        });
    });

    test('a hosted duel that was past its deadline still counts for its winner', async () => {
        const duel = await seedScoredDuel(
            { [account.profileId]: 500, ben: 400 },
            { deadline: NOW },
        );
        await callHandler(deleteAccount);
        expect(await readDocument(`profiles/ben/results/${duel.id}`)).toMatchObject({
            outcome: 'win',
        });
    });

    test('a duel that awaited only this athlete closes', async () => {
        await callHandler(deleteAccount);
        expect(await readDocument(duels.awaited.path)).toMatchObject({ winnerId: 'ben' });
    });

    test('a full duel has room again', async () => {
        await callHandler(deleteAccount);
        expect(await readDocument(duels.live.path)).toMatchObject({ isFull: false });
    });

    test('a repeated call leaves the name with its next owner', async () => {
        await callHandler(deleteAccount);
        const { profileId } = await createAccount(NAME);
        await callHandler(deleteAccount);
        expect(await readCollection('names')).toEqual([{ profileId }]);
    });
});

describe.each([
    ['has begun', 1],
    ['has finished', Infinity],
])('once a deletion %s', (_, writeLimit) => {
    test.each([
        ['createProfile', createProfile, { displayName: 'Returner', utcOffsetMin: 0 }],
        ['createDuel', createDuel, buildDuelRequest()],
        ['generateWorkout', generateWorkout, buildGenerationRequest()],
    ])('%s refuses the unexpired token', async (_name, handler, data) => {
        await deleteWithWriteLimit(writeLimit);
        const before = await dumpDatabase();

        await expect(callHandler(handler, data)).rejects.toThrow(/^This account /);
        expect(await dumpDatabase()).toEqual(before);
    });
});

test.each([
    ['a second call', () => callHandler(deleteAccount)],
    ['the sweep', () => runSweep({ now: NOW })],
])(
    'a deletion that is cut off after any write is finished by %s',
    async (_, resume) => {
        const { writeCount } = await deleteWithWriteLimit(Infinity);
        expect(writeCount).toBe(14);

        for (let writeLimit = 1; writeLimit < writeCount; writeLimit += 1) {
            await seedAccount();
            expect(await deleteWithWriteLimit(writeLimit)).toMatchObject({ status: 'rejected' });
            await resume();

            await expectAccountDeleted();
            await expectCrownKept();
            expect(await readDocument(duels.awaited.path)).toMatchObject({ status: 'closed' });
        }
    },
    180000,
);

test('a deletion that is cut off before its first write changes nothing', async () => {
    const before = await dumpDatabase();
    await deleteWithWriteLimit(0);

    expect(await dumpDatabase()).toEqual(before);
    expect(await hasAuthUser(account.uid)).toBe(true);
});

test('a call and a sweep that overlap both succeed', async () => {
    await deleteWithWriteLimit(1);
    await Promise.all([callHandler(deleteAccount), runSweep({ now: NOW })]);

    await expectAccountDeleted();
    expect(logger.error).not.toHaveBeenCalled();
});

test('an account that never chose a name can be deleted', async () => {
    const uid = await createAuthUser();
    await deleteAccount({ uid, now: NOW });

    expect(await hasAuthUser(uid)).toBe(false);
    expect(await readDocument(`profiles/${getProfileId(uid)}`)).toBeNull();
});
