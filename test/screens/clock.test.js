import { screen } from '@testing-library/react-native';
import { StatusBar, StyleSheet, Vibration } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { measureLedText } from '../../frontend/components/common/LedDigits';
import { buildAmrapWorkout, buildForTimeWorkout } from '../support/fixtures';
import { getHeading, pressButton, takeConsoleMessages } from './support/app';
import {
    advanceTime,
    getNativeScreens,
    getPlayedSounds,
    isScreenKeptAwake,
    LANDSCAPE,
    recordPlayback,
    rotateToLandscape,
    shiftWallClock,
    suspendApp,
} from './support/fakeDevice';
import { countRound, getClockDigits, getClockGlyphs, startClock } from './support/scenarios';

const START_SOUNDS = ['countdown', 'countdown', 'countdown', 'start'];
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const startAmrap = (durationSec) => startClock(buildAmrapWorkout({ durationSec }));

/** From a second boundary, delivers the next tick `delayMs` later and none in between. */
async function deliverTickAfter(delayMs) {
    shiftWallClock(delayMs - SECOND_MS);
    await advanceTime(SECOND_MS);
}

describe('time', () => {
    test('C1: the first frame after a sleep shows the true time', async () => {
        await startAmrap(600);
        await deliverTickAfter(MINUTE_MS);
        await suspendApp(3 * MINUTE_MS);

        expect(getClockDigits()).toBe('06:00');
    });

    test('C1: a sleep past the end shows 00:00 and opens Score Entry once', async () => {
        await startAmrap(600);
        await suspendApp(15 * MINUTE_MS);
        expect(getClockDigits()).toBe('00:00');

        await advanceTime(3 * SECOND_MS);
        expect(screen.getAllByText('Submit score', INCLUDE_HIDDEN)).toHaveLength(1);
    });

    test('C3: late final ticks show 00:01 and 00:00 with one end signal', async () => {
        await startAmrap(300);
        await deliverTickAfter(299400);
        expect(getClockDigits()).toBe('00:01');

        shiftWallClock(600);
        await advanceTime(600);
        expect(getClockDigits()).toBe('00:00');

        await advanceTime(2 * SECOND_MS);
        expect(getPlayedSounds()).toEqual([...START_SOUNDS, 'end']);
    });

    test('a paused clock does not count a sleep', async () => {
        await startAmrap(600);
        await deliverTickAfter(MINUTE_MS);
        await pressButton('Pause');
        await suspendApp(15 * MINUTE_MS);
        await pressButton('Resume');
        await advanceTime(SECOND_MS);

        expect(getClockDigits()).toBe('08:59');
    });

    test('a tick re-renders the face and nothing else', async () => {
        await startAmrap(600);
        await advanceTime(SECOND_MS);
        const isNativeView = ({ type }) => typeof type === 'string';
        const faceViews = screen.getByRole('timer').findAll(isNativeView);
        const otherViews = screen.UNSAFE_root.findAll(
            (view) => isNativeView(view) && !faceViews.includes(view),
        );
        const previousProps = otherViews.map(({ props }) => props);
        await advanceTime(SECOND_MS);

        // React gives a view a new props object each time it renders.
        const renderedViews = otherViews.filter(
            ({ props }, index) => props !== previousProps[index],
        );
        expect(getClockDigits()).toBe('09:58');
        expect(renderedViews.map(({ type }) => type)).toEqual([]);
    });
});

describe('controls', () => {
    beforeEach(async () => {
        await startClock(buildForTimeWorkout());
        await deliverTickAfter(100 * SECOND_MS);
        await countRound();
    });

    test('Done opens Score Entry with the finish time', async () => {
        await deliverTickAfter(90 * SECOND_MS);
        await pressButton('Done');
        await advanceTime(SECOND_MS);

        expect(screen.getByLabelText('Finish time')).toHaveDisplayValue('3:10');
    });

    test('C7: Keep going takes Done back with the time and splits intact', async () => {
        await deliverTickAfter(90 * SECOND_MS);
        await pressButton('Done');
        await advanceTime(8 * SECOND_MS);
        await pressButton('Keep going');

        expect(getClockDigits()).toBe('03:18');
        expect(screen.getByText('Last round 1:40')).toBeOnTheScreen();
    });

    test('C7: two taps 150 ms apart count one round', async () => {
        await advanceTime(150);
        await countRound();

        expect(screen.getByText('2/3')).toBeOnTheScreen();
    });

    test('C7: Undo removes a round', async () => {
        await pressButton('Undo');

        expect(screen.getByText('1/3')).toBeOnTheScreen();
    });
});

