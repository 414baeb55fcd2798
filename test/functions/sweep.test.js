import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import * as logger from 'firebase-functions/logger';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units.js';
import { database } from '../../functions/database.js';
import { PAGE_SIZE } from '../../functions/firestore/iteratePages.js';
import handleScoreWritten from '../../functions/scores/handleScoreWritten.js';
import runSweep from '../../functions/sweep/runSweep.js';
import { buildDuel } from '../support/fixtures.js';
import countReads from './support/countReads.js';
import createIds from './support/createIds.js';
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
import { writeScore } from './support/events.js';

jest.mock('firebase-functions/logger');

let duel;

beforeEach(async () => {
    jest.clearAllMocks();
    await clearDatabase();
    await seedProfiles(['ana', 'ben']);
    duel = await seedDuel(['ana', 'ben']);
});

const readStatus = async ({ path }) => (await readDocument(path)).status;

function failNextTransaction() {
    jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('Simulated crash'));
}

function seedDuels(shareCodes, overrides) {
    return seedDocuments(
        shareCodes.map((shareCode) => [
            `duels/${shareCode}`,
            { ...buildDuel({ shareCode }), ...overrides },
        ]),
    );
}

test.each([
    [-1, 'open'],
    [0, 'closed'],
])('%i ms from the deadline the duel is %s', async (offsetMs, expectedStatus) => {
    await runSweep({ now: duel.deadline + offsetMs });
    expect(await readStatus(duel)).toBe(expectedStatus);
});

test('pages through a backlog of expired duels', async () => {
    await seedDuels(createIds('expired', 2 * PAGE_SIZE), { deadline: NOW });
    await runSweep({ now: duel.deadline });

    const statuses = (await readCollection('duels')).map(({ status }) => status);
    expect(statuses).toEqual(Array(2 * PAGE_SIZE + 1).fill('closed'));
});

test('closes a backlog in deadline order, so the earlier duel is the first win', async () => {
    const earlierDuel = await seedDuel(['ana', 'ben'], {
        shareCode: 'ZZZZZZZZ',
        deadline: NOW + 1,
    });
    await seedScores(duel, { ana: 590, ben: 500 });
    await seedScores(earlierDuel, { ana: 590, ben: 500 });
    await runSweep({ now: duel.deadline });

    expect(await readCollection('profiles/ben/badgeAwards')).toMatchObject([
        { badgeCode: 'first-win', duelId: earlierDuel.id },
    ]);
});

describe('a full page of corrupt duels', () => {
    beforeEach(() => seedDuels(createIds('corrupt', PAGE_SIZE), { deadline: NOW, workout: null }));

    test('does not stop a later duel from closing', async () => {
        await runSweep({ now: duel.deadline });
        expect(await readStatus(duel)).toBe('closed');
    });

    test('is logged, and does not stop the later tasks', async () => {
        await updateDocument(duel.path, { status: 'deleted' });
        await runSweep({ now: NOW });

        expect(logger.error.mock.calls).toEqual([
            ['Sweep task closeExpiredDuels failed', expect.stringContaining('duels/corrupt-0')],
        ]);
        expect(await readCollection(`${duel.path}/participants`)).toEqual([]);
    });
});

describe('a complete board', () => {
    test('is closed when its triggers were lost', async () => {
        await runSweep({ now: NOW - MINUTE_MS });
        await seedScores(duel, { ana: 590, ben: 500 });
        await runSweep({ now: NOW + 3 * HOUR_MS });
        expect(await readStatus(duel)).toBe('closed');
    });

    test('is closed when its last score became visible just after a run', async () => {
        await runSweep({ now: NOW + 100 });
        await seedScores(duel, { ana: 590, ben: 500 });
        await runSweep({ now: NOW + MINUTE_MS });
        expect(await readStatus(duel)).toBe('closed');
    });

    test('is closed when its trigger crashed', async () => {
        await writeScore(duel, 'ana');
        const event = await writeScore(duel, 'ben');
        failNextTransaction();
        await expect(handleScoreWritten(event)).rejects.toThrow('Simulated crash');

        await runSweep({ now: NOW + MINUTE_MS });
        expect(await readStatus(duel)).toBe('closed');
    });

    test('is closed by the run after a failed one', async () => {
        await seedScores(duel, { ana: 590, ben: 500 });
        failNextTransaction();
        await runSweep({ now: NOW + MINUTE_MS });
        expect(await readStatus(duel)).toBe('open');

        await runSweep({ now: NOW + 2 * MINUTE_MS });
        expect(await readStatus(duel)).toBe('closed');
    });
});

test('a second run changes nothing', async () => {
    await seedScores(duel, { ana: 590, ben: 400 });
    await seedDuel(['ana'], { status: 'deleted' });
    await runSweep({ now: duel.deadline });
    const before = await dumpDatabase();

    await runSweep({ now: duel.deadline });
    expect(await dumpDatabase()).toEqual(before);
    expect(logger.error).not.toHaveBeenCalled();
});

test('an idle run reads no open, closed or deleted duel', async () => {
    const baseReadCount = await countReads(() => runSweep({ now: NOW }));
    await seedScores(duel, { ana: 590 });
    for (const status of ['open', 'closed', 'deleted']) {
        await seedDuels(createIds(status, 5), { status, deadline: duel.deadline, remindAt: NOW });
    }
    await runSweep({ now: NOW + MINUTE_MS });

    expect(await countReads(() => runSweep({ now: NOW + 2 * MINUTE_MS }))).toBe(baseReadCount);
});
