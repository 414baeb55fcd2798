import { deleteField, doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { MAX_SCORE_NOTE_LENGTH, MAX_SCORE_ROUNDS } from '../../domain/limits.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../domain/scores/scoreResult.js';
import validateResult from '../../domain/scores/validateResult.js';
import { buildDuel, buildForTimeWorkout, buildScore } from '../support/fixtures.js';
import SCORE_BOUND_CASES from '../support/scoreBoundCases.js';
import { READ_ONLY_CASES } from './support/duelStates.js';
import { buildSet, buildUpdate } from './support/operations.js';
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

const SCORE_PATH = `${DUEL_PATH}/scores/${OWNER_ID}`;
const DETAILS_PATH = `${DUEL_PATH}/scoreDetails/${OWNER_ID}`;
const DETAILS = { profileId: OWNER_ID, note: 'Unbroken', splitsSec: [95, 201, 330] };
const FIRST_SUBMITTED_AT = new Date(2000);
const DENIED_CASES = [
    ...READ_ONLY_CASES,
    ['without joining', { [`${DUEL_PATH}/participants/${OWNER_ID}`]: null }],
];

function buildOwnScore(overrides) {
    return buildScore({
        profileId: OWNER_ID,
        result: createAmrapResult(5, 3),
        submittedAt: serverTimestamp(),
        submissionId: 'first',
        ...overrides,
    });
}

const canWriteScore = (overrides) =>
    isAllowed('owner', buildSet(SCORE_PATH, buildOwnScore(overrides)));
const seedFirstScore = () =>
    seedDocuments({ [SCORE_PATH]: buildOwnScore({ submittedAt: FIRST_SUBMITTED_AT }) });

describe.each(SCORE_BOUND_CASES)('%s', (_, workout, result, invalidField) => {
    const verdict = invalidField ? 'refused' : 'accepted';

    test(`is ${verdict} by validateResult`, () => {
        expect(Object.keys(validateResult(workout, result))).toEqual(
            invalidField ? [invalidField] : [],
        );
    });

    test(`is ${verdict} by the rules`, async () => {
        const duel = buildDuel({ workout });
        await seedDuelFields(duel);
        expect(await canWriteScore({ duel, result })).toBe(invalidField === null);
    });
});

describe('a first score', () => {
    test('can be written with its details in a transaction that reads both first', async () => {
        const submitScore = (firestore) =>
            runTransaction(firestore, async (transaction) => {
                const [scoreRef, detailsRef] = [
                    doc(firestore, SCORE_PATH),
                    doc(firestore, DETAILS_PATH),
                ];
                await Promise.all([transaction.get(scoreRef), transaction.get(detailsRef)]);
                transaction.set(scoreRef, buildOwnScore({ mode: 'live' })).set(detailsRef, DETAILS);
            });
        expect(await isAllowed('owner', submitScore)).toBe(true);
    });

    test.each(DENIED_CASES)('is denied %s', async (_, fieldsByPath) => {
        await seedDocuments(fieldsByPath);
        expect(await canWriteScore()).toBe(false);
    });

    test.each([
        ['a back-dated submittedAt', { submittedAt: FIRST_SUBMITTED_AT }],
        ['an extra field', { rank: 1 }],
        ['a public note', { note: 'Unbroken' }],
        ['another athlete’s profileId', { profileId: HOST_ID, id: OWNER_ID }],
        ['another id', { id: HOST_ID }],
        ['another duelId', { duelId: '00000000' }],
        ['a better sortKey than its result', { sortKey: -9999 }],
        ['an unknown mode', { mode: 'team' }],
        ['an empty submissionId', { submissionId: '' }],
        ['a submission to replace', { replacesSubmissionId: 'earlier' }],
        ['a field of the other format', { timeSec: 60 }],
        ['an unfinished AMRAP', { finished: false }],
    ])('is denied with %s', async (_, overrides) => {
        expect(await canWriteScore(overrides)).toBe(false);
    });

    test.each([
        ['a finish with a better sortKey', { result: createFinishedResult(300), sortKey: 1 }],
        ['a capped result sorted as a finish', { result: createCappedResult(50), sortKey: 50 }],
        ['a finish with reps', { result: createFinishedResult(300), reps: 90 }],
        ['a capped result with a time', { result: createCappedResult(50), timeSec: 300 }],
        ['an AMRAP result', { result: createAmrapResult(1, 0), sortKey: -42 }],
    ])('in a For Time duel cannot be %s', async (_, overrides) => {
        const duel = buildDuel({ workout: buildForTimeWorkout() });
        await seedDuelFields(duel);
        expect(await canWriteScore({ duel, ...overrides })).toBe(false);
    });
});

describe('an edit', () => {
    const SAME_RESULT = { submissionId: 'second', replacesSubmissionId: 'first' };
    const NEW_RESULT = { ...SAME_RESULT, result: createAmrapResult(6, 0) };

    beforeEach(seedFirstScore);

    test.each([
        ['a new result at server time', true, NEW_RESULT],
        ['a new result at the old time', false, { ...NEW_RESULT, submittedAt: FIRST_SUBMITTED_AT }],
        [
            'the same result at the old time',
            true,
            { ...SAME_RESULT, submittedAt: FIRST_SUBMITTED_AT },
        ],
        ['the same result at server time', false, SAME_RESULT],
        ['a stale replacesSubmissionId', false, { ...NEW_RESULT, replacesSubmissionId: 'older' }],
        ['no replacesSubmissionId', false, { ...NEW_RESULT, replacesSubmissionId: null }],
        ['the stored submissionId', false, { ...NEW_RESULT, submissionId: 'first' }],
    ])('with %s is allowed: %p', async (_, expected, overrides) => {
        expect(await canWriteScore(overrides)).toBe(expected);
    });

    test('cannot leave the bounds', async () => {
        expect(await canWriteScore({ ...SAME_RESULT, result: createAmrapResult(5, 45) })).toBe(
            false,
        );
    });

    test('cannot remove a field', async () => {
        const removeMode = buildUpdate(SCORE_PATH, { ...SAME_RESULT, mode: deleteField() });
        expect(await isAllowed('owner', removeMode)).toBe(false);
    });

    test.each(DENIED_CASES)('is denied %s', async (_, fieldsByPath) => {
        await seedDocuments(fieldsByPath);
        expect(await canWriteScore(NEW_RESULT)).toBe(false);
    });
});

describe('score details', () => {
    const canWriteDetails = (overrides) =>
        isAllowed('owner', buildSet(DETAILS_PATH, { ...DETAILS, ...overrides }));
    const buildSplits = (length) => Array.from({ length }, (_, index) => index * 10);

    beforeEach(seedFirstScore);

    test.each([
        ['the longest note', true, { note: 'é'.repeat(MAX_SCORE_NOTE_LENGTH) }],
        ['a longer note', false, { note: 'x'.repeat(MAX_SCORE_NOTE_LENGTH + 1) }],
        ['a note that is not text', false, { note: ['x'] }],
        ['a split for every possible round', true, { splitsSec: buildSplits(MAX_SCORE_ROUNDS) }],
        ['more splits than that', false, { splitsSec: buildSplits(MAX_SCORE_ROUNDS + 1) }],
        ['a split at 180 minutes', true, { splitsSec: [10800] }],
        ['another athlete’s profileId', false, { profileId: HOST_ID }],
        ['an extra field', false, { videoUrl: 'x' }],
    ])('with %s are allowed: %p', async (_, expected, overrides) => {
        expect(await canWriteDetails(overrides)).toBe(expected);
    });

    test.each([-1, 1.5, '60', '60,70', 'text', null, { seconds: 60 }])(
        'are denied with the split %j',
        async (split) => {
            expect(await canWriteDetails({ splitsSec: [30, split, 90] })).toBe(false);
        },
    );

    test.each([...DENIED_CASES, ['without a score', { [SCORE_PATH]: null }]])(
        'are denied %s',
        async (_, fieldsByPath) => {
            await seedDocuments(fieldsByPath);
            expect(await canWriteDetails()).toBe(false);
        },
    );
});
