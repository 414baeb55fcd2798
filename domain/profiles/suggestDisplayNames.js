import { MAX_DISPLAY_NAME_LENGTH } from '../limits.js';

const SUFFIX_LENGTHS = [1, 2, 2, 3, 4, 6];

/** Returns variants of the normalized `displayName` with a random numeric suffix, shortest first. */
export default function suggestDisplayNames(displayName, random) {
    return SUFFIX_LENGTHS.map((suffixLength) => {
        const minSuffix = 10 ** (suffixLength - 1);
        const suffix = minSuffix + Math.floor(random() * 9 * minSuffix);
        const prefix = [...displayName].slice(0, MAX_DISPLAY_NAME_LENGTH - suffixLength).join('');
        return `${prefix}${suffix}`;
    });
}
