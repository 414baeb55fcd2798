import { CHIPPER_STYLE } from '../quantityStyles.js';
import sizeLines from '../sizeLines.js';

export default function buildChipper(exercises, workSec) {
    const setCounts = exercises.map(() => 1);
    return { rounds: 1, lines: sizeLines(exercises, setCounts, workSec, CHIPPER_STYLE) };
}
