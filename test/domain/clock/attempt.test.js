import {
    getElapsedMs,
    getFinishSec,
    getNextTickDelayMs,
    getPhase,
} from '../../../domain/clock/attemptState.js';
import {
    countRound,
    createLiveAttempt,
    createSoloAttempt,
    finishAttempt,
    GET_SET_MS,
    pauseAttempt,
    resumeAttempt,
    skipToCountdown,
    undoRound,
    undoStop,
} from '../../../domain/clock/attemptTransitions.js';
import { getClockDigits, getElapsedSec } from '../../../domain/clock/clockDisplay.js';
import findDueCue from '../../../domain/clock/findDueCue.js';
import formatScore from '../../../domain/scores/formatScore.js';
import { createFinishedResult } from '../../../domain/scores/scoreResult.js';
import { buildAmrapWorkout, buildDuel, buildForTimeWorkout } from '../../support/fixtures.js';

// Each attempt starts running at time 0.
const startAttempt = (workout) => createSoloAttempt(buildDuel({ workout }), -GET_SET_MS);
const startAmrap = (durationSec) => startAttempt(buildAmrapWorkout({ durationSec }));
const startForTime = (durationSec) => startAttempt(buildForTimeWorkout({ durationSec }));

function collectCues(attempt, tickTimes) {
    return tickTimes
        .slice(1)
        .map((now, index) => findDueCue(attempt, tickTimes[index], now))
        .filter(Boolean);
}

test('C1: the first frame after 180 s of sleep shows 06:00', () => {
    expect(getClockDigits(startAmrap(600), 240000)).toBe('06:00');
});

test('C1: sleeping past the end shows 00:00', () => {
    expect(getClockDigits(startAmrap(600), 960000)).toBe('00:00');
});

test('C1: cues missed during sleep are not played', () => {
    expect(collectCues(startAmrap(600), [60000, 960000])).toEqual([]);
});

test('C2: after 1,000 ticks 1,200 ms apart, Done gives 1,200 s', () => {
    const attempt = finishAttempt(startForTime(2400), 1000 * 1200);
    expect([getClockDigits(attempt, 1300000), getFinishSec(attempt)]).toEqual(['20:00', 1200]);
});

test('C3: the last ticks show 00:01 and then 00:00', () => {
    expect([299400, 300600].map((now) => getClockDigits(startAmrap(300), now))).toEqual([
        '00:01',
        '00:00',
    ]);
});

test('C3: the end is signalled once', () => {
    expect(collectCues(startAmrap(300), [299400, 300600, 300900, 301600])).toEqual(['end']);
});

test('C4: the clock shows minutes past the hour', () => {
    expect([4200000, 6005000].map((now) => getClockDigits(startForTime(9000), now))).toEqual([
        '70:00',
        '100:05',
    ]);
});

test('C4: the leaderboard shows hours', () => {
    expect(formatScore(buildForTimeWorkout(), createFinishedResult(6005))).toBe('1:40:05');
});

test('C7: taking Done back counts the time in between and keeps the splits', () => {
    const attempt = undoStop(finishAttempt(countRound(startForTime(600), 90000), 190000));
    expect([getClockDigits(attempt, 198000), attempt.splitsMs]).toEqual(['03:18', [90000]]);
});

test('C7: two taps 150 ms apart count one round', () => {
    expect(countRound(countRound(startAmrap(600), 90000), 90150).splitsMs).toEqual([90000]);
});

test('C7: a round can be undone', () => {
    expect(undoRound(countRound(startAmrap(600), 90000), 91000).splitsMs).toEqual([]);
});

test('a whole attempt has each cue once, in order', () => {
    const tickTimes = Array.from({ length: 1300 }, (_, index) => index * 500 - GET_SET_MS);
    expect(collectCues(startAmrap(600), tickTimes)).toEqual([
        'countdown',
        'countdown',
        'countdown',
        'start',
        'halfway',
        'lastMinute',
        'end',
    ]);
});

test('a tap during get-set skips to 3', () => {
    expect(getElapsedSec(skipToCountdown(startAmrap(600), -9000), -9000)).toBe(-3);
});

test('a tap during the countdown does not restart it', () => {
    expect(getElapsedSec(skipToCountdown(startAmrap(600), -1000), -1000)).toBe(-1);
});

test('paused time does not count', () => {
    expect(getElapsedMs(resumeAttempt(pauseAttempt(startAmrap(600), 5000), 65000), 66000)).toBe(
        6000,
    );
});

test('a tap on the last round finishes a For Time workout', () => {
    const attempt = [60000, 120000, 170500].reduce(
        (current, now) => countRound(current, now),
        startForTime(600),
    );
    expect(getFinishSec(attempt)).toBe(170);
});

test('the next tick falls on the second boundary', () => {
    expect([-2300, 0, 1250].map((now) => getNextTickDelayMs(startAmrap(600), now))).toEqual([
        300, 1000, 750,
    ]);
});

describe('a live attempt', () => {
    const attempt = createLiveAttempt(buildDuel({ liveStartAt: 500000 }), 120000);

    test('converts the start to device time, so a late receiver starts elapsed', () => {
        expect(getElapsedMs(attempt, 387000)).toBe(7000);
    });

    test('cannot be paused', () => {
        expect(getPhase(pauseAttempt(attempt, 387000), 388000)).toBe('running');
    });

    test('cannot skip ahead', () => {
        expect(skipToCountdown(attempt, 375000)).toBe(attempt);
    });
});
