// Builders for workouts that have only the fields that predictResult requires.

/** `amount` is one quantity, or an array with a quantity for each round. */
export function buildLine(amount, name, loadKg, unit = 'reps') {
    return Array.isArray(amount)
        ? { name, quantity: amount[0], quantities: amount, unit, loadKg }
        : { name, quantity: amount, unit, loadKg };
}

export function buildAmrap(durationMin, lines) {
    return { format: 'AMRAP', durationSec: durationMin * 60, lines };
}

export function buildForTime(capMin, rounds, lines) {
    return { format: 'FOR_TIME', durationSec: capMin * 60, rounds, lines };
}
