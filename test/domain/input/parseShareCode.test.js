import fc from 'fast-check';
import buildInviteMessage from '../../../domain/duels/buildInviteMessage.js';
import { createShareCode, isShareCode } from '../../../domain/duels/shareCode.js';
import parseShareCode from '../../../domain/input/parseShareCode.js';
import { buildAmrapWorkout } from '../../support/fixtures.js';

const shareCodes = fc.uint8Array({ minLength: 8, maxLength: 8 }).map(createShareCode);

test.each([
    'K7M2QX4P',
    ' k7m2 qx4p ',
    'K7M2-QX4P',
    'k7m2–qx4p.',
    '\u200EK7M2QX4P',
    'https://chalkoff.example/d/k7m2qx4p',
    'https://chalkoff.example/d/K7M2QX4P.',
    'https://chalkoff.example/d/K7M2QX4P/',
    'https://chalkoff.example/d/K7M2QX4P?fbclid=x',
    'chalkoff://d/K7M2QX4P',
    'the code is k7m2 qx4p, hurry',
    'join K7M2QX4P tomorrow',
])('L1: %j contains the code', (text) => {
    expect(parseShareCode(text)).toBe('K7M2QX4P');
});

test('look-alike letters decode to digits', () => {
    expect(parseShareCode('OIL2qx4p')).toBe('0112QX4P');
});

test.each([
    '',
    'K7M2QX4',
    'K7M2QX4PP',
    'K7M2QX4U',
    'see you tomorrow',
    'https://chalkoff.example/d/K7M2QX4PP',
    null,
])('%j is rejected', (text) => {
    expect(parseShareCode(text)).toBeNull();
});

test('an invite message yields its own code whatever the title', () => {
    const titles = fc.oneof(fc.string(), fc.constantFrom('/d/AAAAAAAA', 'code: BBBB BBBB'));
    fc.assert(
        fc.property(shareCodes, titles, (shareCode, title) => {
            const workout = { ...buildAmrapWorkout(), title };
            const message = buildInviteMessage({ workout, shareCode }, 'https://chalkoff.example');
            expect(parseShareCode(message)).toBe(shareCode);
        }),
    );
});

test('any text yields null or a well-formed code', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (text) => {
            const shareCode = parseShareCode(text);
            expect(shareCode === null || isShareCode(shareCode)).toBe(true);
        }),
    );
});
