import fc from 'fast-check';
import parseDuration from '../../../domain/input/parseDuration.js';
import parseDurationResult from '../../../domain/input/parseDurationResult.js';
import formatDuration from '../../../domain/time/formatDuration.js';
import formatDurationWithUnits from '../../../domain/time/formatDurationWithUnits.js';

test.each([
    '12:34',
    '12.34',
    '12,34',
    ' 12 : 34 ',
    '12 34',
    '12;34',
    '12m34s',
    '12 Min 34 Sec',
    `12'34"`,
    '12’34”',
    '0:12:34',
    '12:34 min',
    '１２：３４',
    '١٢:٣٤',
    '754s',
])('T4: %j is 754 seconds', (text) => {
    expect(parseDuration(text)).toBe(754);
});

test.each([
    ['12', 720],
    ['12 min', 720],
    ['12.5 min', 750],
    [':45', 45],
    ['1h30', 5400],
    ['1:40:05', 6005],
    ['100:05', 6005],
])('%j is %i seconds', (text, expectedSec) => {
    expect(parseDuration(text)).toBe(expectedSec);
});

test.each([
    '',
    ' ',
    'fast',
    '-1:00',
    '12:',
    '1e3',
    '12:34:56:07',
    '12.30 min',
    '9'.repeat(30),
    null,
])('%j is rejected', (text) => {
    expect(parseDuration(text)).toBeNull();
});

test.each([
    ['12:75', /Seconds go up to 59/],
    ['12.5', /two digits/],
    ['1:75:00', /minutes go up to 59/],
])('the error for %j names its cause', (text, expectedMessage) => {
    expect(parseDurationResult(text).error).toMatch(expectedMessage);
});

test.each([formatDuration, formatDurationWithUnits])('parsing inverts %p', (format) => {
    fc.assert(
        fc.property(fc.nat(10800), (seconds) => {
            expect(parseDuration(format(seconds))).toBe(seconds);
        }),
    );
});

test('any text yields null or a non-negative integer', () => {
    fc.assert(
        fc.property(fc.stringMatching(/^[\d:.,hms' ]{0,10}$/), (text) => {
            const seconds = parseDuration(text) ?? 0;
            expect(Number.isInteger(seconds) && seconds >= 0).toBe(true);
        }),
    );
});
