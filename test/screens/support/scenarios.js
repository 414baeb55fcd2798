import { screen, within } from '@testing-library/react-native';
import { GET_SET_MS } from '../../../domain/clock/attemptTransitions';
import { DUEL_LINK, launchApp, pressButton, pressElement } from './app';
import { PROFILE, seedJoinedDuel, updateServer } from './fakeBackend';
import { advanceTime, setNetworkType } from './fakeDevice';

export async function launchSignedOut(launchOptions) {
    updateServer({ signedInProfileId: null });
    await launchApp(launchOptions);
}

export async function openJoinedDuel(duelOverrides, launchOptions) {
    seedJoinedDuel(duelOverrides);
    await launchApp({ url: DUEL_LINK, ...launchOptions });
}

/** Returns at the instant when the clock starts. */
export async function startClock(workout, launchOptions) {
    await openJoinedDuel({ workout }, launchOptions);
    await pressButton('Start solo attempt');
    await advanceTime(GET_SET_MS);
}

export async function openLobbyAsHost() {
    await openJoinedDuel({ hostId: PROFILE.id });
    await pressButton('Start live session');
}

export async function setConnectivity(isOnline) {
    updateServer({ isReachable: isOnline });
    await setNetworkType(isOnline ? 'WIFI' : 'NONE');
}

export const countRound = () => pressElement(screen.getByTestId('round-target'));

export function getClockGlyphs() {
    const options = { includeHiddenElements: true };
    const digits = within(screen.getByRole('timer')).getByTestId('clock-digits', options);
    return within(digits).getAllByText(/./, options);
}

export const getClockDigits = () =>
    getClockGlyphs()
        .map(({ props }) => props.children)
        .join('');
