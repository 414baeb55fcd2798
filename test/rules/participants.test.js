import { collectionGroup, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import { buildParticipant } from '../support/fixtures.js';
import { READ_ONLY_CASES, RUNNING } from './support/duelStates.js';
import { buildSet, buildUpdate } from './support/operations.js';
import {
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

const PARTICIPANT_PATH = `${DUEL_PATH}/participants/${OWNER_ID}`;

describe('joining', () => {
    const participant = buildParticipant({
        profileId: OWNER_ID,
        name: 'owner',
        joinedAt: serverTimestamp(),
    });
    const canJoin = (overrides) =>
        isAllowed('owner', buildSet(PARTICIPANT_PATH, { ...participant, ...overrides }));

    beforeEach(() => seedDocuments({ [PARTICIPANT_PATH]: null }));

    test('is allowed in an open duel', async () => {
        expect(await canJoin()).toBe(true);
    });

    test('is allowed during a live session', async () => {
        await seedDuelFields(RUNNING);
        expect(await canJoin()).toBe(true);
    });

    test.each([...READ_ONLY_CASES, ['in a full duel', { [DUEL_PATH]: { isFull: true } }]])(
        'is denied %s',
        async (_, fieldsByPath) => {
            await seedDocuments(fieldsByPath);
            expect(await canJoin()).toBe(false);
        },
    );

    test.each([
        ['another athlete’s name', { name: 'host' }],
        ['another athlete’s id', { profileId: HOST_ID }],
        ['a back-dated joinedAt', { joinedAt: new Date(0) }],
        ['active set to false', { active: false }],
        ['a badge', { badges: ['first-win'] }],
        ['a rank', { finalRank: 1 }],
        ['an extra field', { lastEvaluatedAt: serverTimestamp() }],
    ])('is denied with %s', async (_, overrides) => {
        expect(await canJoin(overrides)).toBe(false);
    });
});

test.each([{ badges: ['first-win'] }, { finalRank: 1 }, { active: false }, { name: 'host' }])(
    'nobody can update a participant with %j',
    async (change) => {
        expect(await getAllowedRoles(buildUpdate(PARTICIPANT_PATH, change))).toEqual([]);
    },
);

describe('a query across duels', () => {
    const isActive = where('active', '==', true);
    const isOwned = where('profileId', '==', OWNER_ID);

    function buildGroupQuery(collectionId, ...constraints) {
        return (firestore) =>
            getDocs(query(collectionGroup(firestore, collectionId), ...constraints));
    }

    test('returns an athlete’s participant rows only to that athlete', async () => {
        expect(await getAllowedRoles(buildGroupQuery('participants', isOwned, isActive))).toEqual([
            'owner',
        ]);
    });

    test.each(['participants', 'scores', 'scoreDetails', 'presence', 'heartbeats', 'results'])(
        'cannot reveal share codes through all %s',
        async (collectionId) => {
            expect(await getAllowedRoles(buildGroupQuery(collectionId))).toEqual([]);
        },
    );
});
