import fc from 'fast-check';
import { HOTEL_ROOM } from '../../../dev/sampleData/sampleWorkouts.js';
import parseLoad from '../../../domain/input/parseLoad.js';
import countTotalReps from '../../../domain/workouts/countTotalReps.js';
import describeLineRounds from '../../../domain/workouts/describeLineRounds.js';
import formatLoad from '../../../domain/workouts/formatLoad.js';
import formatQuantity from '../../../domain/workouts/formatQuantity.js';
import getRepsPerRound from '../../../domain/workouts/repsPerRound.js';
import toggleEquipment from '../../../domain/workouts/toggleEquipment.js';
import workoutSchema from '../../../domain/workouts/workoutSchema.js';
import { buildAmrapWorkout, buildForTimeWorkout } from '../../support/fixtures.js';

const BURPEES = { name: 'Burpees', quantity: 10, unit: 'reps' };

test('T5: a hold counts as one rep', () => {
    expect(getRepsPerRound(HOTEL_ROOM)).toBe(31);
});

test('each line’s metres round up to a rep', () => {
    const shuttle = { quantity: 25, unit: 'm' };
    expect(getRepsPerRound({ lines: [shuttle, shuttle, { quantity: 7, unit: 'cal' }] })).toBe(13);
});

test('a rep scheme adds up round by round', () => {
    expect(countTotalReps(buildForTimeWorkout())).toBe(90);
});

test('a skipped hold counts nothing', () => {
    expect(
        countTotalReps({ rounds: 2, lines: [{ quantity: 30, quantities: [0, 30], unit: 'sec' }] }),
    ).toBe(1);
});

test.each([
    ['95 lb', '43 kg'],
    ['135 lb', '61 kg'],
    ['50 lb', '22.5 kg'],
    ['24 kg', '53 lb'],
    ['50/35 lb', '22.5/15 kg'],
    ['53/35 lb', '24/16 kg'],
    ['102/70 kg', '225/155 lb'],
    ['9/6 kg', '20/14 lb'],
])('T3: %s stays as typed and converts to %s', (typedLoad, convertedLoad) => {
    const [amounts, loadUnit] = typedLoad.split(' ');
    const [loadKg, altLoadKg] = amounts.split('/').map((amount) => parseLoad(amount, loadUnit));
    const formatIn = (unit) => formatLoad({ loadUnit }, { loadKg, altLoadKg }, unit);
    expect([formatIn(loadUnit), formatIn(convertedLoad.split(' ')[1])]).toEqual([
        typedLoad,
        convertedLoad,
    ]);
});

test.each([
    [{ quantity: 1000, unit: 'm' }, '1,000 m'],
    [{ quantities: [21, 15, 9], unit: 'cal' }, '21-15-9 cal'],
    [{ quantities: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1], unit: 'reps' }, '10-9…1'],
    [{ quantities: [0, 50, 0], unit: 'm' }, '50 m'],
])('%j reads "%s"', (line, expectedText) => {
    expect(formatQuantity(line)).toBe(expectedText);
});

test.each([
    [[0, 5, 0], 'Round 2'],
    [[5, 5, 0], 'Rounds 1–2'],
    [[5, 0, 5], 'Rounds 1, 3'],
    [[3, 2, 1], null],
])('quantities %j are captioned %j', (quantities, expectedCaption) => {
    expect(describeLineRounds({ quantities })).toBe(expectedCaption);
});

test.each([
    ['title', { title: 'x'.repeat(61) }, '60'],
    ['movement name', { lines: [{ ...BURPEES, name: 'x'.repeat(41) }] }, '40'],
    ['line count', { lines: Array(13).fill(BURPEES) }, '12'],
    ['round count', { rounds: 100, lines: [BURPEES] }, '99'],
    ['note', { note: 'x'.repeat(281) }, '280'],
    ['duration', { durationSec: 10801 }, '180'],
    ['total reps', { rounds: 11, lines: [{ ...BURPEES, quantity: 1000 }] }, '9,999'],
])('the %s limit is named when exceeded', (_, overrides, expectedLimit) => {
    expect(
        workoutSchema.safeParse({ ...buildForTimeWorkout(), ...overrides }).error.issues[0].message,
    ).toContain(expectedLimit);
});

test('the schema accepts its own output unchanged', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (text) => {
            const workout = buildAmrapWorkout({ title: `WOD ${text}`, note: text });
            expect(workoutSchema.parse(workout)).toEqual(workout);
        }),
    );
});

test.each([
    [['none'], 'box', ['box']],
    [['box'], 'barbell', ['barbell', 'box']],
    [['box'], 'box', ['none']],
    [['barbell', 'box'], 'none', ['none']],
])('%j with %s toggled is %j', (equipment, item, expectedEquipment) => {
    expect(toggleEquipment(equipment, item)).toEqual(expectedEquipment);
});
