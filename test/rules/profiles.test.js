import { deleteField, orderBy, serverTimestamp, where } from 'firebase/firestore';
import { buildGet, buildList, buildSet, buildUpdate } from './support/operations.js';
import {
    getAllowedRoles,
    isAllowed,
    OWNER_ID,
    PROFILE_PATH,
    seedDocuments,
    setUpRulesEnvironment,
} from './support/rulesEnvironment.js';

setUpRulesEnvironment();

const CLOCK_PATH = `${PROFILE_PATH}/clock/now`;

test('the owner can read a profile that does not exist yet', async () => {
    await seedDocuments({ [PROFILE_PATH]: null });
    expect(await isAllowed('owner', buildGet(PROFILE_PATH))).toBe(true);
});

test.each([
    ['pushToken', 'device-token'],
    ['pushToken', null],
    ['notifyEnabled', false],
    ['loadUnit', 'lb'],
    ['utcOffsetMin', -720],
    ['utcOffsetMin', -0],
    ['utcOffsetMin', 840],
])('the owner can set %s to %p', async (field, value) => {
    expect(await isAllowed('owner', buildUpdate(PROFILE_PATH, { [field]: value }))).toBe(true);
});

test.each([
    ['wins', { wins: 5 }],
    ['played', { played: 5 }],
    ['the display name', { displayName: 'Champion' }],
    ['the auth subject', { authSubject: 'other' }],
    ['the deleting flag', { deleting: true }],
    ['the generation quota', { generationUsage: { day: '2027-03-10', count: 0 } }],
    ['the duel quota', { duelUsage: { day: '2027-03-10', count: 0 } }],
    ['an extra field', { role: 'admin' }],
    ['wins beside a preference', { loadUnit: 'lb', wins: 5 }],
    ['an unknown load unit', { loadUnit: 'stone' }],
    ['notifyEnabled as text', { notifyEnabled: 'yes' }],
    ['an oversized push token', { pushToken: 'x'.repeat(4097) }],
    ['the removal of a preference', { pushToken: deleteField() }],
    ['an offset below UTC-12', { utcOffsetMin: -721 }],
    ['an offset above UTC+14', { utcOffsetMin: 841 }],
    ['a fractional offset', { utcOffsetMin: 0.5 }],
    ['an offset of NaN', { utcOffsetMin: NaN }],
])('the owner cannot write %s', async (_, change) => {
    expect(await isAllowed('owner', buildUpdate(PROFILE_PATH, change))).toBe(false);
});

test('the owner cannot reset a quota by removing it', async () => {
    await seedDocuments({ [PROFILE_PATH]: { generationUsage: { day: '2027-03-10', count: 20 } } });
    const resetQuota = buildUpdate(PROFILE_PATH, { generationUsage: deleteField() });
    expect(await isAllowed('owner', resetQuota)).toBe(false);
});

test.each([
    ['preferences', buildUpdate(PROFILE_PATH, { loadUnit: 'lb' })],
    ['the deleting flag', buildUpdate(PROFILE_PATH, { deleting: false })],
    ['the clock', buildSet(CLOCK_PATH, { serverTime: serverTimestamp() })],
])('an account that is being deleted cannot write %s', async (_, operation) => {
    await seedDocuments({ [PROFILE_PATH]: { deleting: true } });
    expect(await isAllowed('owner', operation)).toBe(false);
});

test.each([
    ['a device time', CLOCK_PATH, { serverTime: new Date(0) }],
    ['an extra field', CLOCK_PATH, { serverTime: serverTimestamp(), payload: 'x' }],
    ['another document id', `${PROFILE_PATH}/clock/later`, { serverTime: serverTimestamp() }],
])('the clock refuses %s', async (_, path, fields) => {
    expect(await isAllowed('owner', buildSet(path, fields))).toBe(false);
});

test.each([
    [
        'wins',
        buildList(
            `${PROFILE_PATH}/results`,
            where('outcome', '==', 'win'),
            orderBy('closedAt', 'desc'),
        ),
    ],
    ['workouts', buildList('workouts', where('ownerId', '==', OWNER_ID))],
])('only the owner can query their %s', async (_, operation) => {
    expect(await getAllowedRoles(operation)).toEqual(['owner']);
});

test('nobody can query profiles by name', async () => {
    const findProfile = buildList('profiles', where('displayName', '==', 'owner'));
    expect(await getAllowedRoles(findProfile)).toEqual([]);
});
