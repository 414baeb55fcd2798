import normalizeNumericText from './normalizeNumericText.js';

const UNIT_SUFFIX = / ?(?:x|×|reps?|k?cals?|calories?|m|met(?:er|re)s?|s|secs?|seconds?)\.?$/;
const PLAIN_INTEGER = /^(\d{1,9})(?:[.,]0{0,2})?$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})?$/;
const KILOMETRES = /^(\d{1,3}(?:[.,]\d{1,2})?) ?km?$/;

/** Parses a typed non-negative integer such as "1,000" or "400 m"; returns null otherwise. */
export default function parseQuantity(text) {
    const normalized = normalizeNumericText(text);

    const kilometresMatch = normalized.match(KILOMETRES);
    if (kilometresMatch) return Math.round(Number(kilometresMatch[1].replace(',', '.')) * 1000);

    const amountText = normalized.replace(UNIT_SUFFIX, '');
    if (GROUPED_INTEGER.test(amountText)) return Number(amountText.replace(/\D/g, ''));

    const integerMatch = amountText.match(PLAIN_INTEGER);
    return integerMatch ? Number(integerMatch[1]) : null;
}
