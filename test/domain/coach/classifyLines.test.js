import classifyLines from '../../../domain/coach/classifyLines.js';
import { buildLine } from './support/bareWorkouts.js';

test.each([
    ['Deadlifts', 102, 'heavy'],
    ['Deadlifts', 61, 'cardio'],
    ['KB swings', 31.751, 'heavy'],
    ['KB swings', 24, 'cardio'],
    ['Row', null, 'cardio'],
    ['Pull-ups', null, 'bodyweight'],
    ['Juggling', null, 'bodyweight'],
    ['Juggling', 5, 'cardio'],
])('push-ups and %s with loadKg %p are %s', (name, loadKg, expected) => {
    expect(classifyLines([buildLine(10, 'Push-ups'), buildLine(10, name, loadKg)]).emphasis).toBe(
        expected,
    );
});

test('a run alone is cardio', () => {
    expect(classifyLines([buildLine(5000, 'Run', null, 'm')]).emphasis).toBe('cardio');
});

test('the equipment lists each chip once and no other gear', () => {
    const lines = ['T2B', 'Pull-ups', 'Ring dips', 'Cleans', 'Juggling'].map((name) =>
        buildLine(5, name),
    );
    expect(classifyLines(lines).equipment).toEqual(['barbell', 'pull-up bar']);
});
