import parseDurationResult from './parseDurationResult.js';

/** Parses a typed duration into seconds; returns null when it is unreadable or ambiguous. */
export default function parseDuration(text) {
    return parseDurationResult(text).seconds ?? null;
}
