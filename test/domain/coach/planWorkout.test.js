import fc from 'fast-check';
import buildNote from '../../../domain/coach/planner/buildNote.js';
import planWorkout from '../../../domain/coach/planWorkout.js';
import { EMPHASES, EQUIPMENT, FORMATS } from '../../../domain/workouts/constants.js';
import { summarizeWorkout } from '../../../domain/workouts/describeWorkout.js';
import workoutSchema from '../../../domain/workouts/workoutSchema.js';
import createRandom from './support/createRandom.js';

const requestArbitrary = fc.record({
    equipment: fc.subarray(EQUIPMENT),
    emphasis: fc.constantFrom(...EMPHASES),
    format: fc.constantFrom(...FORMATS),
    durationSec: fc.integer({ min: 300, max: 2400 }),
});

test.each([
    ['cardio', ['kettlebell']],
    ['heavy', ['kettlebell']],
    ['bodyweight', []],
])('acceptance 2: a 12-minute %s AMRAP with a kettlebell uses %j', (emphasis, expected) => {
    const request = { equipment: ['kettlebell'], emphasis, format: 'AMRAP', durationSec: 720 };
    expect(planWorkout(request, createRandom(1))).toMatchObject({
        equipment: expected,
        durationSec: 720,
    });
});

test('one seed gives one workout', () => {
    fc.assert(
        fc.property(requestArbitrary, fc.integer(), (request, seed) => {
            expect(planWorkout(request, createRandom(seed))).toEqual(
                planWorkout(request, createRandom(seed)),
            );
        }),
        { numRuns: 50 },
    );
});

test('"none" excludes the other equipment', () => {
    fc.assert(
        fc.property(requestArbitrary, fc.integer(), (request, seed) => {
            const equipment = [...request.equipment, 'none'];
            expect(planWorkout({ ...request, equipment }, createRandom(seed)).equipment).toEqual(
                [],
            );
        }),
        { numRuns: 50 },
    );
});

test('a search that repeats one draft still ends with a valid workout', () => {
    fc.assert(
        fc.property(requestArbitrary, fc.constantFrom(0, 0.5, 0.7, 0.999), (request, value) => {
            const workout = planWorkout(request, () => value);
            expect(workoutSchema.parse(workout)).toEqual(workout);
        }),
        { numRuns: 12 },
    );
});

describe.each([[['none']], [['kettlebell']], [['barbell', 'rower', 'pull-up bar']]])(
    'with %j',
    (equipment) => {
        const requests = EMPHASES.flatMap((emphasis) =>
            FORMATS.flatMap((format) =>
                [300, 720, 1200].map((durationSec) => ({
                    equipment,
                    emphasis,
                    format,
                    durationSec,
                })),
            ),
        );

        test.each(requests)(
            '18 of 20 regenerations differ in their work: $emphasis $format $durationSec s',
            (request) => {
                const random = createRandom(request.durationSec);
                const summaries = Array.from({ length: 20 }, () =>
                    summarizeWorkout(planWorkout(request, random)),
                );
                expect(new Set(summaries).size).toBeGreaterThanOrEqual(18);
            },
        );
    },
);

describe('the note', () => {
    test('states a shared standard once', () => {
        expect(buildNote([{ standard: 'Per dumbbell.' }, { standard: 'Per dumbbell.' }])).toBe(
            'Per dumbbell.',
        );
    });

    test('omits a standard that would exceed the length limit', () => {
        const standard = 'a'.repeat(275);
        expect(buildNote([{ standard }, { standard: 'Too long.' }])).toBe(standard);
    });
});
