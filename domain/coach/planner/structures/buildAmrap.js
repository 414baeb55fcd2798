import { convertWorkToClockSec } from '../../pace/endurance.js';
import { pickNumber } from '../sampling.js';
import rotateLines from './rotateLines.js';
import sizeRound from './sizeRound.js';

const LINE_WORK_SEC = [20, 50];
const MAX_ROUND_SEC = 270;
const MIN_ROUND_COUNT = 3.5;
const MAX_ROUND_COUNT = 10;

export default function buildAmrap(exercises, workSec, random) {
    const preferredCount = workSec / (exercises.length * pickNumber(LINE_WORK_SEC, random));
    const minCount = Math.max(
        Math.ceil(convertWorkToClockSec(workSec) / MAX_ROUND_SEC),
        MIN_ROUND_COUNT,
    );
    const roundCount = Math.min(Math.max(preferredCount, minCount), MAX_ROUND_COUNT);
    return {
        rounds: null,
        lines: rotateLines(sizeRound(exercises, roundCount, workSec, random), random),
    };
}
