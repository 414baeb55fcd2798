import { ROUND_STYLES } from '../quantityStyles.js';
import { pickWeightedItem } from '../sampling.js';
import sizeLines from '../sizeLines.js';

/** Returns the lines of one round, of which `roundCount` take about `workSec`. */
export default function sizeRound(exercises, roundCount, workSec, random) {
    const setCounts = exercises.map(() => roundCount);
    return sizeLines(exercises, setCounts, workSec, pickWeightedItem(ROUND_STYLES, random));
}
