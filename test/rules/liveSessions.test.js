import { serverTimestamp, where } from 'firebase/firestore';
import { MAX_PARTICIPANT_COUNT, MAX_SCORE_ROUNDS } from '../../domain/limits.js';
import { READ_ONLY_CASES, RUN_OUT, RUNNING } from './support/duelStates.js';
import { buildDelete, buildList, buildSet } from './support/operations.js';
import {
    DUEL_PATH,
    HOST_ID,
    isAllowed,
    OWNER_ID,
    seedDocuments,
    seedDuelFields,
    setUpRulesEnvironment,
} from './support/rulesEnvironment.js';

setUpRulesEnvironment();
beforeEach(() => seedDuelFields(RUNNING));

const FIELDS_BY_COLLECTION = {
    presence: { ready: true, rounds: 0, finishSec: null, done: false },
    heartbeats: { heartbeatAt: serverTimestamp(), disconnectedIds: [] },
};

function buildWrite(collectionId, overrides, profileId = OWNER_ID) {
    return buildSet(`${DUEL_PATH}/${collectionId}/${profileId}`, {
        profileId,
        sessionId: RUNNING.liveSessionId,
        ...FIELDS_BY_COLLECTION[collectionId],
        ...overrides,
    });
}

describe.each(Object.keys(FIELDS_BY_COLLECTION))('%s', (collectionId) => {
    const collectionPath = `${DUEL_PATH}/${collectionId}`;

    test('can be queried by session', async () => {
        const listSession = buildList(collectionPath, where('sessionId', '==', 'session-1'));
        expect(await isAllowed('participant', listSession)).toBe(true);
    });

    test.each([{ sessionId: 'session-0' }, { profileId: HOST_ID }, { extraField: true }])(
        'cannot be written with %j',
        async (overrides) => {
            expect(await isAllowed('owner', buildWrite(collectionId, overrides))).toBe(false);
        },
    );

    test('cannot be written when there is no session', async () => {
        await seedDuelFields({ status: 'open', liveSessionId: null });
        expect(await isAllowed('owner', buildWrite(collectionId, { sessionId: null }))).toBe(false);
    });

    describe.each(READ_ONLY_CASES)('%s', (_, fieldsByPath) => {
        beforeEach(() => seedDocuments(fieldsByPath));

        test('cannot be written', async () => {
            expect(await isAllowed('owner', buildWrite(collectionId))).toBe(false);
        });

        test('can still be deleted by the owner', async () => {
            expect(await isAllowed('owner', buildDelete(`${collectionPath}/${OWNER_ID}`))).toBe(
                true,
            );
        });
    });
});

test.each([
    [{ rounds: MAX_SCORE_ROUNDS }, true],
    [{ rounds: MAX_SCORE_ROUNDS + 1 }, false],
    [{ rounds: -1 }, false],
    [{ finishSec: 1, done: true }, true],
    [{ finishSec: 720, done: true }, true],
    [{ finishSec: 0 }, false],
    [{ finishSec: 721 }, false],
    [{ ready: 'yes' }, false],
    [{ done: null }, false],
])('presence with %j is allowed: %p', async (overrides, expected) => {
    expect(await isAllowed('owner', buildWrite('presence', overrides))).toBe(expected);
});

test('presence can report done just after the time runs out', async () => {
    await seedDuelFields(RUN_OUT);
    expect(await isAllowed('owner', buildWrite('presence', { done: true }))).toBe(true);
});

test('a heartbeat cannot carry a device time', async () => {
    const write = buildWrite('heartbeats', { heartbeatAt: new Date('2099-01-01') });
    expect(await isAllowed('owner', write)).toBe(false);
});

test('a guest cannot list anyone as disconnected', async () => {
    const write = buildWrite('heartbeats', { disconnectedIds: [HOST_ID] });
    expect(await isAllowed('owner', write)).toBe(false);
});

test.each([
    ['one athlete', true, [OWNER_ID]],
    ['a full duel', true, Array(MAX_PARTICIPANT_COUNT).fill(OWNER_ID)],
    ['more than a full duel', false, Array(MAX_PARTICIPANT_COUNT + 1).fill('id')],
    ['oversized text', false, ['x'.repeat(20000)]],
    ['a value that is not a list', false, OWNER_ID],
])('the host may list %s as disconnected: %p', async (_, expected, disconnectedIds) => {
    const write = buildWrite('heartbeats', { disconnectedIds }, HOST_ID);
    expect(await isAllowed('host', write)).toBe(expected);
});
