import fc from 'fast-check';
import estimateClockOffset from '../../../domain/live/estimateClockOffset.js';
import { findDisconnectedIds, listMembers } from '../../../domain/live/lobby.js';

test('the offset error is at most half of the shortest round trip', () => {
    const delays = fc.array(fc.tuple(fc.nat(400), fc.nat(400)), { minLength: 5, maxLength: 5 });
    fc.assert(
        fc.property(
            fc.integer({ min: -120000, max: 120000 }),
            delays,
            (trueOffsetMs, delayPairs) => {
                const samples = delayPairs.map(([upMs, downMs]) => ({
                    sentAt: 0,
                    serverTime: upMs + trueOffsetMs,
                    acknowledgedAt: upMs + downMs,
                }));
                const shortestRoundTripMs = Math.min(
                    ...samples.map(({ acknowledgedAt }) => acknowledgedAt),
                );
                expect(Math.abs(estimateClockOffset(samples) - trueOffsetMs)).toBeLessThanOrEqual(
                    Math.ceil(shortestRoundTripMs / 2),
                );
            },
        ),
    );
});

test('an athlete is disconnected after two missed heartbeats', () => {
    const heartbeats = [
        { profileId: 'jo', heartbeatAt: 0 },
        { profileId: 'tess', heartbeatAt: 10000 },
        { profileId: 'sam', heartbeatAt: null },
    ];
    expect(findDisconnectedIds(heartbeats, 24000)).toEqual(['jo']);
});

describe('session members', () => {
    const rows = ['jo', 'tess', 'sam'].map((profileId) => ({ profileId, name: profileId }));
    const presence = [
        { profileId: 'jo', rounds: 0, finishSec: null },
        { profileId: 'tess', rounds: 2, finishSec: null },
        { profileId: 'sam', rounds: 1, finishSec: 200 },
    ];
    const listNames = (disconnectedIds) =>
        listMembers({ rows, presence, disconnectedIds }).map(({ name }) => name);

    test('are ordered by finish time, then rounds', () => {
        expect(listNames([])).toEqual(['sam', 'tess', 'jo']);
    });

    test('exclude a disconnected athlete until they make progress', () => {
        expect(listNames(['jo', 'tess'])).toEqual(['sam', 'tess']);
    });
});
