import {
    act,
    cleanupAsync,
    fireEvent,
    fireEventAsync,
    renderAsync,
    screen,
} from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { format } from 'node:util';
import { Profiler } from 'react';
import App from '../../../App';
import { preloadScreens } from '../../../frontend/navigation/lazyScreens';
import { resetBackend, SHARE_CODE } from './fakeBackend';
import { advanceTime, resetDevice } from './fakeDevice';
import { resetStores } from './mockZustand';

export const LINK_ORIGIN = 'https://chalkoff.example';
export const DUEL_LINK = `${LINK_ORIGIN}/d/${SHARE_CODE}`;

const COLD_CACHE_TIMEOUT_MS = 300000;

const consoleMessages = [];

/** Returns and clears the errors and warnings logged so far. Any that remain fail the test. */
export const takeConsoleMessages = () => consoleMessages.splice(0);

function findUnwrappedText(node) {
    if (typeof node === 'string') return [node];
    return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(findUnwrappedText);
}

// A phone's renderer logs this error; the test renderer and the web accept such text.
function logUnwrappedText() {
    if (screen.isDetached) return;
    for (const text of [screen.toJSON()].flat().flatMap(findUnwrappedText)) {
        console.error(`Text "${text}" is outside a Text component.`);
    }
}

/** Starts the app from its icon, or from the link `url`. */
export async function launchApp({ url = null, notifier, children } = {}) {
    getLinkingURL.mockReturnValue(url);
    await renderAsync(
        <Profiler id="app" onRender={logUnwrappedText}>
            <App services={{ linkOrigin: LINK_ORIGIN, notifier }}>{children}</App>
        </Profiler>,
    );
    await advanceTime(0);
    // `screen` is detached during the commits of the first render.
    logUnwrappedText();
}

/** Unmounts the app and drops every store's memory, so only AsyncStorage carries state over. */
export async function terminateApp() {
    await cleanupAsync();
    resetStores();
}

export async function restartApp() {
    await terminateApp();
    await launchApp();
}

export const getButton = (name) => screen.getByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });

// fireEventAsync would await the handler, which can itself be waiting for a dialog.
export async function pressElement(element) {
    await act(async () => {
        fireEvent.press(element);
    });
}

export const pressControl = (role, name) => pressElement(screen.getByRole(role, { name }));
export const pressButton = (name) => pressControl('button', name);

export async function fillFields(textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) {
        await fireEventAsync.changeText(screen.getByLabelText(label), text);
    }
}

// Otherwise the first test to open a lazy screen would spend its own timeout on transpiling it.
beforeAll(() => preloadScreens(), COLD_CACHE_TIMEOUT_MS);

beforeEach(async () => {
    for (const level of ['error', 'warn']) {
        jest.spyOn(console, level).mockImplementation((...args) =>
            consoleMessages.push(format(...args)),
        );
    }
    resetBackend();
    await resetDevice();
});

afterEach(async () => {
    await terminateApp();
    expect(takeConsoleMessages()).toEqual([]);
});
