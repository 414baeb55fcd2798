import formatInteger from './formatInteger.js';

/** Formats `count` with its noun: "1 rep", "2 reps". */
export default function formatCount(count, singular, plural = `${singular}s`) {
    return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
