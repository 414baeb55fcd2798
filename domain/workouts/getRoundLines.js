/** Returns the lines performed in zero-based `roundIndex`, each with that round's `quantity`. */
export default function getRoundLines(workout, roundIndex) {
    return workout.lines
        .map((line) => ({
            ...line,
            quantity: line.quantities ? (line.quantities[roundIndex] ?? 0) : line.quantity,
            quantities: null,
        }))
        .filter((line) => line.quantity > 0);
}
