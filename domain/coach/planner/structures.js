import { AMRAP, FOR_TIME } from '../../workouts/constants.js';
import getVolumeLimits from './getVolumeLimits.js';
import { pickItem, pickNumber } from './sampling.js';
import sizeLines from './sizeLines.js';

const LINE_WORK_SEC = [22, 55];
const REP_SCHEMES = [
    [21, 15, 9],
    [21, 15, 9],
    [15, 12, 9],
    [12, 9, 6],
    [9, 7, 5],
    [30, 20, 10],
    [15, 12, 9, 6, 3],
    [25, 20, 15, 10, 5],
    [40, 30, 20, 10],
    [50, 40, 30, 20, 10],
];

function buildAmrap(exercises, workSec, random) {
    return {
        rounds: null,
        lines: sizeLines(exercises, exercises.length * pickNumber(LINE_WORK_SEC, random)),
    };
}

function buildRounds(exercises, workSec, random) {
    const rounds = pickItem([3, 3, 4, 4, 5, 5, 5, 6, 7, 8, 10], random);
    return { rounds, lines: sizeLines(exercises, workSec / rounds) };
}

function buildLadder(exercises, workSec, random) {
    const quantities = pickItem(REP_SCHEMES, random);
    const lines = sizeLines(exercises, workSec / quantities.length).map((line) => {
        const { min, max } = getVolumeLimits(line);
        const fits =
            ['reps', 'cal'].includes(line.unit) &&
            !line.movement.isAlternating &&
            quantities[0] <= max * 1.5 &&
            quantities[1] >= min;
        return fits ? { ...line, quantity: quantities[0], quantities } : line;
    });
    return lines.filter((line) => line.quantities).length >= 2
        ? { rounds: quantities.length, lines }
        : null;
}

function buildChipper(exercises, workSec) {
    return { rounds: 1, lines: sizeLines(exercises, workSec, 2.5) };
}

const structures = [
    { name: 'amrap', format: AMRAP, weight: 1, extraLineCount: 0, build: buildAmrap },
    { name: 'rounds', format: FOR_TIME, weight: 5, extraLineCount: 0, build: buildRounds },
    { name: 'ladder', format: FOR_TIME, weight: 5, extraLineCount: 0, build: buildLadder },
    { name: 'chipper', format: FOR_TIME, weight: 1, extraLineCount: 2, build: buildChipper },
];

export default structures;
