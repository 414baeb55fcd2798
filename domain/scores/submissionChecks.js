import { isDuelActive } from '../duels/duelStatus.js';
import shouldCloseEarly from '../duels/shouldCloseEarly.js';
import getSortKey from './getSortKey.js';

/** Returns whether a first score from the athlete in `ownRow` would close the duel on `board`. */
export function wouldCloseDuel(board, ownRow, now) {
    if (ownRow.score || !isDuelActive(board.duel, now)) return false;
    const { participantCount, scoreCount, duel } = board;
    return shouldCloseEarly({
        participantCount,
        scoreCount: scoreCount + 1,
        expectedAthletes: duel.expectedAthletes,
    });
}

export function isWorseResult(workout, result, previousResult) {
    return getSortKey(workout, result) > getSortKey(workout, previousResult);
}
