import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import watchProfileId from '../../backend/auth/watchProfileId';
import { createDuel } from '../../backend/callables';
import { deliverScore, isProfileDeleted, watchScoreDetails } from '../../backend/data';
import { createAmrapResult } from '../../domain/scores/scoreResult';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import {
    useClockCheckpointStore,
    useSeenStore,
} from '../../frontend/stores/persistence/persistedStores';
import { buildAmrapWorkout, buildScore } from '../support/fixtures';
import storageVersion1 from './fixtures/storageVersion1.json';
import {
    DUEL_LINK,
    fillFields,
    getButton,
    launchApp,
    pressButton,
    pressControl,
    restartApp,
    takeConsoleMessages,
    terminateApp,
} from './support/app';
import { PROFILE, updateServer } from './support/fakeBackend';
import { advanceTime, shiftWallClock } from './support/fakeDevice';
import {
    countRound,
    getClockDigits,
    openJoinedDuel,
    setConnectivity,
    startClock,
} from './support/scenarios';

async function countMinuteRounds(roundCount) {
    for (let index = 0; index < roundCount; index += 1) {
        shiftWallClock(MINUTE_MS);
        await countRound();
    }
}

describe('a restart', () => {
    // Android's Recents repeats the intent that first started the app.
    test.each([
        ['the icon', null],
        ['the link of its duel', DUEL_LINK],
    ])('C5: from %s reopens a running clock with no server', async (source, url) => {
        await startClock(buildAmrapWorkout({ durationSec: 1200 }));
        await countMinuteRounds(7);
        shiftWallClock(MINUTE_MS);
        await terminateApp();
        shiftWallClock(30 * SECOND_MS);
        await setConnectivity(false);
        await launchApp({ url });

        expect(getClockDigits()).toBe('11:30');
        expect(screen.getByTestId('round-target')).toHaveTextContent(/^7rounds done/);
    });

    test('opens Home before Auth has confirmed the sign-in', async () => {
        await launchApp();
        watchProfileId.mockReturnValue(() => {});
        await restartApp();

        expect(getButton('Generate WOD')).toBeOnTheScreen();
    });

    test('keeps the clock muted', async () => {
        await startClock();
        await pressButton('Turn sound off');
        await restartApp();

        expect(getButton('Turn sound on')).toBeOnTheScreen();
    });

    test('keeps the editor draft', async () => {
        await launchApp();
        await pressButton('Build manually');
        await fillFields({ Title: 'Garage Grind' });
        await restartApp();
        await pressButton('Build manually');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garage Grind');
    });

    test('L4: keeps a pending score, which is sent once on reconnect', async () => {
        await openJoinedDuel();
        await setConnectivity(false);
        await pressButton('Log a score without the clock');
        await fillFields({ Rounds: '12', 'Extra reps': '7' });
        await pressButton('Submit score');
        await restartApp();
        expect(screen.getByText(/12 \+ 7 in Iron Tuesday is pending/)).toBeOnTheScreen();

        await setConnectivity(true);
        await advanceTime(10 * SECOND_MS);
        expect(deliverScore).toHaveBeenCalledTimes(1);
        expect(screen.queryByText(/is pending/)).not.toBeOnTheScreen();
    });
});

async function launchWithStorage(valueByKey) {
    await AsyncStorage.multiSet(Object.entries(valueByKey));
    await launchApp();
}

// The fixture is what release 1.0.0 wrote. Never edit it: a later format needs a migration.
describe('storage format 1', () => {
    beforeEach(async () => {
        await setConnectivity(false);
        await launchWithStorage(storageVersion1);
    });

    test('has a value for every persisted store', () => {
        const readKeys = AsyncStorage.getItem.mock.calls.map(([key]) => key);

        expect(new Set(readKeys)).toEqual(new Set(Object.keys(storageVersion1)));
    });

    test('opens the profile and its joined duel', async () => {
        await pressButton('Iron Tuesday');

        expect(screen.getByTestId('participant-list')).toHaveTextContent(/Mika3 \+ 5.*Rowan9/);
    });

    test('opens the unsubmitted score', async () => {
        await pressButton('Log your score');

        expect(screen.getByLabelText('Extra reps')).toHaveDisplayValue('9');
    });

    test('opens the attempt, muted and with its pace rival', async () => {
        await pressButton('Log your score');
        await pressButton('Keep going');

        expect(getClockDigits()).toBe('09:30');
        expect(screen.getByText('0:06 ahead of Mika')).toBeOnTheScreen();
        expect(getButton('Turn sound on')).toBeOnTheScreen();
    });

    test('sends the pending score', async () => {
        await setConnectivity(true);

        expect(deliverScore.mock.lastCall[0]).toMatchObject({
            profileId: PROFILE.id,
            result: { rounds: 1, extraReps: 7 },
            replaceableIds: [null],
        });
    });

    test('creates a duel from the editor draft', async () => {
        await setConnectivity(true);
        await pressButton('Build manually');
        await pressButton('Create duel');

        expect(createDuel.mock.lastCall[0]).toMatchObject({
            workout: { title: 'Garage Grind', lines: [{ name: 'Thrusters', loadKg: 22.5 }] },
            deadlineHours: 168,
        });
    });

    test('opens the generated workout', async () => {
        await pressButton('Generate WOD');

        expect(screen.getByTestId('generated-workout')).toHaveTextContent(/Kettlebell swings/);
    });

    test('restores the clock checkpoint', () => {
        expect(useClockCheckpointStore.getState().steadyTime).toBe(1799755360000);
    });

    test('restores the wins already celebrated', () => {
        expect(useSeenStore.getState().celebratedShareCodes).toEqual(['B3D5F7H9']);
    });
});

