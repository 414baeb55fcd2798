import fc from 'fast-check';
import parseQuantity from '../../../domain/input/parseQuantity.js';

test.each([
    '1,000',
    '1.000',
    '1 000',
    "1'000",
    '1\u202F000',
    ' 1000 ',
    '1000m',
    '1,000 M',
    '1k',
    '1.0 km',
])('T2: %j is 1000', (text) => {
    expect(parseQuantity(text)).toBe(1000);
});

test.each(['', '1,5', '-3', 'ten', '1e3', '0x10', '21-15-9', '0,500', '1,000.000'])(
    '%j is rejected',
    (text) => {
        expect(parseQuantity(text)).toBeNull();
    },
);

test('parsing inverts the digit grouping of common locales', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
    fc.assert(
        fc.property(fc.nat(999999), locales, (quantity, locale) => {
            expect(parseQuantity(quantity.toLocaleString(locale))).toBe(quantity);
        }),
    );
});
