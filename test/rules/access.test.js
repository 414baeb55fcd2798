import { serverTimestamp } from 'firebase/firestore';
import { posix } from 'node:path';
import { createAmrapResult } from '../../domain/scores/scoreResult.js';
import toStoredFields from '../functions/support/toStoredFields.js';
import { buildDuel, buildParticipant, buildProfile, buildScore } from '../support/fixtures.js';
import { CLOSED, DELETED, LOBBY } from './support/duelStates.js';
import { buildDelete, buildGet, buildList, buildSet, buildUpdate } from './support/operations.js';
import {
    ALL_ROLES,
    DUEL_PATH,
    getAllowedRoles,
    HOST_ID,
    JOINED_ROLES,
    OWNER_ID,
    PROFILE_PATH,
    setUpRulesEnvironment,
} from './support/rulesEnvironment.js';

setUpRulesEnvironment();

const OWNER = ['owner'];
const SCORE_PATH = `${DUEL_PATH}/scores/${OWNER_ID}`;
const score = buildScore({
    profileId: OWNER_ID,
    result: createAmrapResult(5, 3),
    submittedAt: serverTimestamp(),
});
const sessionFields = { profileId: OWNER_ID, sessionId: LOBBY.liveSessionId };
const sessionAccess = {
    get: JOINED_ROLES,
    list: JOINED_ROLES,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
};

// `fields` and `change` are valid in every other respect, so only the caller's role can be refused.
// An operation that `access` omits is denied to every role.
const PRIVATE_DOCUMENTS = [
    {
        path: PROFILE_PATH,
        fields: buildProfile({ id: OWNER_ID }),
        change: { loadUnit: 'lb' },
        access: { get: OWNER, update: OWNER },
    },
    {
        path: `${PROFILE_PATH}/badgeAwards/night_K7M2QX4P`,
        fields: { profileId: OWNER_ID, badgeCode: 'night' },
        change: { badgeCode: 'five-wins' },
        access: { get: OWNER, list: OWNER },
    },
    {
        path: `${PROFILE_PATH}/results/K7M2QX4P`,
        fields: { outcome: 'loss' },
        change: { outcome: 'win' },
        access: { get: OWNER, list: OWNER },
    },
    {
        path: `${PROFILE_PATH}/clock/now`,
        fields: { serverTime: serverTimestamp() },
        access: { get: OWNER, create: OWNER, update: OWNER },
    },
    { path: 'workouts/workout-1', fields: { ownerId: OWNER_ID }, access: { get: OWNER } },
    ...[
        `${PROFILE_PATH}/quota/active`,
        `${PROFILE_PATH}/duelRequests/request-1`,
        `${PROFILE_PATH}/leftDuels/K7M2QX4P`,
        'names/name-key',
        'idempotencyKeys/key',
        'checkpoints/scores',
        `unlisted/${OWNER_ID}`,
        `${DUEL_PATH}/unlisted/${OWNER_ID}`,
    ].map((path) => ({ path, fields: { profileId: OWNER_ID }, access: {} })),
];

const DUEL_DOCUMENTS = [
    {
        path: DUEL_PATH,
        fields: buildDuel({ hostId: HOST_ID }),
        change: DELETED,
        access: { get: ALL_ROLES, update: ['host'] },
    },
    {
        path: `${DUEL_PATH}/participants/${OWNER_ID}`,
        fields: buildParticipant({
            profileId: OWNER_ID,
            name: 'owner',
            joinedAt: serverTimestamp(),
        }),
        access: { get: ALL_ROLES, list: ALL_ROLES, create: OWNER },
    },
    {
        path: SCORE_PATH,
        fields: score,
        change: { submissionId: 'second', replacesSubmissionId: score.submissionId },
        access: { get: ALL_ROLES, list: ALL_ROLES, create: OWNER, update: OWNER },
    },
    {
        path: `${DUEL_PATH}/scoreDetails/${OWNER_ID}`,
        fields: { profileId: OWNER_ID, note: null, splitsSec: [] },
        change: { note: 'Unbroken' },
        access: { get: JOINED_ROLES, list: JOINED_ROLES, create: OWNER, update: OWNER },
    },
    {
        path: `${DUEL_PATH}/presence/${OWNER_ID}`,
        fields: { ...sessionFields, ready: false, rounds: 0, finishSec: null, done: false },
        change: { ready: true },
        access: sessionAccess,
    },
    {
        path: `${DUEL_PATH}/heartbeats/${OWNER_ID}`,
        fields: { ...sessionFields, heartbeatAt: serverTimestamp(), disconnectedIds: [] },
        access: sessionAccess,
    },
];

const toNamedCase = (document) => [document.path.replace(OWNER_ID, '{owner}'), document];

describe.each([...PRIVATE_DOCUMENTS, ...DUEL_DOCUMENTS].map(toNamedCase))('%s', (_, document) => {
    const { path, fields, change = fields, access } = document;
    const operations = {
        get: buildGet(path),
        list: buildList(posix.dirname(path)),
        create: buildSet(path, toStoredFields(fields)),
        update: buildUpdate(path, change),
        delete: buildDelete(path),
    };

    test.each(Object.keys(operations).map((name) => [name, access[name] ?? []]))(
        '%s is allowed to exactly %j',
        async (name, expectedRoles) => {
            const fieldsByPath = {
                [DUEL_PATH]: LOBBY,
                [SCORE_PATH]: score,
                [path]: name === 'create' ? null : fields,
            };
            expect(await getAllowedRoles(operations[name], fieldsByPath)).toEqual(expectedRoles);
        },
    );
});

describe.each(DUEL_DOCUMENTS.map(toNamedCase))('%s', (_, { path, access }) => {
    test('stays readable once the duel is closed', async () => {
        expect(await getAllowedRoles(buildGet(path), { [DUEL_PATH]: CLOSED })).toEqual(access.get);
    });

    test.each([
        ['read', buildGet(path)],
        ['listed', buildList(posix.dirname(path))],
    ])('cannot be %s once the duel is deleted', async (_verb, operation) => {
        expect(await getAllowedRoles(operation, { [DUEL_PATH]: DELETED })).toEqual([]);
    });
});
