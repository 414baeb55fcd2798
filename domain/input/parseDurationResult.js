import normalizeNumericText from './normalizeNumericText.js';

const HOUR_UNIT = '(?:hours?|hrs?|h)';
const MINUTE_UNIT = "(?:minutes?|mins?\\.?|m|')";
const SECOND_UNIT = `(?:seconds?|secs?\\.?|s|"|'')`;
const SEPARATOR = '(?: ?[:;.,] ?| )';
// One decimal only: "12.30 min" could be 12:30 or 12.3 minutes.
const AMOUNT = '(\\d+(?:[.,]\\d)?)';

const WHOLE_MINUTES = /^(\d+)$/;
const CLOCK_FORM = new RegExp(`^(?:(\\d+)${SEPARATOR})?(\\d+)${SEPARATOR}(\\d+)$`);
const UNIT_AFTER_CLOCK_FORM = new RegExp(`(:\\d+) ?${MINUTE_UNIT}$`);
const UNIT_FORM = new RegExp(
    `^(?:${AMOUNT} ?${HOUR_UNIT} ?)?(?:${AMOUNT} ?${MINUTE_UNIT} ?)?(?:(\\d+) ?(${SECOND_UNIT})?)?$`,
);
const MAX_TEXT_LENGTH = 40;

const UNREADABLE = { error: 'Enter the time as minutes and seconds, like 12:34.' };
const AMBIGUOUS_SECONDS = { error: 'Use two digits for the seconds, like 12:05 or 12:50.' };
const SECONDS_OUT_OF_RANGE = { error: 'Seconds go up to 59.' };
const MINUTES_OUT_OF_RANGE = { error: 'After hours, minutes go up to 59.' };

const parseAmount = (text = '0') => Number(text.replace(',', '.'));

function sumComponents(hours, minutes, seconds) {
    if (minutes !== undefined && parseAmount(seconds) > 59) return SECONDS_OUT_OF_RANGE;
    if (hours !== undefined && parseAmount(minutes) > 59) return MINUTES_OUT_OF_RANGE;
    const totalSec = Math.round(
        parseAmount(hours) * 3600 + parseAmount(minutes) * 60 + parseAmount(seconds),
    );
    return Number.isSafeInteger(totalSec) ? { seconds: totalSec } : UNREADABLE;
}

function parseClockForm([, hours, minutes, seconds]) {
    return seconds.length === 2 ? sumComponents(hours, minutes, seconds) : AMBIGUOUS_SECONDS;
}

function parseUnitForm([, hours, minutes, lastAmount, secondUnit]) {
    // A number without a unit takes the next smaller one: "1h30" is 90 minutes.
    const lastAmountIsMinutes = minutes === undefined && secondUnit === undefined;
    return lastAmountIsMinutes
        ? sumComponents(hours, lastAmount)
        : sumComponents(hours, minutes, lastAmount);
}

/** Parses a typed duration into `{ seconds }`, or `{ error }` with a user-facing cause. */
export default function parseDurationResult(text) {
    const normalized = normalizeNumericText(text)
        .replace(/^:/, '0:')
        .replace(UNIT_AFTER_CLOCK_FORM, '$1');
    if (normalized === '' || normalized.length > MAX_TEXT_LENGTH) return UNREADABLE;
    if (WHOLE_MINUTES.test(normalized)) return sumComponents(undefined, normalized);

    const clockMatch = normalized.match(CLOCK_FORM);
    if (clockMatch) return parseClockForm(clockMatch);

    const unitMatch = normalized.match(UNIT_FORM);
    return unitMatch ? parseUnitForm(unitMatch) : UNREADABLE;
}
