import fc from 'fast-check';
import { normalizeDisplayName, validateDisplayName } from '../../../domain/profiles/displayName.js';
import suggestDisplayNames from '../../../domain/profiles/suggestDisplayNames.js';

test('the first suggestion adds one digit', () => {
    expect(suggestDisplayNames('Rowan', () => 0.99)[0]).toBe('Rowan9');
});

test('a name of the maximum length is shortened by whole characters', () => {
    expect(suggestDisplayNames('💪'.repeat(20), () => 0)[0]).toBe(`${'💪'.repeat(19)}1`);
});

test('every suggestion for a valid name is valid', () => {
    const validName = fc
        .string({ unit: 'grapheme', minLength: 2, maxLength: 20, size: 'max' })
        .map(normalizeDisplayName)
        .filter((name) => validateDisplayName(name) === null);
    const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

    fc.assert(
        fc.property(validName, randomValue, (name, value) => {
            expect(suggestDisplayNames(name, () => value).filter(validateDisplayName)).toEqual([]);
        }),
    );
});
