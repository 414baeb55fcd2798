import getRepsPerRound from '../workouts/repsPerRound.js';
import getSortKey from './getSortKey.js';

// Code-unit order matches Firestore's document id order; localeCompare varies by device.
function compareProfileIds(first, second) {
    return Number(first.profileId > second.profileId) - Number(first.profileId < second.profileId);
}

/** Returns `scores` best first. Ties go to the earlier `submittedAt`, then the lower `profileId`. */
export default function rankScores(workout, scores) {
    const repsPerRound = getRepsPerRound(workout);
    return scores
        .map((score) => ({ score, sortKey: getSortKey(workout, score, repsPerRound) }))
        .sort(
            (first, second) =>
                first.sortKey - second.sortKey ||
                first.score.submittedAt - second.score.submittedAt ||
                compareProfileIds(first.score, second.score),
        )
        .map(({ score }) => score);
}
