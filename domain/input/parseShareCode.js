import { isShareCode } from '../duels/shareCode.js';

const MAX_TEXT_LENGTH = 5000;
const SEPARATORS = /[\s\-\u2010-\u2015]/g;
const SURROUNDING_PUNCTUATION = /^[\s"'“‘(<#*_]+|[\s"'”’)>.,!?*_]+$/g;
const CODE_IN_LINK = /(?:^|\/)D\/([A-Z\d]{4}-?[A-Z\d]{4})(?![A-Z\d])/g;
const CODE_AFTER_LABEL = /\bCODE(?: IS)?[:\s]+([A-Z\d]{4}[\s-]?[A-Z\d]{4})(?![A-Z\d])/g;
// Without a label, only a token that mixes letters and digits is distinguishable from a word.
const UNLABELLED_CODE = /\b(?=[A-Z-]*\d)(?=[\d-]*[A-Z])([A-Z\d]{4}-?[A-Z\d]{4})\b/g;

function decodeCandidate(candidate) {
    const shareCode = candidate.replace(SEPARATORS, '').replace(/O/g, '0').replace(/[IL]/g, '1');
    return isShareCode(shareCode) ? shareCode : null;
}

function findCodes(text, pattern) {
    return Array.from(text.matchAll(pattern), (match) => decodeCandidate(match[1])).filter(Boolean);
}

function findUnlabelledCode(text) {
    const textWithoutLinks = text.split(/\s+/).filter((token) => !token.includes('/'));
    const codes = findCodes(textWithoutLinks.join(' '), UNLABELLED_CODE);
    return codes.length === 1 ? codes[0] : null;
}

/** Extracts a share code from a code, a link or a pasted message; returns null when it has none. */
export default function parseShareCode(text) {
    if (typeof text !== 'string' || text.length > MAX_TEXT_LENGTH) return null;
    const normalized = text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .toUpperCase();

    // The last match wins, because a share message starts with the user-written title.
    return (
        findCodes(normalized, CODE_IN_LINK).pop() ??
        findCodes(normalized, CODE_AFTER_LABEL).pop() ??
        decodeCandidate(normalized.replace(SURROUNDING_PUNCTUATION, '')) ??
        findUnlabelledCode(normalized)
    );
}
