const RESULT_FIELDS = ['finished', 'timeSec', 'reps', 'rounds', 'extraReps'];
const EMPTY_RESULT = { finished: false, timeSec: null, reps: null, rounds: null, extraReps: null };

export function createAmrapResult(rounds, extraReps) {
    return { ...EMPTY_RESULT, finished: true, rounds, extraReps };
}

export function createFinishedResult(timeSec) {
    return { ...EMPTY_RESULT, finished: true, timeSec };
}

export function createCappedResult(reps) {
    return { ...EMPTY_RESULT, reps };
}

/** Returns only the fields of `score` that determine its rank. */
export function pickResult(score) {
    return Object.fromEntries(RESULT_FIELDS.map((field) => [field, score[field]]));
}

export function isSameResult(first, second) {
    return RESULT_FIELDS.every((field) => first[field] === second[field]);
}
