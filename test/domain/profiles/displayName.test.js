import fc from 'fast-check';
import { getNameKey, validateDisplayName } from '../../../domain/profiles/displayName.js';

test.each(['Jo', 'Rowan9', '美香', 'Ана', 'محمد', 'Zoë ❤️', 'a/b', '💪'.repeat(20)])(
    '%j is a valid name',
    (name) => {
        expect(validateDisplayName(name)).toBeNull();
    },
);

test.each(['', 'J', '  J  ', 'x'.repeat(21)])('%j has the wrong length', (name) => {
    expect(validateDisplayName(name)).toContain('2 to 20');
});

test.each(['Mi\u200Bka', 'Mika\u202E', 'Mi\nka', '\u3164\u3164', '\u2800\u2800'])(
    '%j has a hidden character',
    (name) => {
        expect(validateDisplayName(name)).toContain('hidden');
    },
);

test.each([
    ['Mika', ' MIKA '],
    ['Mika', 'Ｍｉｋａ'],
    ['Zoë', 'Zoe\u0308'],
    ['Straße', 'STRASSE'],
    ['Jo Ann', 'Jo\u00A0 Ann'],
])('%j and %j claim the same name', (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second));
});

test('letter case never changes a claim', () => {
    fc.assert(
        fc.property(fc.stringMatching(/^[a-zß-ÿα-ωа-я]{2,20}$/), (name) => {
            expect(getNameKey(name.toUpperCase())).toBe(getNameKey(name));
        }),
    );
});
