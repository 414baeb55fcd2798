import { CHIPPER_STYLE } from '../quantityStyles.js';
import sizeLines from '../sizeLines.js';

/** Builds a chipper that goes down the list and back up: A, B, C, B, A. */
export default function buildMirroredChipper(exercises, workSec) {
    const setCounts = exercises.map((_, index) => (index === exercises.length - 1 ? 1 : 2));
    const lines = sizeLines(exercises, setCounts, workSec, CHIPPER_STYLE);
    return { rounds: 1, lines: [...lines, ...lines.slice(0, -1).reverse()] };
}
