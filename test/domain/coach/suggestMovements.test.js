import movements from '../../../domain/coach/catalogue/movements.js';
import suggestMovements from '../../../domain/coach/suggestMovements.js';

const suggestNames = (text, limit) => suggestMovements(text, limit).map(({ name }) => name);

test.each([
    ['thr', 'Thrusters'],
    ['kb sw', 'Kettlebell swings'],
    ['swing', 'Kettlebell swings'],
    ['pullu', 'Pull-ups'],
    ['t2', 'Toes-to-bar'],
    ['du', 'Double-unders'],
    ['WALL', 'Wall balls'],
    ['row', 'Row'],
    ['db sn', 'Dumbbell snatches'],
])('the best match for %j is %s', (text, expected) => {
    expect(suggestNames(text, 1)).toEqual([expected]);
});

test('a lift comes with its standard loads in both units', () => {
    expect(suggestMovements('kettlebell swing', 1)).toEqual([
        { name: 'Kettlebell swings', loads: { kg: [24, 16], lb: [53, 35] } },
    ]);
});

test('a run comes with no loads, without loads', () => {
    expect(suggestMovements('run', 1)).toEqual([{ name: 'Run', loads: null }]);
});

test('the limit bounds the number of matches', () => {
    expect(suggestNames('dumbbell', 3)).toHaveLength(3);
});

test('empty text gives common movements', () => {
    expect(suggestNames('', 5)).toEqual(expect.arrayContaining(['Pull-ups', 'Wall balls']));
});

test('free text gives no match', () => {
    expect(suggestNames('juggling', 5)).toEqual([]);
});

test('a movement stays among the matches on each keystroke of its name', () => {
    const lostPrefixes = movements.flatMap(({ name }) =>
        [...name]
            .map((_, index) => name.slice(0, index + 1))
            .filter((prefix) => !suggestNames(prefix, Infinity).includes(name)),
    );
    expect(lostPrefixes).toEqual([]);
});
