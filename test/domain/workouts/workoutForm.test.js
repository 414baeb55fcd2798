import fc from 'fast-check';
import parseLineAmount from '../../../domain/input/parseLineAmount.js';
import classicWorkouts from '../../../domain/workouts/classicWorkouts.js';
import workoutFormSchema from '../../../domain/workouts/form/workoutFormSchema.js';
import {
    createEmptyFormValues,
    EMPTY_LINE,
    switchLoadUnit,
    toWorkoutFormValues,
} from '../../../domain/workouts/form/workoutFormValues.js';
import formatLoad from '../../../domain/workouts/formatLoad.js';

function buildValues(lineFields, fields) {
    const lines = [{ ...EMPTY_LINE, name: 'Thrusters', amount: '10', ...lineFields }];
    return { ...createEmptyFormValues('kg'), title: 'Test', format: 'FOR_TIME', lines, ...fields };
}

test.each(['21-15-9', '21 – 15 – 9', '21/15/9', '21, 15, 9', '21 15 9', '21-15-9 reps'])(
    '%j is a rep scheme',
    (text) => {
        expect(parseLineAmount(text, 'reps')).toEqual({
            quantity: 21,
            quantities: [21, 15, 9],
            unit: 'reps',
        });
    },
);

test.each([
    ['400M', 400, 'm'],
    ['1,5 km', 1500, 'm'],
    ['1 000', 1000, 'reps'],
    ['20 cals', 20, 'cal'],
    ['45 sec', 45, 'sec'],
    ['1:30', 90, 'sec'],
    ['2 min', 120, 'sec'],
])('%j is %i %s', (text, quantity, unit) => {
    expect(parseLineAmount(text, 'reps')).toEqual({ quantity, quantities: null, unit });
});

test.each(['', '1,5', '20/15', '-5', '21-', '3x10', 'max'])('%j is not an amount', (text) => {
    expect(parseLineAmount(text, 'reps')).toBeNull();
});

test('any typed scheme parses to its numbers', () => {
    fc.assert(
        fc.property(fc.array(fc.nat(1000), { minLength: 2 }), (quantities) => {
            expect(parseLineAmount(quantities.join('-'), 'reps').quantities).toEqual(quantities);
        }),
    );
});

test('"95/65 lb" in the load field sets both loads and the unit', () => {
    expect(workoutFormSchema.parse(buildValues({ load: '95/65 lb' }))).toMatchObject({
        loadUnit: 'lb',
        lines: [{ loadKg: 43.091, altLoadKg: 29.484 }],
    });
});

test.each(['400-800-1k', '0.4km-0.8km-1km', '400m-800-1000', '0,4-0.8-1 km'])(
    '%j is a scheme in metres',
    (text) => {
        expect(parseLineAmount(text, 'reps')).toMatchObject({
            quantities: [400, 800, 1000],
            unit: 'm',
        });
    },
);

test.each([
    ['Run', '400', null, 'm'],
    ['plank', '45', null, 'sec'],
    ['Row', '20', null, 'cal'],
    ['Row', '500', null, 'm'],
    ['Row', '500', 'cal', 'cal'],
    ['Run', '30 s', null, 'sec'],
    ['Row', '100-200-300', null, 'm'],
    ['Calorie row', '150', null, 'cal'],
    ['100 m sprint', '4', null, 'reps'],
    ['Juggling', '10', null, 'reps'],
])('%s %s with the chosen unit %s is measured in %s', (name, amount, unit, expectedUnit) => {
    expect(workoutFormSchema.parse(buildValues({ name, amount, unit })).lines[0].unit).toBe(
        expectedUnit,
    );
});

test('a blank last line is left out', () => {
    const values = buildValues();
    expect(
        workoutFormSchema.parse({ ...values, lines: [...values.lines, EMPTY_LINE] }).lines,
    ).toHaveLength(1);
});

test.each([
    ['135 lbs', 'kg', '61 kg'],
    ['135 lbs', 'lb', '135 lb'],
    ['100 lb', 'lb', '100 lb'],
])('T3: %s among kilograms reads in %s as %s', (typedLoad, displayUnit, expectedText) => {
    const lines = ['24', typedLoad].flatMap((load) => buildValues({ load }).lines);
    const workout = workoutFormSchema.parse(buildValues({}, { lines }));
    expect(formatLoad(workout, workout.lines[1], displayUnit)).toBe(expectedText);
});

test.each(['7.5', ' 7,5 ', '7:30', '7.5 min'])('a length of %j is 450 seconds', (duration) => {
    expect(workoutFormSchema.parse(buildValues({}, { duration })).durationSec).toBe(450);
});

test.each([
    ['a scheme with two units', { amount: '400m-20cal' }, {}, 'lines.0.amount'],
    ['a heavier second load', { load: '20', altLoad: '30' }, {}, 'lines.0.altLoad'],
    ['a scheme in an AMRAP', { amount: '21-15-9' }, { format: 'AMRAP' }, 'lines.0.amount'],
    ['a scheme against other rounds', { amount: '21-15-9' }, { rounds: '5' }, 'lines.0.amount'],
    ['an amount of 0', { amount: '0' }, {}, 'lines.0.amount'],
    ['an unreadable length', {}, { duration: 'long' }, 'duration'],
    ['unreadable rounds', {}, { rounds: 'five' }, 'rounds'],
])('%s is an error on its field', (_, lineFields, fields, expectedPath) => {
    const { issues } = workoutFormSchema.safeParse(buildValues(lineFields, fields)).error;
    expect(issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});

test.each(classicWorkouts)('$title survives a round trip through the editor', (workout) => {
    expect(workoutFormSchema.parse(toWorkoutFormValues(workout))).toEqual(workout);
});

test('T3: switching the unit and back restores any typed load', () => {
    fc.assert(
        fc.property(fc.stringMatching(/^\d{0,3}[.,]?\d?$/), (load) => {
            const values = buildValues({ load });
            expect(switchLoadUnit(switchLoadUnit(values, 'lb'), 'kg')).toEqual(values);
        }),
    );
});

test('a load edited after a switch is converted, not restored', () => {
    const inPounds = switchLoadUnit(buildValues({ load: '43' }), 'lb');
    const edited = { ...inPounds, lines: [{ ...inPounds.lines[0], load: '135' }] };
    expect(switchLoadUnit(edited, 'kg').lines[0].load).toBe('61');
});
