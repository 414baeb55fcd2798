import { fireEventAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Keyboard, Modal, Share } from 'react-native';
import requestPasswordReset from '../../backend/auth/requestPasswordReset';
import signIn from '../../backend/auth/signIn';
import signUp from '../../backend/auth/signUp';
import { createDuel, generateWorkout } from '../../backend/callables';
import { clearPushToken, updatePreferences, watchProfile, watchScores } from '../../backend/data';
import { createAmrapResult } from '../../domain/scores/scoreResult';
import {
    buildAmrapWorkout,
    buildForTimeWorkout,
    buildParticipant,
    buildProfile,
    buildScore,
} from '../support/fixtures';
import {
    DUEL_LINK,
    fillFields,
    getButton,
    getHeading,
    launchApp,
    pressButton,
    pressControl,
    takeConsoleMessages,
} from './support/app';
import {
    PROFILE,
    seedJoinedDuel,
    seedPublicDuel,
    SHARE_CODE,
    updateServer,
} from './support/fakeBackend';
import { advanceTime, runLayoutPass } from './support/fakeDevice';
import {
    getClockDigits,
    launchSignedOut,
    openJoinedDuel,
    openLobbyAsHost,
    startClock,
} from './support/scenarios';

const EMPTY_HOME_TITLE = 'No duels yet — generate your first WOD.';
const CREDENTIALS = { email: 'rowan@example.com', password: 'kettlebell24' };
const CREDENTIAL_FIELDS = { Email: CREDENTIALS.email, Password: CREDENTIALS.password };
const RESULT = createAmrapResult(7, 12);

async function submitSignIn() {
    await pressButton('Sign in');
    await fillFields(CREDENTIAL_FIELDS);
    await pressButton('Sign in');
}

async function openTab(name, launchOptions) {
    await launchApp(launchOptions);
    await pressControl('tab', name);
}

function seedWonDuel() {
    const closedAt = Date.now();
    const profileId = PROFILE.id;
    seedPublicDuel({ status: 'closed', closedAt, winnerId: profileId });
    updateServer({
        participants: [
            buildParticipant({ profileId, name: 'Rowan9', active: false, finalRank: 1 }),
            buildParticipant({ profileId: 'host', name: 'Mika', active: false, finalRank: 2 }),
        ],
        scores: [
            buildScore({ profileId, result: RESULT }),
            buildScore({ profileId: 'host', result: createAmrapResult(6, 12) }),
        ],
        results: [
            {
                duelId: SHARE_CODE,
                workout: buildAmrapWorkout(),
                closedAt,
                outcome: 'win',
                rank: 1,
                scoreCount: 2,
                result: RESULT,
            },
        ],
    });
}

