import { createTestAthlete } from '../support/emulatorData.js';
import parseShareCode from '../../domain/input/parseShareCode.js';
import { getUtcDay } from '../../domain/quota/dailyUsage.js';
import { HOUR_MS } from '../../domain/time/units.js';
import readDuel from '../../functions/duels/readDuel.js';
import {
    fillFields,
    findButton,
    findField,
    findText,
    pressButton,
    pressDialogButton,
    signIn,
} from './support/actions.js';
import { expect, test } from './support/test.js';

const BURPEE_FIELDS = {
    Title: 'Garage Grinder',
    'Movement 1 name': 'Burpees',
    'Movement 1 amount': '10',
};

const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

async function openEditor(page, profileFields) {
    await signIn(page, await createTestAthlete('Mika', profileFields));
    await pressButton(page, 'Build manually');
}

async function createAndReadDuel(page) {
    await pressButton(page, 'Create duel');
    await expect(findButton(page, 'Share link')).toBeVisible();
    return readDuel(parseShareCode(page.url()));
}

test('T1, T2: a decimal comma and a grouped distance are stored as meant', async ({ page }) => {
    await openEditor(page);
    await fillFields(page, {
        Title: 'Carry',
        'Movement 1 name': 'Yoke carry',
        'Movement 1 amount': '1,000',
    });
    await pressButton(page, 'Movement 1 unit: reps');
    await pressDialogButton(page, 'Metres');
    await findField(page, 'Movement 1 load').pressSequentially('22,5');

    const { workout } = await createAndReadDuel(page);
    expect(workout.lines).toMatchObject([{ quantity: 1000, unit: 'm', loadKg: 22.5 }]);
});

test('T1: every invalid field shows its own error at once', async ({ page }) => {
    await openEditor(page);
    await fillFields(page, { 'Length (min)': '181', 'Movement 1 load': '2,2,5' });
    await pressButton(page, 'Create duel');
    await expect(page.getByRole('alert')).toHaveText([
        /title/,
        /1 to 180 minutes/,
        /Name the movement/,
        /whole number/,
        /load as one number/,
    ]);
});

test('T3: pounds survive a restart and five unit switches', async ({ page }) => {
    await openEditor(page);
    await chooseOption(page, 'lb');
    await fillFields(page, {
        ...BURPEE_FIELDS,
        'Movement 1 load': '135',
        'Movement 1 lighter load': '96',
    });
    await page.reload();
    for (const unit of ['kg', 'lb', 'kg', 'lb', 'kg']) await chooseOption(page, unit);
    await expect(findField(page, 'Movement 1 load')).toHaveValue('61');
    await chooseOption(page, 'lb');

    await createAndReadDuel(page);
    await expect(findText(page, '135/96 lb')).toBeVisible();
});

test('a suggestion and a rep scheme fill in the loads and the rounds', async ({ page }) => {
    await openEditor(page);
    await chooseOption(page, 'For Time');
    await fillFields(page, { Title: 'Half Fran', 'Movement 1 name': 'thru' });
    await pressButton(page, 'Thrusters');
    await page.keyboard.type('21-15-9');

    const { workout } = await createAndReadDuel(page);
    expect(workout).toMatchObject({
        rounds: 3,
        lines: [{ name: 'Thrusters', quantities: [21, 15, 9], loadKg: 43, altLoadKg: 29 }],
    });
});

test('reordered movements survive a restart', async ({ page }) => {
    await openEditor(page);
    await fillFields(page, BURPEE_FIELDS);
    await pressButton(page, 'Add movement');
    await fillFields(page, { 'Movement 2 name': 'Plank', 'Movement 2 amount': '45s' });
    await pressButton(page, 'Move movement 2 up');
    await expect(findField(page, 'Movement 1 name')).toHaveValue('Plank');
    await page.reload();

    const { workout } = await createAndReadDuel(page);
    expect(workout.lines).toMatchObject([{ name: 'Plank', unit: 'sec' }, { name: 'Burpees' }]);
});

test('the deadline and expected athletes are stored', async ({ page }) => {
    await openEditor(page);
    await fillFields(page, BURPEE_FIELDS);
    await pressButton(page, 'Decrease deadline');
    await pressButton(page, 'Increase expected athletes');

    const { deadline, createdAt, expectedAthletes } = await createAndReadDuel(page);
    expect([(deadline - createdAt) / HOUR_MS, expectedAthletes]).toEqual([144, 3]);
});

test('a classic replaces typed text only after a question', async ({ page }) => {
    await openEditor(page);
    await fillFields(page, BURPEE_FIELDS);
    await pressButton(page, 'Start from a classic');
    await pressButton(page, /^Fran/);
    await pressDialogButton(page, 'Replace it');
    await expect(findField(page, 'Movement 1 amount')).toHaveValue('21-15-9');
});

test('the editor warns when a cap is out of reach', async ({ page }) => {
    await openEditor(page);
    await pressButton(page, 'Start from a classic');
    await pressButton(page, /^Murph/);
    await fillFields(page, { 'Time cap (min)': '15' });
    await expect(findText(page, 'This cap is out of reach')).toBeVisible();
});

test('the 51st duel of a day is refused with its limit, and the draft stays', async ({ page }) => {
    await openEditor(page, { duelUsage: { day: getUtcDay(Date.now()), count: 50 } });
    await fillFields(page, BURPEE_FIELDS);
    await pressButton(page, 'Create duel');
    await expect(page.getByRole('alert')).toContainText('limit of 50 new duels');
    await expect(findField(page, 'Title')).toHaveValue('Garage Grinder');
});

test.describe('Generate WOD', () => {
    test('the equipment is remembered', async ({ page }) => {
        await signIn(page, await createTestAthlete('Mika'));
        await pressButton(page, 'Generate WOD');
        await pressButton(page, 'Change');
        await page.getByRole('checkbox', { name: 'Rower' }).click();
        await page.reload();
        await expect(findButton(page, 'Rower')).toBeVisible();
    });

    test('the last generation of the day leaves a message about the reset', async ({ page }) => {
        await signIn(
            page,
            await createTestAthlete('Mika', {
                generationUsage: { day: getUtcDay(Date.now()), count: 19 },
            }),
        );
        await pressButton(page, 'Generate WOD');
        await expect(findText(page, '1 generation left today')).toBeVisible();
        await pressButton(page, 'Generate workout');
        await expect(findText(page, /limit of 20 generations\. It resets in/)).toBeVisible();
        await expect(findButton(page, 'Regenerate')).toBeDisabled();
    });

    test('Edit opens the generated workout in the editor', async ({ page }) => {
        await signIn(page, await createTestAthlete('Mika'));
        await pressButton(page, 'Generate WOD');
        await pressButton(page, 'Generate workout');
        const title = await page
            .getByTestId('generated-workout')
            .getByRole('heading')
            .textContent();
        await pressButton(page, 'Edit');
        await expect(findField(page, 'Title')).toHaveValue(title);
    });
});
