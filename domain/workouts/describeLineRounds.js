/** Returns "Round 3" or "Rounds 1, 3" for a line that skips rounds, and null for any other. */
export default function describeLineRounds({ quantities }) {
    if (!quantities?.includes(0)) return null;
    const roundNumbers = quantities.flatMap((quantity, index) => (quantity > 0 ? [index + 1] : []));
    const [first] = roundNumbers;
    const last = roundNumbers[roundNumbers.length - 1];
    if (first === last) return `Round ${first}`;

    const isContiguous = last - first + 1 === roundNumbers.length;
    return `Rounds ${isContiguous ? `${first}–${last}` : roundNumbers.join(', ')}`;
}
