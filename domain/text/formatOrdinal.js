const SUFFIX_BY_LAST_DIGIT = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Formats `rank` as "1st" or "12th". Hermes has no Intl.PluralRules. */
export default function formatOrdinal(rank) {
    const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
    return `${rank}${isTeen ? 'th' : (SUFFIX_BY_LAST_DIGIT[rank % 10] ?? 'th')}`;
}
