/** Converts cumulative `splitsSec` to the duration of each round. The rules do not check their order. */
export default function getRoundDurations(splitsSec) {
    return splitsSec.map((splitSec, index) => Math.max(splitSec - (splitsSec[index - 1] ?? 0), 0));
}
