import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, DeviceEventEmitter, Dimensions, Linking, Platform, Share } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PORTRAIT = { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } };
export const LANDSCAPE = {
    width: 844,
    height: 390,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
};

function setWindow({ insets, ...size }) {
    useSafeAreaInsets.mockReturnValue(insets);
    Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
}

/** Records `(source, audioMode)` for each sound that starts to play. */
export const recordPlayback = jest.fn();
export const getPlayedSounds = () => recordPlayback.mock.calls.map(([source]) => source);

const wakeLockTags = new Set();
export const isScreenKeptAwake = () => wakeLockTags.size > 0;

let audioMode = null;

const addListener = (name, listener) => DeviceEventEmitter.addListener(`fake:${name}`, listener);
const emitEvent = (name, payload) =>
    act(async () => DeviceEventEmitter.emit(`fake:${name}`, payload));

export async function resetDevice() {
    await AsyncStorage.clear();
    setWindow(PORTRAIT);
    AppState.addEventListener.mockImplementation(addListener);
    Linking.addEventListener.mockImplementation(addListener);
    clearInitialURL.mockImplementation(() => {
        getLinkingURL.mockReturnValue(null);
    });
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
    addNetworkStateListener.mockImplementation((listener) => addListener('network', listener));
    activateKeepAwakeAsync.mockImplementation(async (tag) => wakeLockTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => wakeLockTags.delete(tag));
    setAudioModeAsync.mockImplementation(async (mode) => {
        audioMode = mode;
    });
    createAudioPlayer.mockImplementation((source) => ({
        seekTo: async () => {},
        play: () => recordPlayback(source, audioMode),
    }));
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Moves the wall clock and runs no timer, as when the JavaScript thread is blocked or suspended. */
export const shiftWallClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);

export async function suspendApp(durationMs) {
    await emitEvent('change', 'background');
    wakeLockTags.clear();
    shiftWallClock(durationMs);
    await emitEvent('change', 'active');
}

export const openLink = (url) => emitEvent('url', { url });

/** `type` is 'WIFI', 'CELLULAR' or 'NONE'. */
export function setNetworkType(type) {
    const state = { type, isConnected: type !== 'NONE' };
    getNetworkStateAsync.mockResolvedValue(state);
    return emitEvent('network', state);
}

export const rotateToLandscape = () => act(async () => setWindow(LANDSCAPE));

/** Reports the window's size to each view of the top screen that measures itself. */
export async function runLayoutPass() {
    const nativeEvent = { layout: { x: 0, y: 0, ...Dimensions.get('window') } };
    const views = getNativeScreens()
        .at(-1)
        .findAll(({ type, props }) => type === 'View' && props.onLayout);
    for (const view of views) await fireEventAsync(view, 'layout', { nativeEvent });
}

/** Returns the native views of the stack's screens, bottom first. */
export function getNativeScreens() {
    return screen.UNSAFE_root.findAll(
        ({ type, props }) => type === 'RNSScreen' && props.screenId !== undefined,
    );
}

/** Emits what react-native-screens emits for an edge swipe, given the top screen's props. */
async function swipeBack() {
    const topScreen = getNativeScreens().at(-1);
    const { gestureEnabled, preventNativeDismiss } = topScreen.props;
    if (gestureEnabled === false) return;
    const eventName = preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    await fireEventAsync(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

export const triggerSystemBack = Platform.select({ ios: swipeBack, android: pressHardwareBack });
