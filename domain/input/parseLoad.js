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

    const amount = Number(match[1].replace(',', '.'));
    const isPounds = (detectLoadUnit(text) ?? defaultUnit) === 'lb';
    return isPounds ? Math.round(amount * KG_PER_LB * 1000) / 1000 : amount;
}

/** Returns the unit typed in a load, 'kg' or 'lb', or null when there is none. */
export function detectLoadUnit(text) {
    const [, , kilogramSuffix, poundSuffix] = normalizeNumericText(text).match(LOAD_PATTERN) ?? [];
    if (kilogramSuffix) return 'kg';
    return poundSuffix ? 'lb' : null;
}
