import { pickItem } from '../sampling.js';
import rotateLines from './rotateLines.js';
import sizeRound from './sizeRound.js';

const ROUND_COUNTS = [3, 3, 3, 4, 4, 4, 5, 5, 5, 5, 6, 7, 8, 10];
const MIN_LINE_WORK_SEC = 24;

export default function buildRounds(exercises, workSec, random) {
    const maxRounds = Math.max(workSec / exercises.length / MIN_LINE_WORK_SEC, ROUND_COUNTS[0]);
    const rounds = pickItem(
        ROUND_COUNTS.filter((count) => count <= maxRounds),
        random,
    );
    const lines = sizeRound(exercises, rounds, workSec, random);
    return { rounds, lines: rotateLines(lines, random) };
}
