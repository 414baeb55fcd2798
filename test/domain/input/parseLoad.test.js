import fc from 'fast-check';
import parseLoad from '../../../domain/input/parseLoad.js';
import { getExactLoad } from '../../../domain/workouts/convertLoad.js';

test.each(['22,5', '22.5', ' 22.50 ', '22,5kg', '22.5\u00A0KG'])('T1: %j is 22.5 kg', (text) => {
    expect(parseLoad(text)).toBe(22.5);
});

test('T1: every prefix of "22,5" parses while it is being typed', () => {
    expect(['2', '22', '22,', '22,5'].map((text) => parseLoad(text))).toEqual([2, 22, 22, 22.5]);
});

test.each(['', '2,2,5', '-5', 'heavy', '1,000', '1e2', '43/29'])('T1: %j is rejected', (text) => {
    expect(parseLoad(text)).toBeNull();
});

test.each(['95 lb', '95lbs', '95#'])('%j converts to kilograms', (text) => {
    expect(parseLoad(text)).toBe(43.091);
});

test('a typed unit overrides the default unit', () => {
    expect(parseLoad('24 kg', 'lb')).toBe(24);
});

test('a load typed in pounds reads back unchanged', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 110000 }), (hundredths) => {
            const pounds = hundredths / 100;
            expect(getExactLoad(parseLoad(String(pounds), 'lb'), 'lb')).toBe(pounds);
        }),
    );
});