describe('accounts', () => {
    test('Welcome replaces the splash screen', async () => {
        await launchSignedOut();

        expect(getHeading(/Same workout/)).toBeOnTheScreen();
        expect(SplashScreen.hide).toHaveBeenCalled();
    });

    test('Create Account leads to Home', async () => {
        await launchSignedOut();
        await pressButton('Create account');
        await fillFields({ 'Display name': 'Rowan9', ...CREDENTIAL_FIELDS });
        await pressButton('Create account');

        expect(signUp).toHaveBeenCalledWith(CREDENTIALS);
        expect(getHeading(EMPTY_HOME_TITLE)).toBeOnTheScreen();
    });

    test('Choose Name completes an account that has no profile', async () => {
        updateServer({ profile: null });
        await launchApp();
        await fillFields({ 'Display name': 'Rowan9' });
        await pressButton('Continue');

        expect(getHeading(EMPTY_HOME_TITLE)).toBeOnTheScreen();
    });

    test('Sign In leads to Home', async () => {
        await launchSignedOut();
        await submitSignIn();

        expect(getHeading(EMPTY_HOME_TITLE)).toBeOnTheScreen();
    });

    test('a refused sign-in is shown and announced to screen readers', async () => {
        const message = 'That email and password don’t match.';
        signIn.mockRejectedValue({ code: 'auth/invalid-credential' });
        await launchSignedOut();
        await submitSignIn();

        expect(screen.getByRole('alert')).toHaveTextContent(message);
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
    });

    test('the Next key does not close the keyboard', async () => {
        await launchSignedOut();
        await pressButton('Sign in');

        expect(screen.getByLabelText('Email')).toHaveProp('submitBehavior', 'submit');
    });

    test('the typed email follows to Reset Password', async () => {
        await launchSignedOut();
        await pressButton('Sign in');
        await fillFields({ Email: CREDENTIALS.email });
        await pressButton('Forgot your password?');

        expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
    });

    test('a profile that never arrives offers a retry', async () => {
        watchProfile.mockReturnValue(() => {});
        await launchApp();
        await advanceTime(10000);

        expect(getButton('Try again')).toBeOnTheScreen();
    });

    test('Home points a returning athlete to History', async () => {
        updateServer({ profile: buildProfile({ played: 1 }) });
        await launchApp();
        await pressButton('See your results');

        expect(getButton('All duels')).toBeOnTheScreen();
    });

    test('Reset Password requests a link', async () => {
        await launchSignedOut();
        await pressButton('Sign in');
        await pressButton('Forgot your password?');
        await fillFields({ Email: CREDENTIALS.email });
        await pressButton('Send reset link');

        expect(requestPasswordReset).toHaveBeenCalledWith(CREDENTIALS.email);
        expect(getHeading('Check your inbox')).toBeOnTheScreen();
    });

    test('a new badge is announced and unlocked on Profile', async () => {
        updateServer({ badgeAwards: [{ badgeCode: 'first-win', awardedAt: Date.now() }] });
        await openTab('Profile');

        expect(screen.getByText(/^Badge earned/)).toBeOnTheScreen();
        expect(screen.getByTestId('tile-Badges')).toHaveTextContent('1Badges');
    });

    test('Profile signs out', async () => {
        await openTab('Profile');
        await pressButton('Sign out');

        expect(getHeading(/Same workout/)).toBeOnTheScreen();
    });
});

describe('creating a duel', () => {
    beforeEach(() => launchApp());

    test('Generate WOD sends the equipment chosen in the sheet', async () => {
        await pressButton('Generate WOD');
        await pressButton('Change');
        await pressControl('checkbox', 'Kettlebell');
        await pressButton('Done');
        await pressButton('Generate workout');

        expect(generateWorkout.mock.lastCall[0].equipment).toEqual(['kettlebell']);
        expect(getHeading('Iron Tuesday')).toBeOnTheScreen();
    });

    test('Generate WOD says when its workout no longer fits the settings', async () => {
        await pressButton('Generate WOD');
        await pressButton('Change');
        await pressControl('checkbox', 'Kettlebell');
        await pressButton('Done');
        await pressButton('Generate workout');
        expect(screen.queryByText(/^Regenerate to use/)).not.toBeOnTheScreen();

        await pressControl('radio', 'For Time');
        expect(screen.getByText(/^Regenerate to use/)).toBeOnTheScreen();
    });

    test('holding a stepper button repeats it up to the limit', async () => {
        await pressButton('Generate WOD');
        await fireEventAsync(getButton('Decrease length'), 'longPress');
        for (let index = 0; index < 10; index += 1) await advanceTime(100);

        expect(screen.getByText('5 min')).toBeOnTheScreen();
    });

    test('releasing a stepper button stops it', async () => {
        await pressButton('Generate WOD');
        await fireEventAsync(getButton('Increase length'), 'longPress');
        await fireEventAsync(getButton('Increase length'), 'pressOut');
        await advanceTime(1000);

        expect(screen.getByText('13 min')).toBeOnTheScreen();
    });

    test('replacing a movement also replaces its unit', async () => {
        await pressButton('Generate WOD');
        await pressButton('Generate workout');
        await pressButton('Edit');
        await fillFields({ 'Movement 2 name': 'Run' });

        expect(getButton('Movement 2 unit: m')).toBeOnTheScreen();
    });

    test('edits to a generated workout can be continued', async () => {
        await pressButton('Generate WOD');
        await pressButton('Generate workout');
        await pressButton('Edit');
        await fillFields({ Title: 'My version' });
        await pressButton('Back');
        await pressButton('Edit');
        await pressButton('Continue my draft');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('My version');
    });

    test('Workout Editor creates a duel from typed fields', async () => {
        await pressButton('Build manually');
        await fillFields({
            Title: 'Garage Grind',
            'Movement 1 name': 'Thrusters',
            'Movement 1 amount': '10',
            'Movement 1 load': '22,5',
        });
        await pressButton('Create duel');

        expect(getHeading('Garage Grind')).toBeOnTheScreen();
        expect(screen.getByText('22.5 kg')).toBeOnTheScreen();
    });

    test('Classics fills the editor', async () => {
        await pressButton('Build manually');
        await pressButton('Start from a classic');
        await pressButton('Fran');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fran');
    });

    test('a dialog closes the keyboard that would cover it', async () => {
        await pressButton('Build manually');
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
        await pressButton('Movement 1 unit: reps');

        expect(dismissKeyboard).toHaveBeenCalled();
    });
});

