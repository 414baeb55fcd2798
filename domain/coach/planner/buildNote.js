import { MAX_WORKOUT_NOTE_LENGTH } from '../../limits.js';

const ALTERNATING_STANDARD = 'One-sided reps are totals: do half on each side.';

/** Joins as many of the standards of `movements` as fit in a note; null if they have none. */
export default function buildNote(movements) {
    const standards = [
        ...movements.map(({ standard }) => standard),
        movements.some(({ isAlternating }) => isAlternating) && ALTERNATING_STANDARD,
    ].filter(Boolean);
    if (standards.length === 0) return null;
    return [...new Set(standards)].reduce((note, standard) => {
        const longerNote = `${note} ${standard}`;
        return longerNote.length <= MAX_WORKOUT_NOTE_LENGTH ? longerNote : note;
    });
}
