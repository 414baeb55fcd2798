import countLineReps from './countLineReps.js';
import getRoundLines from './getRoundLines.js';

export default function countRoundReps(workout, roundIndex) {
    return getRoundLines(workout, roundIndex).reduce((sum, line) => sum + countLineReps(line), 0);
}
