// Control characters, bidirectional overrides and unpaired surrogates corrupt surrounding text.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069]/gu;

/** Returns `text` as one trimmed line of NFC text with single spaces. */
export default function normalizeText(text) {
    return text.normalize('NFC').replace(UNPRINTABLE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
}
