import fc from 'fast-check';
import { fitSplitsToResult } from '../../../domain/scores/attemptResult.js';
import {
    createScoreFormSchema,
    parseScoreForm,
    toScoreFormValues,
} from '../../../domain/scores/scoreForm.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../../domain/scores/scoreResult.js';
import { distributeReps, splitTotalReps } from '../../../domain/scores/stopPosition.js';
import summarizeResult from '../../../domain/scores/summarizeResult.js';
import countTotalReps from '../../../domain/workouts/countTotalReps.js';
import getRoundLines from '../../../domain/workouts/getRoundLines.js';
import { buildAmrapWorkout, buildForTimeWorkout } from '../../support/fixtures.js';

const AMRAP_WORKOUT = buildAmrapWorkout();
const FRAN = buildForTimeWorkout({ durationSec: 1200 });

const parseFields = (workout, fields) =>
    parseScoreForm(workout, { ...toScoreFormValues(null), ...fields });

test('T4: a finish exactly at the cap is accepted', () => {
    expect(parseFields(FRAN, { timeSec: '20:00' }).result).toEqual(createFinishedResult(1200));
});

test('a time with no separator gets an error that shows how to type it', () => {
    expect(parseFields(FRAN, { timeSec: '945' }).errors.timeSec).toBe(
        'That is over the 20:00 cap. For 9 min 45 s, type 9.45.',
    );
});

test('empty extra reps mean 0', () => {
    expect(parseFields(AMRAP_WORKOUT, { rounds: ' 5 ' }).result).toEqual(createAmrapResult(5, 0));
});

test.each([
    [{ rounds: '' }, 'rounds'],
    [{ rounds: '1000' }, 'rounds'],
    [{ rounds: '5,5' }, 'rounds'],
    [{ rounds: '5', extraReps: '45' }, 'extraReps'],
    [{ rounds: '5', extraReps: '40 m' }, 'extraReps'],
])('%j has an error on %s', (fields, expectedField) => {
    expect(Object.keys(parseFields(AMRAP_WORKOUT, fields).errors)).toEqual([expectedField]);
});

test('a capped result cannot exceed the workout', () => {
    expect(parseFields(FRAN, { finished: false, reps: '91' }).errors.reps).toContain('90 reps');
});

test('a note over 140 characters is refused', () => {
    const values = toScoreFormValues(createAmrapResult(1, 0), 'x'.repeat(141));
    expect(createScoreFormSchema(AMRAP_WORKOUT).safeParse(values).error.issues).toMatchObject([
        { path: ['note'] },
    ]);
});

test('a result survives a round trip through the form', () => {
    const results = fc.oneof(
        fc.integer({ min: 1, max: 1200 }).map(createFinishedResult),
        fc.nat(90).map(createCappedResult),
    );
    fc.assert(
        fc.property(results, (result) => {
            expect(parseScoreForm(FRAN, toScoreFormValues(result)).result).toEqual(result);
        }),
    );
});

test('a stop position adds up to its rep count', () => {
    fc.assert(
        fc.property(fc.nat(90), (totalReps) => {
            const { roundIndex, roundReps } = splitTotalReps(FRAN, totalReps);
            const lineProgress = distributeReps(getRoundLines(FRAN, roundIndex), roundReps);
            expect(
                lineProgress.reduce(
                    (sum, { doneReps }) => sum + doneReps,
                    countTotalReps(FRAN, roundIndex),
                ),
            ).toBe(totalReps);
        }),
    );
});

test.each([
    ['fewer AMRAP rounds', AMRAP_WORKOUT, createAmrapResult(1, 9), [100]],
    ['a finish', FRAN, createFinishedResult(260), [100, 200, 260]],
    ['a finish before the last split', FRAN, createFinishedResult(150), [100]],
    ['a cap in the second round', FRAN, createCappedResult(50), [100]],
])('splits fit %s', (_, workout, result, expectedSplits) => {
    expect(fitSplitsToResult(workout, [100, 200], result)).toEqual(expectedSplits);
});

test('the summary averages over partial rounds', () => {
    expect(summarizeResult(AMRAP_WORKOUT, createAmrapResult(5, 20))).toEqual({
        time: '12:00',
        totalReps: '245',
        perRound: '2:12',
    });
});
