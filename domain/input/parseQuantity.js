import normalizeNumericText from './normalizeNumericText.js';

const SUFFIX_PATTERN_BY_UNIT = {
    reps: /(\d) ?(?:x|×|reps?)\.?$/,
    cal: /(\d) ?(?:k?cals?|calories?)\.?$/,
    m: /(\d) ?(?:m|met(?:er|re)s?)\.?$/,
    sec: /(\d) ?(?:s|secs?|seconds?)\.?$/,
};
const PLAIN_INTEGER = /^(\d{1,9})(?:[.,]0{0,2})?$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})?$/;
const KILOMETRES = /^(\d{1,3}(?:[.,]\d{1,2})?) ?km?$/;

/** Parses a typed non-negative integer such as "1,000" or "400 m"; returns null otherwise. */
export default function parseQuantity(text) {
    const normalized = normalizeNumericText(text);

    const kilometresMatch = normalized.match(KILOMETRES);
    if (kilometresMatch) return Math.round(Number(kilometresMatch[1].replace(',', '.')) * 1000);

    const unit = detectQuantityUnit(normalized);
    const amountText = unit ? normalized.replace(SUFFIX_PATTERN_BY_UNIT[unit], '$1') : normalized;
    if (GROUPED_INTEGER.test(amountText)) return Number(amountText.replace(/\D/g, ''));

    const integerMatch = amountText.match(PLAIN_INTEGER);
    return integerMatch ? Number(integerMatch[1]) : null;
}

/** Returns the unit typed after the last number in `text`, or null when there is none. */
export function detectQuantityUnit(text) {
    const normalized = normalizeNumericText(text);
    if (KILOMETRES.test(normalized)) return 'm';
    return (
        Object.keys(SUFFIX_PATTERN_BY_UNIT).find((unit) =>
            SUFFIX_PATTERN_BY_UNIT[unit].test(normalized),
        ) ?? null
    );
}
