import describeEstimate from '../../../domain/coach/describeEstimate.js';
import { buildAmrapWorkout, buildForTimeWorkout } from '../../support/fixtures.js';
import { buildAmrap, buildForTime, buildLine } from './support/bareWorkouts.js';

test.each([
    ['gets 4 to 5 rounds', buildAmrapWorkout()],
    ['gets 91 to 115 reps', buildAmrap(7, [buildLine(1, 'Burpees')])],
    ['gets 91 to 115 reps, short of one round', buildAmrap(7, [buildLine(200, 'Burpees')])],
    ['completes no rep in this time', buildAmrap(1, [buildLine(90, 'Plank', null, 'sec')])],
    ['finishes in 5 to 7 min', buildForTimeWorkout()],
    ['finishes in 28 to 36 s', buildForTime(5, 1, [buildLine(10, 'Burpees')])],
])('a typical athlete %s', (expected, workout) => {
    expect(describeEstimate(workout)).toEqual({
        text: `A typical athlete ${expected}`,
        isCapOutOfReach: false,
    });
});

test('a time range ends at the cap', () => {
    const workout = buildForTime(25, 1, [buildLine(5000, 'Run', null, 'm')]);
    expect(describeEstimate(workout).text).toBe('A typical athlete finishes in 22 to 25 min');
});

test('a cap out of reach gives the reps at the cap and the full time', () => {
    expect(describeEstimate(buildForTimeWorkout({ durationSec: 180 }))).toEqual({
        text: expect.stringMatching(
            /^A typical athlete gets 5\d of 90 reps by the cap and needs about 7 min to finish$/,
        ),
        isCapOutOfReach: true,
    });
});

test('a time beyond the longest cap is not given to the minute', () => {
    const workout = buildForTime(10, 1, [buildLine(100, 'Snatches', 430)]);
    expect(describeEstimate(workout).text).toMatch(/needs more than 180 min to finish$/);
});

test('an unknown movement gives no estimate', () => {
    expect(describeEstimate(buildAmrap(10, [buildLine(10, 'Juggling')]))).toBeNull();
});
