import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../limits.js';
import hashText from '../text/hashText.js';

// U+2800 is the blank Braille cell, which Unicode does not classify as ignorable.
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Default_Ignorable_Code_Point}\u2800]/u;
// Phone keyboards append U+FE0F to many emoji.
const EMOJI_PRESENTATION_SELECTOR = /(\p{Extended_Pictographic})\uFE0F/gu;

export function normalizeDisplayName(text) {
    return text
        .normalize('NFKC')
        .replace(EMOJI_PRESENTATION_SELECTOR, '$1')
        .trim()
        .replace(/[\p{Zs}\p{Zl}\p{Zp}]+/gu, ' ');
}

/** Returns a user-facing error message for `text`, or null when it is a valid display name. */
export function validateDisplayName(text) {
    const displayName = normalizeDisplayName(text);
    if (INVISIBLE_CHARACTER.test(displayName)) return 'A name can’t contain hidden characters.';

    const characterCount = [...displayName].length;
    if (characterCount < MIN_DISPLAY_NAME_LENGTH || characterCount > MAX_DISPLAY_NAME_LENGTH) {
        return `Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters.`;
    }
    return null;
}

/** Returns the id of the name claim. Hashing keeps "/" and reserved ids out of document paths. */
export function getNameKey(text) {
    // The round trip through upper case folds "ß" to "ss" and unifies the Greek sigmas.
    const foldedName = normalizeDisplayName(text).toLowerCase().toUpperCase().toLowerCase();
    return hashText(foldedName.normalize('NFKC'));
}
