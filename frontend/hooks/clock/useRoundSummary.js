import { getSplitsSec } from '../../../domain/clock/attemptState';
import { isFinalRound } from '../../../domain/clock/attemptTransitions';
import getRoundDurations from '../../../domain/clock/getRoundDurations';
import { comparePace } from '../../../domain/clock/paceRival';
import formatDuration from '../../../domain/time/formatDuration';
import { AMRAP } from '../../../domain/workouts/constants';
import getRoundLines from '../../../domain/workouts/getRoundLines';
import { useCachedDuel } from '../../stores/duelCacheStore';

function describeCounter(attempt) {
    const roundCount = attempt.splitsMs.length;
    if (attempt.workout.format === AMRAP) {
        return {
            figure: String(roundCount),
            prompt: `${roundCount === 1 ? 'round' : 'rounds'} done · tap to count`,
        };
    }
    return {
        figure: `${roundCount + 1}/${attempt.workout.rounds}`,
        prompt: isFinalRound(attempt)
            ? 'last round · tap to finish'
            : 'tap when this round is done',
    };
}

/** Returns what both clock layouts say about the current round. */
export default function useRoundSummary(attempt) {
    const paceRival = useCachedDuel(attempt.shareCode)?.paceRival;
    const splitsSec = getSplitsSec(attempt);
    const lastRoundSec = getRoundDurations(splitsSec).at(-1);
    return {
        ...describeCounter(attempt),
        lines: getRoundLines(attempt.workout, splitsSec.length),
        pace: comparePace(splitsSec, paceRival),
        lastRoundLabel:
            lastRoundSec === undefined ? null : `Last round ${formatDuration(lastRoundSec)}`,
    };
}
