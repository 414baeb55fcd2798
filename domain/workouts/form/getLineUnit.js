import findMovement from '../../coach/catalogue/findMovement.js';
import parseLineAmount from '../../input/parseLineAmount.js';

// On a machine, "Row 20" means calories and "Row 500" metres.
const MAX_IMPLIED_CALORIES = 100;
const CALORIE_WORD = /\bcal(orie)?s?\b/i;

/** Returns the unit chosen for a form line, or else the one that its name and amount imply. */
export default function getLineUnit({ name, amount, unit }) {
    if (unit) return unit;
    // A name such as "100 m sprint" holds its own measure, so the amount counts repeats.
    if (/\b\d/.test(name)) return 'reps';
    if (CALORIE_WORD.test(name)) return 'cal';

    const usualUnit = findMovement({ name })?.unit ?? 'reps';
    const { quantity = 0, quantities } = parseLineAmount(amount) ?? {};
    const largestQuantity = Math.max(...(quantities ?? [quantity]));
    return usualUnit === 'cal' && largestQuantity > MAX_IMPLIED_CALORIES ? 'm' : usualUnit;
}
