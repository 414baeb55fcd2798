import findMovement from '../../coach/catalogue/findMovement.js';
import parseLineAmount from '../../input/parseLineAmount.js';

// On a machine, "Row 20" means calories and "Row 500" metres.
const MAX_IMPLIED_CALORIES = 100;

/** Returns the unit chosen for a form line, or else the usual unit of its movement. */
export default function getLineUnit({ name, amount, unit }) {
    if (unit) return unit;
    const usualUnit = findMovement({ name })?.unit ?? 'reps';
    const isDistance =
        usualUnit === 'cal' && parseLineAmount(amount)?.quantity > MAX_IMPLIED_CALORIES;
    return isDistance ? 'm' : usualUnit;
}
