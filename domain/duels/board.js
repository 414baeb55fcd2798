import buildLeaderboardRows from '../scores/buildLeaderboardRows.js';

export const PREVIEW_ROW_COUNT = 10;
// One more than is shown, to tell whether the last row won a tie.
export const PREVIEW_READ_COUNT = PREVIEW_ROW_COUNT + 1;

/** A board is everything public about a duel: `{ duel, rows, participantCount, scoreCount }`. */
export function buildBoard({ duel, participants, scores }) {
    const rows = buildLeaderboardRows({ duel, participants, scores });
    const scoreCount = rows.filter(({ rank }) => rank !== null).length;
    return { duel, rows, participantCount: rows.length, scoreCount };
}

/** Keeps the first `rowCount` rows and the row of `profileId`. The counts still cover every row. */
export function trimBoard(board, rowCount, profileId) {
    const rows = board.rows.filter((row, index) => index < rowCount || row.profileId === profileId);
    return { ...board, rows };
}

/** Builds a board from the documents of its top rows and the counts of all of them. */
export function buildPreviewBoard({ participantCount, scoreCount, ...documents }) {
    return { ...trimBoard(buildBoard(documents), PREVIEW_ROW_COUNT), participantCount, scoreCount };
}

export function findRow(board, profileId) {
    return board?.rows.find((row) => row.profileId === profileId) ?? null;
}
