// Covered screens stay in the document, so text and test id lookups keep only visible elements.
export const findText = (page, text) => page.getByText(text).filter({ visible: true });
export const findByTestId = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const findButton = (page, name) => page.getByRole('button', { name, exact: true });
export const findField = (page, name) => page.getByRole('textbox', { name, exact: true });

export const pressButton = (page, name) => findButton(page, name).click();
export const pressDialogButton = (page, name) => pressButton(page.getByRole('dialog'), name);
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function fillFields(page, valueByLabel) {
    for (const [label, value] of Object.entries(valueByLabel)) {
        await findField(page, label).fill(value);
    }
}

export async function submitSignIn(page, { email, password }) {
    await fillFields(page, { Email: email, Password: password });
    await pressButton(page, 'Sign in');
}

export async function submitSignUp(page, { name, email, password }) {
    await fillFields(page, { 'Display name': name, Email: email, Password: password });
    await pressButton(page, /^Create account/);
}

export async function signIn(page, athlete) {
    await page.goto('/sign-in');
    await submitSignIn(page, athlete);
    await findButton(page, 'Generate WOD').waitFor();
}

export async function signOut(page) {
    await openTab(page, 'Profile');
    await pressButton(page, 'Sign out');
}

export async function openDuelFromHome(page, duel) {
    await page.getByRole('button', { name: duel.workout.title }).click();
    await findButton(page, 'Share link').waitFor();
}

export async function openDuelAs(page, athlete, duel) {
    await signIn(page, athlete);
    await openDuelFromHome(page, duel);
}

export async function logScore(page, valueByLabel) {
    await pressButton(page, 'Log a score without the clock');
    await fillFields(page, valueByLabel);
    await pressButton(page, 'Submit score');
}

/** Waits until the app has replaced the server-rendered page. */
export function waitForApp(page) {
    return page.locator('#prerendered-page').waitFor({ state: 'detached' });
}
