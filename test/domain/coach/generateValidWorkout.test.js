import generateValidWorkout from '../../../domain/coach/generateValidWorkout.js';
import planWorkout from '../../../domain/coach/planWorkout.js';
import { buildAmrapWorkout } from '../../support/fixtures.js';
import { buildLine } from './support/bareWorkouts.js';
import createRandom from './support/createRandom.js';

const request = {
    equipment: ['kettlebell'],
    emphasis: 'cardio',
    format: 'AMRAP',
    durationSec: 720,
};
const validWorkout = buildAmrapWorkout();
const generateWith = (plan, onFailure = jest.fn()) =>
    generateValidWorkout(request, createRandom(1), { plan, onFailure });

function throwError() {
    throw new Error('The planner failed.');
}

test('the default planner is planWorkout', () => {
    expect(generateWith(undefined)).toEqual(planWorkout(request, createRandom(1)));
});

test('a valid workout is returned without a retry', () => {
    const plan = jest.fn(() => validWorkout);
    expect(generateWith(plan)).toEqual(validWorkout);
    expect(plan).toHaveBeenCalledTimes(1);
});

describe.each([
    ['throws', throwError],
    ['returns nothing', () => undefined],
    ['fails the schema', () => ({ ...validWorkout, lines: [] })],
    ['changes the format', () => ({ ...validWorkout, format: 'FOR_TIME' })],
    ['changes the duration', () => ({ ...validWorkout, durationSec: 600 })],
    ['lists unchecked equipment', () => ({ ...validWorkout, equipment: ['barbell'] })],
    ['needs unlisted equipment', () => ({ ...validWorkout, lines: [buildLine(5, 'Pull-ups')] })],
    ['names an unknown movement', () => ({ ...validWorkout, lines: [buildLine(5, 'Juggling')] })],
])('a plan that %s', (_, failingPlan) => {
    test('is retried', () => {
        expect(
            generateWith(jest.fn(() => validWorkout).mockImplementationOnce(failingPlan)),
        ).toEqual(validWorkout);
    });

    test('is reported', () => {
        const onFailure = jest.fn();
        generateWith(failingPlan, onFailure);
        expect(onFailure).toHaveBeenCalledWith(expect.any(Error));
    });

    test('gives null after one retry', () => {
        const plan = jest.fn(failingPlan);
        expect(generateWith(plan)).toBeNull();
        expect(plan).toHaveBeenCalledTimes(2);
    });
});