describe('damaged storage', () => {
    const DAMAGE_TITLE = 'Some saved data couldn’t be read';
    const WITH_DAMAGED_DUELS = { ...storageVersion1, 'chalkoff:rowan:duels': '{"state":' };

    test.each([
        ['truncated', (value) => value.slice(0, value.length / 2)],
        ['zeroed', (value) => '\0'.repeat(value.length)],
        ['altered', (value) => value.replace('"state"', '"other"')],
    ])('is reported and Home opens when every value is %s', async (description, damageValue) => {
        const entries = Object.entries(storageVersion1).map(([key, value]) => [
            key,
            damageValue(value),
        ]);
        await launchWithStorage(Object.fromEntries(entries));

        expect(screen.getByText(DAMAGE_TITLE)).toBeOnTheScreen();
        expect(getButton('Generate WOD')).toBeOnTheScreen();
    });

    test('in one store leaves the others readable', async () => {
        await launchWithStorage(WITH_DAMAGED_DUELS);

        expect(getButton('Log your score')).toBeOnTheScreen();
        expect(deliverScore).toHaveBeenCalledTimes(1);
    });

    test('is reported on one launch only', async () => {
        await launchWithStorage(WITH_DAMAGED_DUELS);
        await restartApp();

        expect(screen.queryByText(DAMAGE_TITLE)).not.toBeOnTheScreen();
    });
});

describe('a crash', () => {
    function CrashTrigger({ ref }) {
        const boundary = useErrorBoundary();
        useImperativeHandle(ref, () => boundary);
        return null;
    }

    test('shows the recovery screen, which returns to the running clock', async () => {
        const trigger = createRef();
        await startClock(buildAmrapWorkout(), { children: <CrashTrigger ref={trigger} /> });
        await countMinuteRounds(2);
        await act(async () => trigger.current.showBoundary(new Error('Render failed.')));
        shiftWallClock(30 * SECOND_MS);
        await pressButton('Pick up where I was');

        expect(takeConsoleMessages()).toEqual([expect.stringContaining('Render failed.')]);
        expect(getClockDigits()).toBe('09:30');
        expect(screen.getByTestId('round-target')).toHaveTextContent(/^2rounds done/);
    });
});

test('a failed write is reported and the clock still counts rounds', async () => {
    await startClock();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
    await countMinuteRounds(1);

    expect(screen.getByText('Couldn’t save on this device')).toBeOnTheScreen();
    expect(screen.getByText('Last round 1:00')).toBeOnTheScreen();
});

test('deleting the account erases its stored values', async () => {
    await launchApp();
    await pressControl('tab', 'Profile');
    await pressButton('Delete account');
    await pressButton('Delete everything');

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain(PROFILE.id);
});

test('a profile that only the listener reports as missing erases nothing', async () => {
    await startClock();
    isProfileDeleted.mockResolvedValue(false);
    updateServer({ profile: null });
    await advanceTime(SECOND_MS);

    expect(getClockDigits()).toBe('11:59');
});

describe('a saved note', () => {
    const postScore = (submissionId, note) =>
        updateServer({
            scores: [
                buildScore({
                    profileId: PROFILE.id,
                    result: createAmrapResult(7, 0),
                    submissionId,
                }),
            ],
            scoreDetails: [{ profileId: PROFILE.id, note, splitsSec: [] }],
        });

    beforeEach(async () => {
        postScore('first', 'Heavy bell');
        await openJoinedDuel();
        await advanceTime(SECOND_MS);
        await terminateApp();
        watchScoreDetails.mockClear();
    });

    test('is not downloaded again while its score is unchanged', async () => {
        await launchApp({ url: `${DUEL_LINK}/score` });
        await advanceTime(SECOND_MS);

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heavy bell');
        expect(watchScoreDetails).not.toHaveBeenCalled();
    });

    test('is replaced by the note of a newer submission', async () => {
        postScore('second', 'Light bell');
        await launchApp({ url: `${DUEL_LINK}/score` });
        await advanceTime(SECOND_MS);

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Light bell');
    });
});
