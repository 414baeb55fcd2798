// Crockford base32: no I, L, O or U.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHARE_CODE_LENGTH = 8;
const SHARE_CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${SHARE_CODE_LENGTH}}$`);

export function isShareCode(text) {
    return SHARE_CODE_PATTERN.test(text);
}

/** Encodes SHARE_CODE_LENGTH `randomBytes`. 256 is a multiple of 32, so there is no modulo bias. */
export function createShareCode(randomBytes) {
    return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function formatShareCode(shareCode) {
    return `${shareCode.slice(0, 4)} ${shareCode.slice(4)}`;
}

export function buildDuelLink(linkOrigin, shareCode) {
    return `${linkOrigin}/d/${shareCode}`;
}
