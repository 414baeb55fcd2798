import { act, screen } from '@testing-library/react-native';
import { writeHeartbeat } from '../../backend/data';
import { START_DELAY_MS } from '../../domain/live/lobby';
import { SECOND_MS } from '../../domain/time/units';
import { getHeading, pressButton } from './support/app';
import { buildLobbyFields, PROFILE, updateDuel, updateServer } from './support/fakeBackend';
import { advanceTime, suspendApp } from './support/fakeDevice';
import { getClockDigits, openJoinedDuel, openLobbyAsHost, startClock } from './support/scenarios';

// Long enough for the lobby to read the time again.
const REFRESH_MS = 2 * SECOND_MS;

const receiveDuelUpdate = (fields) => act(async () => updateDuel(fields));

function receiveHeartbeat(profileId, disconnectedIds = []) {
    const heartbeat = {
        profileId,
        sessionId: 'session',
        heartbeatAt: Date.now(),
        disconnectedIds,
    };
    return act(async () => updateServer({ heartbeats: [heartbeat] }));
}

describe('an athlete with an unsubmitted attempt', () => {
    const startSession = () => receiveDuelUpdate({ liveStartAt: Date.now() + START_DELAY_MS });

    beforeEach(async () => {
        await startClock();
        await pressButton('Leave the clock');
        await pressButton('Leave it running');
        await receiveDuelUpdate(buildLobbyFields());
    });

    test('who waited in the lobby starts with the others', async () => {
        await pressButton('Enter lobby');
        await startSession();
        await advanceTime(START_DELAY_MS);

        expect(getClockDigits()).toBe('12:00');
    });

    test('who arrives after the start is asked first', async () => {
        await startSession();
        await pressButton('Go to the race');

        expect(getHeading('The race has started')).toBeOnTheScreen();
    });
});

describe('a guest who returns from the background with an old host heartbeat', () => {
    beforeEach(async () => {
        await openJoinedDuel(buildLobbyFields());
        await receiveHeartbeat('host');
        await pressButton('Enter lobby');
        await suspendApp(70 * SECOND_MS);
        await advanceTime(REFRESH_MS);
    });

    test('stays in the lobby while the listeners catch up', () => {
        expect(screen.queryByText('The lobby has closed')).not.toBeOnTheScreen();
    });

    test('sees the lobby close if no newer one arrives', async () => {
        await advanceTime(REFRESH_MS);

        expect(screen.getByText('The lobby has closed')).toBeOnTheScreen();
    });
});

test('a host who returns from the background reports no connected guest as disconnected', async () => {
    await openLobbyAsHost();
    await receiveHeartbeat('guest');
    await suspendApp(30 * SECOND_MS);
    await advanceTime(REFRESH_MS);

    expect(writeHeartbeat).toHaveBeenLastCalledWith(expect.anything(), []);
});

test('a host in the background keeps reporting a disconnected guest', async () => {
    await openLobbyAsHost();
    await receiveHeartbeat(PROFILE.id, ['guest']);
    await suspendApp(SECOND_MS);

    expect(writeHeartbeat).toHaveBeenLastCalledWith(expect.anything(), ['guest']);
});
