import { deleteField, limit, serverTimestamp, where } from 'firebase/firestore';
import { SECOND_MS } from '../../domain/time/units.js';
import { CLOSED, DELETED, EXPIRED, LOBBY, RUN_OUT, RUNNING } from './support/duelStates.js';
import { buildGet, buildList, buildUpdate } from './support/operations.js';
import {
    ALL_ROLES,
    DUEL_PATH,
    getAllowedRoles,
    HOST_ID,
    isAllowed,
    OWNER_ID,
    seedDocuments,
    seedDuelFields,
    setUpRulesEnvironment,
} from './support/rulesEnvironment.js';

setUpRulesEnvironment();

const OPEN_LOBBY = {
    status: 'live',
    liveSessionId: 'session-2',
    liveOpenedAt: serverTimestamp(),
    liveStartAt: null,
};
const CLOSE_LOBBY = { ...OPEN_LOBBY, status: 'open', liveSessionId: null, liveOpenedAt: null };
const buildStart = (delaySec = 5) => ({ liveStartAt: new Date(Date.now() + delaySec * SECOND_MS) });
const canHostUpdate = (change) => isAllowed('host', buildUpdate(DUEL_PATH, change));

const STATES = {
    open: {},
    lobby: LOBBY,
    running: RUNNING,
    runOut: RUN_OUT,
    expired: EXPIRED,
    expiredLobby: { ...LOBBY, ...EXPIRED },
    closed: CLOSED,
    deleted: DELETED,
};

describe.each([
    ['open a lobby', () => OPEN_LOBBY, ['open', 'lobby', 'runOut']],
    ['start a session', buildStart, ['lobby']],
    ['set the duel to open', () => CLOSE_LOBBY, ['lobby', 'runOut', 'open']],
    ['delete the duel', () => DELETED, ['open', 'runOut']],
])('%s', (_, buildChange, allowedStates) => {
    const updateDuel = (firestore) => buildUpdate(DUEL_PATH, buildChange())(firestore);

    test.each(
        Object.keys(STATES).map((state) => [state, allowedStates.includes(state) ? ['host'] : []]),
    )('in the state "%s" is allowed to exactly %j', async (state, expectedRoles) => {
        expect(await getAllowedRoles(updateDuel, { [DUEL_PATH]: STATES[state] })).toEqual(
            expectedRoles,
        );
    });
});

test.each([
    ['hostId', OWNER_ID],
    ['winnerId', HOST_ID],
    ['status', 'closed'],
    ['deadline', new Date('2099-01-01')],
    ['remindAt', new Date(0)],
    ['expectedAthletes', 3],
    ['isFull', true],
    ['repsPerRound', 1],
    ['workout.title', 'Another workout'],
    ['extraField', true],
    ['liveOpenedAt', new Date('2099-01-01')],
    ['liveSessionId', null],
    ['liveSessionId', 'x'.repeat(65)],
    ['liveStartAt', new Date('2099-01-01')],
    ['liveStartAt', deleteField()],
])('opening a lobby cannot set %s to %j', async (field, value) => {
    expect(await canHostUpdate({ ...OPEN_LOBBY, [field]: value })).toBe(false);
});

test('a new lobby cannot reuse the last session id', async () => {
    await seedDuelFields(RUN_OUT);
    expect(await canHostUpdate({ ...OPEN_LOBBY, liveSessionId: LOBBY.liveSessionId })).toBe(false);
});

test('closing a lobby must clear the session', async () => {
    await seedDuelFields(LOBBY);
    expect(await canHostUpdate({ status: 'open' })).toBe(false);
});

test.each([-1, 20])('a start %i s from now is denied', async (delaySec) => {
    await seedDuelFields(LOBBY);
    expect(await canHostUpdate(buildStart(delaySec))).toBe(false);
});

test.each([
    [0, true],
    [1, false],
])('a session that ends %i ms after the deadline may start: %p', async (overrunMs, expected) => {
    const start = buildStart();
    const sessionEnd = start.liveStartAt.getTime() + 720 * SECOND_MS;
    await seedDuelFields({ ...LOBBY, deadline: sessionEnd - overrunMs });
    expect(await canHostUpdate(start)).toBe(expected);
});

test('a host whose account is being deleted cannot open a lobby', async () => {
    await seedDocuments({ [`profiles/${HOST_ID}`]: { deleting: true } });
    expect(await canHostUpdate(OPEN_LOBBY)).toBe(false);
});

test('anyone can learn that a code is unknown', async () => {
    expect(await getAllowedRoles(buildGet('duels/00000000'))).toEqual(ALL_ROLES);
});

test.each([
    ['share code', where('shareCode', '==', 'K7M2QX4P')],
    ['status', where('status', '==', 'open')],
    ['host', where('hostId', '==', HOST_ID)],
    ['a limit of one', limit(1)],
])('nobody can query duels by %s', async (_, constraint) => {
    expect(await getAllowedRoles(buildList('duels', constraint))).toEqual([]);
});