describe('a duel', () => {
    test('Enter Code opens the preview', async () => {
        seedPublicDuel();
        await launchSignedOut();
        await pressButton('Enter a code');
        await fillFields({ 'Code or link': 'k7m2 qx4p' });
        await pressButton('Open duel');

        expect(getButton('Join this duel')).toBeOnTheScreen();
    });

    test('Join on the preview leads through sign-in to Duel Detail', async () => {
        seedPublicDuel();
        await launchSignedOut({ url: DUEL_LINK });
        await pressButton('Join this duel');
        await submitSignIn();

        expect(screen.getByTestId('participant-list')).toHaveTextContent(/Rowan9/);
    });

    test('Duel Detail lets the host delete the duel', async () => {
        await openJoinedDuel({ hostId: PROFILE.id });
        await pressButton('More options');
        await pressButton('Delete duel');
        await pressButton('Delete for everyone');

        expect(getHeading(EMPTY_HOME_TITLE)).toBeOnTheScreen();
    });

    // iOS can refuse to present a modal while another is being dismissed.
    test('consecutive dialogs share one native modal', async () => {
        await openJoinedDuel({ hostId: PROFILE.id });
        await pressButton('More options');
        const firstModal = screen.UNSAFE_getByType(Modal).instance;
        await pressButton('Delete duel');

        expect(screen.UNSAFE_getByType(Modal).instance === firstModal).toBe(true);
    });

    test('Live Lobby starts the clock 5 s after Start', async () => {
        await openLobbyAsHost();
        await pressButton('Start');
        await advanceTime(6000);

        expect(getClockDigits()).toBe('11:59');
    });

    test('Score Entry posts a score to the Leaderboard', async () => {
        await openJoinedDuel();
        await pressButton('Log a score without the clock');
        await fillFields({ Rounds: '7', 'Extra reps': '12' });
        await pressButton('Submit score');
        await runLayoutPass();

        expect(screen.getAllByTestId('ranking-row')[0]).toHaveTextContent(/Rowan9.*7 \+ 12/);
    });

    test('a mistaken Done is questioned before it is posted', async () => {
        await startClock(buildForTimeWorkout());
        await advanceTime(10000);
        await pressButton('Done');
        await advanceTime(1000);
        await pressButton('Submit score');

        expect(getHeading('Finished in 0:10?')).toBeOnTheScreen();
    });

    test('a toast waits until the athlete has left the clock', async () => {
        await startClock();
        updateServer({ badgeAwards: [{ badgeCode: 'first-win', awardedAt: Date.now() }] });
        await advanceTime(10000);
        expect(screen.queryByText(/^Badge earned/)).not.toBeOnTheScreen();

        await pressButton('Leave the clock');
        await pressButton('Leave it running');
        expect(screen.getByText(/^Badge earned/)).toBeOnTheScreen();
    });

    test('Home lists a duel before its board has loaded', async () => {
        watchScores.mockReturnValue(() => {});
        seedJoinedDuel();
        await launchApp();

        expect(getButton(/Iron Tuesday/)).toBeOnTheScreen();
    });

    test('Rematch expects as many athletes as scored', async () => {
        seedWonDuel();
        updateServer(({ participants }) => ({
            participants: [...participants, buildParticipant({ profileId: 'third', finalRank: 3 })],
        }));
        await launchApp({ url: DUEL_LINK });
        await pressButton('Rematch');
        await pressButton('Create duel');

        expect(createDuel.mock.lastCall[0].expectedAthletes).toBe(3);
    });

    test('History opens the Leaderboard of a win with confetti', async () => {
        seedWonDuel();
        await openTab('History');
        await pressButton('Iron Tuesday');
        await runLayoutPass();

        expect(screen.getByLabelText('Winner')).toBeOnTheScreen();
        expect(screen.getByTestId('confetti')).toBeOnTheScreen();
    });

    test('a Leaderboard row opens its note and splits', async () => {
        seedWonDuel();
        updateServer({
            scoreDetails: [{ profileId: 'host', note: 'Heavy bell', splitsSec: [95] }],
        });
        await launchApp({ url: `${DUEL_LINK}/leaderboard` });
        await runLayoutPass();
        await pressButton('Heavy bell');

        expect(screen.getByTestId('split-list')).toHaveTextContent(/1:35/);
    });

    test('History is filtered through the sheet', async () => {
        await openTab('History');
        await pressButton('All duels');
        await pressControl('radio', 'Wins');

        expect(getHeading('No wins yet.')).toBeOnTheScreen();
    });
});

