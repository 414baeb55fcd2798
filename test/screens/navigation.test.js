import { fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Modal, Platform } from 'react-native';
import { closeLobby, leaveLobby } from '../../backend/data';
import {
    DUEL_LINK,
    getButton,
    getHeading,
    launchApp,
    LINK_ORIGIN,
    pressButton,
    pressControl,
} from './support/app';
import { buildLobbyFields, PROFILE, seedPublicDuel, SHARE_CODE } from './support/fakeBackend';
import { advanceTime, getNativeScreens, openLink, triggerSystemBack } from './support/fakeDevice';
import {
    getClockDigits,
    launchSignedOut,
    openJoinedDuel,
    openLobbyAsHost,
    startClock,
} from './support/scenarios';

const UNKNOWN_DUEL_LINK = `${LINK_ORIGIN}/d/ZZZZ9999`;

describe.each([
    ['an https link', DUEL_LINK],
    ['a chalkoff:// link', `chalkoff://d/${SHARE_CODE}`],
    ['L1: a link in lower case', DUEL_LINK.toLowerCase()],
    ['L1: a link with a full stop', `${DUEL_LINK}.`],
    ['L1: a link with ?fbclid', `${DUEL_LINK}?fbclid=x`],
])('%s', (description, url) => {
    beforeEach(() => seedPublicDuel());

    test('opens the preview on a cold start', async () => {
        await launchSignedOut({ url });

        expect(getButton('Join this duel')).toBeOnTheScreen();
    });

    test('opens the preview while the app runs', async () => {
        await launchSignedOut();
        await openLink(url);

        expect(getButton('Join this duel')).toBeOnTheScreen();
    });
});

describe('links', () => {
    test('a link that restarts a killed app overrides its original launch link', async () => {
        seedPublicDuel();
        Linking.getInitialURL.mockResolvedValueOnce(UNKNOWN_DUEL_LINK);
        await launchSignedOut({ url: DUEL_LINK });

        expect(getButton('Join this duel')).toBeOnTheScreen();
    });

    test('an unknown code is reported as unavailable', async () => {
        await launchSignedOut({ url: UNKNOWN_DUEL_LINK });

        expect(getHeading('This duel is no longer available.')).toBeOnTheScreen();
    });

    test('an unknown path opens Home', async () => {
        await launchApp({ url: 'chalkoff://unknown/path' });

        expect(getButton('Generate WOD')).toBeOnTheScreen();
    });

    test('a link to the clock opens the preview when signed out', async () => {
        seedPublicDuel();
        await launchSignedOut({ url: `${DUEL_LINK}/clock` });

        expect(getButton('Join this duel')).toBeOnTheScreen();
    });

    test('C6: the clock runs on behind the link of another duel', async () => {
        await startClock();
        await openLink(UNKNOWN_DUEL_LINK);
        await advanceTime(2000);
        await triggerSystemBack();

        expect(getClockDigits()).toBe('11:58');
    });

    test.each([
        ['clock', startClock],
        ['lobby', openLobbyAsHost],
    ])('the link of the same duel does not cover its %s', async (name, openScreen) => {
        await openScreen();
        const screenCount = getNativeScreens().length;
        await openLink(DUEL_LINK);

        expect(getNativeScreens().length).toBe(screenCount);
    });
});

describe('system Back', () => {
    test('leads from a launch link to Home', async () => {
        await openJoinedDuel();
        await triggerSystemBack();

        expect(getButton('Generate WOD')).toBeOnTheScreen();
    });

    test('keeps the lobby open when the host chooses to stay', async () => {
        await openLobbyAsHost();
        await triggerSystemBack();
        await pressButton('Stay');

        expect(getHeading('Live lobby')).toBeOnTheScreen();
        expect(closeLobby).not.toHaveBeenCalled();
    });

    test('closes the lobby once the host confirms', async () => {
        await openLobbyAsHost();
        await triggerSystemBack();
        await pressButton('Close lobby');

        expect(closeLobby).toHaveBeenCalledWith(SHARE_CODE);
        expect(getButton('Start live session')).toBeOnTheScreen();
    });

    test('takes a guest out of the lobby without a question', async () => {
        await openJoinedDuel(buildLobbyFields());
        await pressButton('Enter lobby');
        await triggerSystemBack();

        expect(leaveLobby).toHaveBeenCalledWith({ shareCode: SHARE_CODE, profileId: PROFILE.id });
        expect(getButton('Enter lobby')).toBeOnTheScreen();
    });
});

if (Platform.OS === 'ios') {
    test('C6: the edge swipe is disabled on the clock', async () => {
        await startClock();

        expect(getNativeScreens().at(-1)).toHaveProp('gestureEnabled', false);
    });
}

if (Platform.OS === 'android') {
    describe('C6: Back on the clock', () => {
        beforeEach(async () => {
            await startClock();
            await triggerSystemBack();
        });

        test('asks first, and the clock runs on behind the question', async () => {
            await advanceTime(2000);

            expect(getHeading('Leave the clock?')).toBeOnTheScreen();
            expect(getClockDigits()).toBe('11:58');
        });

        test('a second Back closes only the question', async () => {
            await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

            expect(screen.queryByText('Leave the clock?')).not.toBeOnTheScreen();
            expect(getClockDigits()).toBe('12:00');
        });

        test('can leave the attempt running', async () => {
            await pressButton('Leave it running');
            await advanceTime(2000);
            await pressButton('Back to the clock');

            expect(getClockDigits()).toBe('11:58');
        });

        test('discards the attempt after a second confirmation', async () => {
            await pressButton('Discard this attempt');
            await pressButton('Discard');

            expect(getButton('Start solo attempt')).toBeOnTheScreen();
        });
    });

    test('Back returns to the Home tab before it leaves the app', async () => {
        const exitApp = jest.spyOn(BackHandler, 'exitApp');
        await launchApp();
        await pressControl('tab', 'Profile');
        await triggerSystemBack();
        expect(exitApp).not.toHaveBeenCalled();

        await triggerSystemBack();
        expect(exitApp).toHaveBeenCalledTimes(1);
    });
}
