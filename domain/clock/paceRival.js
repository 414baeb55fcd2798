import formatDuration from '../time/formatDuration.js';

const RIVAL_CANDIDATE_COUNT = 5;

/** Returns the rows of the leading other athletes, whose splits are worth downloading. */
export function listRivalCandidates(rows, ownProfileId) {
    return rows
        .filter(({ profileId, score }) => score && profileId !== ownProfileId)
        .slice(0, RIVAL_CANDIDATE_COUNT);
}

/** Returns `{ name, splitsSec }` for the best-ranked other athlete who has splits, or null. */
export function findPaceRival(rows, scoreDetails, ownProfileId) {
    const splitsByProfileId = new Map(
        scoreDetails.map(({ profileId, splitsSec }) => [profileId, splitsSec]),
    );
    const rival = rows.find(
        ({ profileId, score }) =>
            score && profileId !== ownProfileId && splitsByProfileId.get(profileId)?.length > 0,
    );
    return rival ? { name: rival.name, splitsSec: splitsByProfileId.get(rival.profileId) } : null;
}

/** Compares the latest of `splitsSec` with the same round of `rival`: `{ text, isAhead }` or null. */
export function comparePace(splitsSec, rival) {
    if (!rival || splitsSec.length === 0) return null;
    const rivalSplitSec = rival.splitsSec[splitsSec.length - 1];
    if (rivalSplitSec === undefined) {
        return { text: `Past ${rival.name}’s last split`, isAhead: true };
    }

    const leadSec = rivalSplitSec - splitsSec.at(-1);
    if (leadSec === 0) return { text: `Level with ${rival.name}`, isAhead: true };
    const relation = leadSec > 0 ? 'ahead of' : 'behind';
    return {
        text: `${formatDuration(Math.abs(leadSec))} ${relation} ${rival.name}`,
        isAhead: leadSec > 0,
    };
}
