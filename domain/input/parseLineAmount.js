import normalizeNumericText from './normalizeNumericText.js';
import parseDuration from './parseDuration.js';
import parseQuantity, { detectQuantityUnit } from './parseQuantity.js';

const DURATION_MARKER = /:|min/;
const KILOMETRE_SUFFIX = /km?$/;
const MIN_BARE_METRES = 50;
const DASH = / ?[-\u2010-\u2015\u2212] ?/;
const LIST_SEPARATOR = / ?[,/] ?| (?=\d)/;

function splitScheme(text) {
    if (DASH.test(text)) return text.split(DASH);
    // Two items would be ambiguous: "1,5" is a decimal and "20/15" is two athletes' amounts.
    const items = text.split(LIST_SEPARATOR);
    return items.length >= 3 ? items : [text];
}

// In "3-2-1 km" the unit covers every item, whereas "400-800-1k" starts in metres.
function distributeKilometres(items) {
    if (!items.some((item) => KILOMETRE_SUFFIX.test(item))) return items;
    return items.map((item) =>
        Number(item.replace(',', '.')) < MIN_BARE_METRES ? `${item} km` : item,
    );
}

/**
 * Parses "15", "400 m", "1:30" or "21-15-9" into `{ quantity, quantities, unit }`; returns null when
 * it is unreadable or mixes units. A unit in `text` overrides `defaultUnit`.
 */
export default function parseLineAmount(text, defaultUnit) {
    const normalized = normalizeNumericText(text);
    if (DURATION_MARKER.test(normalized)) {
        const quantity = parseDuration(normalized);
        return quantity === null ? null : { quantity, quantities: null, unit: 'sec' };
    }

    const items = distributeKilometres(splitScheme(normalized));
    const quantities = items.map((item) => parseQuantity(item));
    const typedUnits = [...new Set(items.map(detectQuantityUnit).filter(Boolean))];
    if (quantities.includes(null) || typedUnits.length > 1) return null;
    return {
        quantity: quantities.find((quantity) => quantity > 0) ?? 0,
        quantities: quantities.length > 1 ? quantities : null,
        unit: typedUnits[0] ?? defaultUnit,
    };
}
