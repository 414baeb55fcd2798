import formatInteger from '../text/formatInteger.js';

const SUFFIX_BY_UNIT = { reps: '', cal: ' cal', m: ' m', sec: ' s' };
const MAX_LISTED_QUANTITIES = 5;

function isArithmeticSequence(values) {
    const step = values[1] - values[0];
    return values.every((value, index) => value === values[0] + index * step);
}

function formatScheme(quantities) {
    if (new Set(quantities).size === 1) return formatInteger(quantities[0]);
    if (quantities.length > MAX_LISTED_QUANTITIES && isArithmeticSequence(quantities)) {
        return `${quantities[0]}-${quantities[1]}…${quantities[quantities.length - 1]}`;
    }
    return quantities.join('-');
}

/** Formats a line's amount: "15", "200 m", "21-15-9" or "10-9…1". Skipped rounds are omitted. */
export default function formatQuantity({ quantity, quantities, unit }) {
    const performedQuantities = quantities?.filter((value) => value > 0) ?? [quantity];
    return formatScheme(performedQuantities) + SUFFIX_BY_UNIT[unit];
}
