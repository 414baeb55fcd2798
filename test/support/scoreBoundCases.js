import { MAX_SCORE_REPS, MAX_SCORE_ROUNDS } from '../../domain/limits.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../domain/scores/scoreResult.js';
import { buildAmrapWorkout, buildForTimeWorkout } from './fixtures.js';

// One table tests both copies of the score bounds: validateResult and firestore.rules.

const amrap = buildAmrapWorkout({ lines: [{ name: 'Burpees', quantity: 15, unit: 'reps' }] });
const forTime = buildForTimeWorkout();
const largestForTime = buildForTimeWorkout({
    rounds: 99,
    lines: [{ name: 'Air squats', quantity: MAX_SCORE_REPS / 99, unit: 'reps' }],
});

// Each row is [description, workout, result, the invalid field or null].
const SCORE_BOUND_CASES = [
    ['no rounds and no reps', amrap, createAmrapResult(0, 0), null],
    ['the maximum round count', amrap, createAmrapResult(MAX_SCORE_ROUNDS, 0), null],
    ['one round too many', amrap, createAmrapResult(MAX_SCORE_ROUNDS + 1, 0), 'rounds'],
    ['negative rounds', amrap, createAmrapResult(-1, 0), 'rounds'],
    ['fractional rounds', amrap, createAmrapResult(1.2, 0), 'rounds'],
    ['rounds as text', amrap, createAmrapResult('3', 0), 'rounds'],
    ['null rounds', amrap, createAmrapResult(null, 0), 'rounds'],
    ['extra reps one short of a round', amrap, createAmrapResult(3, 14), null],
    ['extra reps of a whole round', amrap, createAmrapResult(3, 15), 'extraReps'],
    ['negative extra reps', amrap, createAmrapResult(3, -1), 'extraReps'],
    ['fractional extra reps', amrap, createAmrapResult(3, 0.5), 'extraReps'],
    ['null extra reps', amrap, createAmrapResult(3, null), 'extraReps'],

    ['a finish in 1 s', forTime, createFinishedResult(1), null],
    ['a finish in 0 s', forTime, createFinishedResult(0), 'timeSec'],
    ['a finish at the cap', forTime, createFinishedResult(600), null],
    ['a finish over the cap', forTime, createFinishedResult(601), 'timeSec'],
    ['a fractional time', forTime, createFinishedResult(300.5), 'timeSec'],
    ['a time of NaN', forTime, createFinishedResult(NaN), 'timeSec'],
    ['a finish with no time', forTime, createFinishedResult(null), 'timeSec'],

    ['no reps at the cap', forTime, createCappedResult(0), null],
    ['negative reps at the cap', forTime, createCappedResult(-1), 'reps'],
    ['all 90 reps at the cap', forTime, createCappedResult(90), null],
    ['more reps than the workout has', forTime, createCappedResult(91), 'reps'],
    ['fractional reps at the cap', forTime, createCappedResult(10.5), 'reps'],
    ['null reps at the cap', forTime, createCappedResult(null), 'reps'],
    ['the maximum rep count', largestForTime, createCappedResult(MAX_SCORE_REPS), null],
    ['one rep too many', largestForTime, createCappedResult(MAX_SCORE_REPS + 1), 'reps'],
];

export default SCORE_BOUND_CASES;
