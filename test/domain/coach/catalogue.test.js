import fc from 'fast-check';
import findMovement from '../../../domain/coach/catalogue/findMovement.js';
import getLoadPair from '../../../domain/coach/catalogue/getLoadPair.js';
import movements from '../../../domain/coach/catalogue/movements.js';
import { MAX_MOVEMENT_NAME_LENGTH } from '../../../domain/limits.js';
import { getDisplayLoads } from '../../../domain/workouts/convertLoad.js';

test('the catalogue has at least 100 movements', () => {
    expect(movements.length).toBeGreaterThanOrEqual(100);
});

test('every name and alias resolves to its own movement', () => {
    const conflicts = movements.flatMap((movement) =>
        [movement.name, ...movement.aliases].filter((name) => findMovement({ name }) !== movement),
    );
    expect(conflicts).toEqual([]);
});

test.each([
    ['a name that fits a line', ({ name }) => name.length <= MAX_MOVEMENT_NAME_LENGTH],
    ['a pattern and a pace', ({ patterns, paceSec }) => patterns.length > 0 && paceSec > 0],
    [
        'a range below its ceiling',
        ({ range: [min, max], maxTotal }) => min < max && max <= maxTotal,
    ],
    [
        'a load pair exactly if it is a lift',
        ({ oneRepMaxKg, standardKg }) => Boolean(oneRepMaxKg) === Boolean(getLoadPair(standardKg)),
    ],
])('every movement has %s', (_, predicate) => {
    expect(movements.filter((movement) => !predicate(movement))).toEqual([]);
});

test('every prescribed load reads in pounds as its standard pair', () => {
    new Set(movements.flatMap(({ lightKg, heavyKg }) => [...lightKg, ...heavyKg])).forEach(
        (loadKg) => {
            const { kg, lb } = getLoadPair(loadKg);
            expect(getDisplayLoads({ loadKg, altLoadKg: kg[1] }, 'kg', 'lb')).toEqual(lb);
        },
    );
});

test.each([
    ['T2B', 'Toes-to-bar'],
    ['toes to bars', 'Toes-to-bar'],
    ['KB swing', 'Kettlebell swings'],
    ['kbs', 'Kettlebell swings'],
    [' PULLUPS ', 'Pull-ups'],
    ['Push press', 'Push presses'],
    ['Clean & jerk', 'Clean and jerks'],
    ['Farmer’s carries', 'Farmers carry'],
    ['Snatch (dumbbell)', 'Dumbbell snatches'],
    ['Alt. single-arm DB snatch', 'Dumbbell snatches'],
    ['Dumbbell squat (two dumbbells, load each)', 'Dumbbell front squats'],
    ['Thruster (two dumbbells, load each)', 'Dumbbell thrusters'],
    ['Handstand walk (1 rep = 5 ft)', 'Handstand walk'],
    ['Box jumps 24/20 in', 'Box jumps'],
    ['Calorie row', 'Row'],
    ['Barbell row', 'Bent-over rows'],
    ['Barbell thruster', 'Thrusters'],
    ['Unbroken strict pull-up', 'Strict pull-ups'],
    ['Bar MUs', 'Bar muscle-ups'],
])('%j is %s', (name, expected) => {
    expect(findMovement({ name }).name).toBe(expected);
});

test.each([
    [null, 'Air squats'],
    [60, 'Back squats'],
])('"Squats" with loadKg %p is %s', (loadKg, expected) => {
    expect(findMovement({ name: 'Squats', loadKg }).name).toBe(expected);
});

test.each(['', '()', '21', 'heavy', 'constructor', 'Underwater burpees', 'Бёрпи'])(
    '%j is unknown',
    (name) => {
        expect(findMovement({ name })).toBeNull();
    },
);

test('any text resolves to a movement or to null', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (name) => {
            expect([null, ...movements]).toContain(findMovement({ name }));
        }),
    );
});
