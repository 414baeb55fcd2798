import { KG_PER_LB } from '../workouts/constants.js';
import normalizeNumericText from './normalizeNumericText.js';

// Three decimals are rejected: "1,000" could be one kilogram or a thousand.
const LOAD_PATTERN =
    /^(\d{1,6}(?:[.,]\d{0,2})?|[.,]\d{1,2}) ?(?:(kgs?|kilos?|kilograms?)|(lbs?|pounds?|#))?\.?$/;

/**
 * Parses a typed load into kilograms, to the gram; returns null when it is unreadable.
 * A unit in `text` overrides `defaultUnit`.
 */
export default function parseLoad(text, defaultUnit = 'kg') {
    const match = normalizeNumericText(text).match(LOAD_PATTERN);
    if (!match) return null;

    const [, amountText, kilogramSuffix, poundSuffix] = match;
    const amount = Number(amountText.replace(',', '.'));
    const isPounds = Boolean(poundSuffix) || (!kilogramSuffix && defaultUnit === 'lb');
    return isPounds ? Math.round(amount * KG_PER_LB * 1000) / 1000 : amount;
}
