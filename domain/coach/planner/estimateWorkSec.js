import sumBy from './sumBy.js';
import sumLineVolume from './sumLineVolume.js';

/** Approximates the work time of `lines` over `roundCount` rounds, without a simulation. */
export default function estimateWorkSec(lines, roundCount) {
    return sumBy(lines, (line) => sumLineVolume(line, roundCount) * line.unitSec);
}
