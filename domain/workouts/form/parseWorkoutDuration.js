import normalizeNumericText from '../../input/normalizeNumericText.js';
import parseDurationResult from '../../input/parseDurationResult.js';

const DECIMAL_MINUTES = /^\d+[.,]\d$/;

/** Like parseDurationResult, for a field that is labelled in minutes: "7.5" is 7:30. */
export default function parseWorkoutDuration(text) {
    const normalized = normalizeNumericText(text);
    return parseDurationResult(DECIMAL_MINUTES.test(normalized) ? `${normalized} min` : normalized);
}
