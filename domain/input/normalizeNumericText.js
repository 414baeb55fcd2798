// Arabic-Indic (U+0660) and Persian (U+06F0) digits both start at a multiple of 16.
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Maps the digits, quotes and spaces of any keyboard layout to trimmed, lower-case ASCII. */
export default function normalizeNumericText(text) {
    return String(text ?? '')
        .replace(/[“”″]/g, '"')
        .replace(/[‘’′´`]/g, "'")
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
        .replace(/\u066B/g, '.')
        .replace(/\s+/g, ' ')
        .trim()
        .toLowerCase();
}