describe('the share sheet', () => {
    const getSharedLines = () => Share.share.mock.lastCall[0].message.split('\n');

    test('an invitation holds the workout, the link and the code', async () => {
        await openJoinedDuel();
        await pressButton('Share link');

        expect(getSharedLines()).toEqual([
            'Think you can beat me at Iron Tuesday?',
            expect.stringMatching(/10 burpees/i),
            DUEL_LINK,
            'Chalkoff code: K7M2 QX4P',
        ]);
    });

    test('a nudge names the athletes without a score', async () => {
        await openJoinedDuel();
        await pressButton('Nudge the group');

        expect(getSharedLines().slice(1)).toEqual(['Still waiting for Mika.', DUEL_LINK]);
    });

    test('a result lists the ranking', async () => {
        seedWonDuel();
        await launchApp({ url: DUEL_LINK });
        await pressButton('Share result');

        expect(getSharedLines().slice(1)).toEqual([
            '1. Rowan9 · 7 + 12',
            '2. Mika · 6 + 12',
            DUEL_LINK,
        ]);
    });
});

describe('notifications', () => {
    const getSavedPreferences = () =>
        Object.assign({}, ...updatePreferences.mock.calls.map(([, preferences]) => preferences));

    test('without a notifier, Profile says that alerts are not set up', async () => {
        await openTab('Profile');

        expect(screen.getByText('Alerts are not set up in this build.')).toBeOnTheScreen();
    });

    test('a granted permission stores the token', async () => {
        await launchApp({ notifier: { register: async () => 'device-token' } });

        expect(getSavedPreferences().pushToken).toBe('device-token');
    });

    test('signing out clears the token', async () => {
        await openTab('Profile', { notifier: { register: async () => 'device-token' } });
        await pressButton('Sign out');

        expect(clearPushToken).toHaveBeenCalledWith(PROFILE.id, 'device-token');
    });

    test('a denied permission clears the token and points to the device settings', async () => {
        updateServer({ profile: buildProfile({ pushToken: 'revoked-token' }) });
        await openTab('Profile', { notifier: { register: async () => null } });

        expect(getSavedPreferences().pushToken).toBeNull();
        expect(screen.getByText(/Allow notifications/)).toBeOnTheScreen();
    });

    test('a failing notifier is logged and the app works', async () => {
        await launchApp({ notifier: { register: () => Promise.reject(new Error('No service.')) } });

        expect(takeConsoleMessages()).toEqual([expect.stringContaining('No service.')]);
        expect(getHeading(EMPTY_HOME_TITLE)).toBeOnTheScreen();
    });

    test('permission is requested only once the switch is on', async () => {
        const notifier = { register: jest.fn().mockResolvedValue('device-token') };
        updateServer({ profile: buildProfile({ notifyEnabled: false }) });
        await openTab('Profile', { notifier });
        expect(notifier.register).not.toHaveBeenCalled();

        await fireEventAsync(screen.getByLabelText('Notifications'), 'valueChange', true);
        expect(notifier.register).toHaveBeenCalledTimes(1);
    });
});
