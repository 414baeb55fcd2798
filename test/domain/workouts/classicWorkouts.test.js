import describeEstimate from '../../../domain/coach/describeEstimate.js';
import classicWorkouts from '../../../domain/workouts/classicWorkouts.js';
import countTotalReps from '../../../domain/workouts/countTotalReps.js';
import { describeLine } from '../../../domain/workouts/describeWorkout.js';
import getRoundLines from '../../../domain/workouts/getRoundLines.js';
import workoutSchema from '../../../domain/workouts/workoutSchema.js';

const findClassic = (title) => classicWorkouts.find((workout) => workout.title === title);

test('there are at least 15 distinct classics', () => {
    expect(new Set(classicWorkouts.map(({ title }) => title)).size).toBeGreaterThanOrEqual(15);
});

describe.each(classicWorkouts)('$title', (workout) => {
    test('passes the schema unchanged', () => {
        expect(workoutSchema.parse(workout)).toEqual(workout);
    });

    test('has an estimate within its cap', () => {
        expect(describeEstimate(workout).isCapOutOfReach).toBe(false);
    });
});

test.each([
    ['Fran', 90],
    ['Cindy', 30],
    ['Helen', 219],
    ['Grace', 30],
    ['Annie', 300],
    ['DT', 135],
    ['Murph', 920],
    ['Full Run-and-Stations Race', 1148],
    ['Half Run-and-Stations Race', 575],
])('%s counts %i reps', (title, expected) => {
    expect(countTotalReps(findClassic(title))).toBe(expected);
});

test.each([
    ['lb', '21-15-9 Thrusters 95/65 lb'],
    ['kg', '21-15-9 Thrusters 43/29 kg'],
])('Fran reads in %s as %j', (unit, expected) => {
    const fran = findClassic('Fran');
    expect(describeLine(fran, fran.lines[0], unit)).toBe(expected);
});

test('each round of a race is the run and the next station', () => {
    const race = findClassic('Full Run-and-Stations Race');
    race.lines.slice(1).forEach((station, roundIndex) => {
        expect(getRoundLines(race, roundIndex).map(({ name }) => name)).toEqual([
            'Run',
            station.name,
        ]);
    });
});
