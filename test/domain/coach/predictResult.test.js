import fc from 'fast-check';
import movements from '../../../domain/coach/catalogue/movements.js';
import predictResult from '../../../domain/coach/predictResult.js';
import { QUANTITY_UNITS } from '../../../domain/workouts/constants.js';
import countTotalReps from '../../../domain/workouts/countTotalReps.js';
import { buildAmrap, buildForTime, buildLine } from './support/bareWorkouts.js';
import { CALIBRATION_RESULTS, HELD_OUT_RESULTS } from './support/openResults.js';

const predictSec = (...lines) => predictResult(buildForTime(Infinity, 1, lines)).timeSec;

function getMedianError(results, predict) {
    const errors = results
        .map((result) => {
            const metric = result.timeSec ? 'timeSec' : 'totalReps';
            return Math.abs(predict(result.workout)[metric] / result[metric] - 1);
        })
        .sort((first, second) => first - second);
    const middleIndex = (errors.length - 1) / 2;
    return (errors[Math.floor(middleIndex)] + errors[Math.ceil(middleIndex)]) / 2;
}

function predictAtFlatPace(workout, repSec) {
    const maxReps = workout.format === 'AMRAP' ? Infinity : countTotalReps(workout);
    return { totalReps: Math.min(workout.durationSec / repSec, maxReps) };
}

describe('on Open results', () => {
    test.each([
        ['calibration', CALIBRATION_RESULTS],
        ['held-out', HELD_OUT_RESULTS],
    ])('the median %s error is at most 10%%', (_, results) => {
        expect(getMedianError(results, predictResult)).toBeLessThanOrEqual(0.1);
    });

    test('the held-out error is at most half that of the best flat pace', () => {
        const flatErrors = Array.from({ length: 1000 }, (_, index) =>
            getMedianError(HELD_OUT_RESULTS, (workout) =>
                predictAtFlatPace(workout, 1 + index / 100),
            ),
        );
        expect(getMedianError(HELD_OUT_RESULTS, predictResult)).toBeLessThanOrEqual(
            Math.min(...flatErrors) / 2,
        );
    });
});

test('a heavier load is slower', () => {
    expect(predictSec(buildLine(30, 'Thrusters', 61))).toBeGreaterThan(
        predictSec(buildLine(30, 'Thrusters', 43)),
    );
});

test.each([undefined, null, NaN])('a lift with loadKg %p has its standard load', (loadKg) => {
    expect(predictSec(buildLine(30, 'Thrusters', loadKg))).toBe(
        predictSec(buildLine(30, 'Thrusters', 43)),
    );
});

test('a vest slows a bodyweight movement', () => {
    expect(predictSec(buildLine(30, 'Pull-ups', 9))).toBeGreaterThan(
        predictSec(buildLine(30, 'Pull-ups')),
    );
});

test('fatigue makes 100 push-ups far slower than ten times 10', () => {
    expect(predictSec(buildLine(100, 'Push-ups'))).toBeGreaterThan(
        15 * predictSec(buildLine(10, 'Push-ups')),
    );
});

test('alternating two patterns is faster than finishing one first', () => {
    const alternating = buildForTime(60, 10, [
        buildLine(10, 'Pull-ups'),
        buildLine(30, 'Air squats'),
    ]);
    expect(predictResult(alternating).timeSec).toBeLessThan(
        predictSec(buildLine(100, 'Pull-ups'), buildLine(300, 'Air squats')),
    );
});

test('a change of movement takes time', () => {
    const lines = [buildLine(100, 'Run', null, 'm'), buildLine(10, 'Row', null, 'cal')];
    expect(predictSec(...lines)).toBeGreaterThan(predictSec(lines[0]) + predictSec(lines[1]));
});

test('a row takes as long in metres as in the equivalent calories', () => {
    expect(predictSec(buildLine(700, 'Row', null, 'm'))).toBe(
        predictSec(buildLine(50, 'Row', null, 'cal')),
    );
});

test('a hold takes its own duration', () => {
    expect(predictSec(buildLine(45, 'Plank', null, 'sec'))).toBe(45);
});

test.each([
    ['an unknown movement', [buildLine(10, 'Burpees'), buildLine(10, 'Juggling')]],
    ['no lines', []],
    ['no reps', [buildLine(0, 'Burpees')]],
])('a workout with %s has no prediction', (_, lines) => {
    expect(predictResult(buildAmrap(10, lines))).toBeNull();
});

describe('for any known movements, units and loads', () => {
    const linesArbitrary = fc.array(
        fc.record({
            name: fc.constantFrom(...movements.map(({ name }) => name)),
            quantity: fc.integer({ min: 1, max: 100 }),
            unit: fc.constantFrom(...QUANTITY_UNITS),
            loadKg: fc.option(fc.integer({ min: 1, max: 500 }), { freq: 2 }),
        }),
        { minLength: 1, maxLength: 4 },
    );
    const minutesArbitrary = fc.integer({ min: 1, max: 60 });

    test('a For Time result has a time within the cap exactly when it has every rep', () => {
        fc.assert(
            fc.property(linesArbitrary, minutesArbitrary, (lines, capMin) => {
                const workout = buildForTime(capMin, 2, lines);
                const { timeSec, totalReps } = predictResult(workout);
                expect(timeSec >= 1 && timeSec <= capMin * 60).toBe(
                    totalReps === countTotalReps(workout),
                );
            }),
        );
    });

    test('a longer AMRAP never gives fewer reps', () => {
        fc.assert(
            fc.property(linesArbitrary, minutesArbitrary, (lines, durationMin) => {
                const { totalReps } = predictResult(buildAmrap(durationMin, lines));
                expect(
                    predictResult(buildAmrap(durationMin + 1, lines)).totalReps,
                ).toBeGreaterThanOrEqual(totalReps);
            }),
        );
    });
});
