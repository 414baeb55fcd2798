import { hasHostTimedOut } from '../../../domain/live/hostTimeout.js';
import { buildDuel } from '../../support/fixtures.js';

const lobby = buildDuel({ status: 'live', liveSessionId: 'session-2', liveOpenedAt: 100000 });

test.each([
    ['its last heartbeat', { sessionId: 'session-2', heartbeatAt: 130000 }, 190000],
    ['the opening, with no heartbeat', null, 160000],
    [
        'the opening, with an earlier session’s heartbeat',
        { sessionId: 'session-1', heartbeatAt: 0 },
        160000,
    ],
])('a host times out 60 s after %s', (_, heartbeat, timeoutAt) => {
    expect(hasHostTimedOut(lobby, heartbeat, timeoutAt - 1)).toBe(false);
    expect(hasHostTimedOut(lobby, heartbeat, timeoutAt)).toBe(true);
});

test.each([
    ['after the start', { ...lobby, liveStartAt: 110000 }],
    ['without a lobby', buildDuel()],
])('a host does not time out %s', (_, duel) => {
    expect(hasHostTimedOut(duel, null, 900000)).toBe(false);
});
