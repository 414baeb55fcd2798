import { CHIPPER_STYLE } from '../quantityStyles.js';
import sizeLines from '../sizeLines.js';

/**
 * Builds a race in which each round is the first exercise and then one of the others; returns
 * null unless the first is a run or a machine.
 */
export default function buildStations(exercises, workSec) {
    const { unit, family } = exercises[0].movement;
    if (unit !== 'm' && family !== 'machine') return null;

    const rounds = exercises.length - 1;
    const setCounts = exercises.map((_, index) => (index === 0 ? rounds : 1));
    const [cardio, ...stations] = sizeLines(exercises, setCounts, workSec, CHIPPER_STYLE);
    const stationLines = stations.map((line, stationIndex) => ({
        ...line,
        quantities: stations.map((_, roundIndex) =>
            roundIndex === stationIndex ? line.quantity : 0,
        ),
    }));
    return { rounds, lines: [cardio, ...stationLines] };
}
