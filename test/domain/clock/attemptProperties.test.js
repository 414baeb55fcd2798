import fc from 'fast-check';
import advanceSteadyClock from '../../../domain/clock/advanceSteadyClock.js';
import { getElapsedMs } from '../../../domain/clock/attemptState.js';
import {
    countRound,
    createSoloAttempt,
    GET_SET_MS,
    MIN_ROUND_MS,
    pauseAttempt,
    resumeAttempt,
    undoRound,
} from '../../../domain/clock/attemptTransitions.js';
import { buildDuel } from '../../support/fixtures.js';

const DUEL = buildDuel();
const DURATION_MS = DUEL.workout.durationSec * 1000;

const eventSequences = fc.array(
    fc.oneof(
        fc.record({
            type: fc.constantFrom('wait', 'sleep'),
            ms: fc.oneof(fc.nat(1000), fc.nat(90000)),
        }),
        fc.record({
            type: fc.constant('setClockBack'),
            ms: fc.integer({ min: 1000, max: 86400000 }),
        }),
        fc.record({
            type: fc.constantFrom(
                'tap',
                'tap',
                'tap',
                'pause',
                'resume',
                'undo',
                'restart',
                'start',
            ),
        }),
    ),
    { maxLength: 80, size: 'max' },
);

/** The reference model: a stopwatch that adds up real time. */
function applyToStopwatch(stopwatch, { type, ms }) {
    const { elapsedMs, isPaused, splitsMs } = stopwatch;
    const isRunning = !isPaused && elapsedMs >= 0 && elapsedMs < DURATION_MS;
    switch (type) {
        case 'start':
            return { elapsedMs: -GET_SET_MS, isPaused: false, splitsMs: [] };
        case 'wait':
        case 'sleep':
            return isPaused
                ? stopwatch
                : { ...stopwatch, elapsedMs: Math.min(elapsedMs + ms, DURATION_MS) };
        case 'pause':
            return isRunning ? { ...stopwatch, isPaused: true } : stopwatch;
        case 'resume':
            return { ...stopwatch, isPaused: false };
        case 'tap':
            return isRunning && elapsedMs - (splitsMs.at(-1) ?? 0) >= MIN_ROUND_MS
                ? { ...stopwatch, splitsMs: [...splitsMs, elapsedMs] }
                : stopwatch;
        case 'undo':
            return elapsedMs < DURATION_MS
                ? { ...stopwatch, splitsMs: splitsMs.slice(0, -1) }
                : stopwatch;
        default:
            return stopwatch;
    }
}

/** Simulates a phone whose monotonic clock stops in sleep and resets on a restart. */
function createDevice() {
    const time = { wallTime: 1800000000000, monotonicTime: 0 };
    let clock = { steadyTime: 0, correctionMs: 0 };
    let attempt;
    const transitions = {
        start: (_, now) => createSoloAttempt(DUEL, now),
        tap: countRound,
        pause: pauseAttempt,
        resume: resumeAttempt,
        undo: undoRound,
        restart: (current) => JSON.parse(JSON.stringify(current)),
    };

    return function applyEvent({ type, ms }) {
        if (type === 'wait') time.monotonicTime += ms;
        if (type === 'wait' || type === 'sleep') time.wallTime += ms;
        if (type === 'setClockBack') time.wallTime -= ms;
        if (type === 'restart') {
            time.monotonicTime = 0;
            clock = { steadyTime: clock.steadyTime, correctionMs: clock.correctionMs };
        }
        clock = advanceSteadyClock(clock, time);
        attempt = transitions[type]?.(attempt, clock.steadyTime) ?? attempt;
        return {
            elapsedMs: getElapsedMs(attempt, clock.steadyTime),
            isPaused: attempt.pausedAt !== null,
            splitsMs: attempt.splitsMs,
        };
    };
}

test('any sequence of events agrees with a stopwatch', () => {
    fc.assert(
        fc.property(eventSequences, (events) => {
            const applyToDevice = createDevice();
            let stopwatch = {};
            for (const event of [{ type: 'start' }, ...events]) {
                stopwatch = applyToStopwatch(stopwatch, event);
                expect(applyToDevice(event)).toEqual(stopwatch);
            }
        }),
    );
});