describe('cues', () => {
    const getFlashOpacity = () => getAnimatedStyle(screen.getByTestId('clock-flash')).opacity;

    beforeEach(() => startAmrap(600));

    test('3-2-1, the start, halfway, the last minute and the end each sound once', async () => {
        for (const minutes of [5, 4, 1]) await deliverTickAfter(minutes * MINUTE_MS);

        expect(getPlayedSounds()).toEqual([...START_SOUNDS, 'halfway', 'lastMinute', 'end']);
    });

    test('C1: cues missed during a sleep are not played', async () => {
        await suspendApp(15 * MINUTE_MS);
        await advanceTime(3 * SECOND_MS);

        expect(getPlayedSounds()).toEqual(START_SOUNDS);
        expect(Vibration.vibrate).toHaveBeenCalledTimes(START_SOUNDS.length);
    });

    test('C8: sounds mix with music and ignore the silent switch', () => {
        const [, audioMode] = recordPlayback.mock.calls[0];

        expect(audioMode).toEqual({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    });

    test('C8: a muted clock flashes and vibrates without a sound', async () => {
        await pressButton('Turn sound off');
        await deliverTickAfter(299 * SECOND_MS);
        expect(getFlashOpacity()).toBe(0);

        await advanceTime(SECOND_MS + 50);
        expect(getFlashOpacity()).toBeGreaterThan(0);
        expect(Vibration.vibrate).toHaveBeenCalledTimes(START_SOUNDS.length + 1);
        expect(getPlayedSounds()).toEqual(START_SOUNDS);
    });

    test('a sound refused during a phone call does not silence the next one', async () => {
        recordPlayback.mockImplementationOnce(() => {
            throw new Error('Session activation failed.');
        });
        await deliverTickAfter(5 * MINUTE_MS);
        await deliverTickAfter(4 * MINUTE_MS);

        expect(takeConsoleMessages()).toEqual([
            expect.stringContaining('Session activation failed.'),
        ]);
        expect(getPlayedSounds().at(-1)).toBe('lastMinute');
    });
});

describe('the display', () => {
    const getStatusBarProps = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props;

    beforeEach(() => startAmrap(600));

    test('stays awake while the clock runs', () => {
        expect(isScreenKeptAwake()).toBe(true);
    });

    test('stays awake after a return from the background', async () => {
        await suspendApp(MINUTE_MS);

        expect(isScreenKeptAwake()).toBe(true);
    });

    test('may sleep again on Score Entry', async () => {
        await deliverTickAfter(10 * MINUTE_MS);
        await advanceTime(SECOND_MS);

        expect(getHeading('Your score')).toBeOnTheScreen();
        expect(isScreenKeptAwake()).toBe(false);
    });

    test('rotates only on the clock', () => {
        const orientations = getNativeScreens().map(({ props }) => props.screenOrientation);

        expect(orientations).toEqual(['portrait_up', 'portrait_up', 'all']);
    });

    test('has a light status bar, hidden in landscape', async () => {
        expect(getStatusBarProps()).toMatchObject({ barStyle: 'light-content', hidden: false });

        await rotateToLandscape();
        expect(getStatusBarProps().hidden).toBe(true);
    });

    test('fits the digits between the side insets in landscape', async () => {
        await rotateToLandscape();
        const { style } = getClockGlyphs()[0].props;
        const digitsWidth = measureLedText(getClockDigits()) * StyleSheet.flatten(style).fontSize;
        const safeWidth = LANDSCAPE.width - LANDSCAPE.insets.left - LANDSCAPE.insets.right;

        expect(digitsWidth).toBeLessThanOrEqual(safeWidth);
        expect(digitsWidth).toBeGreaterThan(0.8 * safeWidth);
    });

    test('counts a round on the face in landscape', async () => {
        await rotateToLandscape();
        await deliverTickAfter(MINUTE_MS);
        await pressButton('09:00');

        expect(screen.getByText('Last round 1:00')).toBeOnTheScreen();
    });
});
