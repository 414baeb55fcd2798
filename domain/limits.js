// firestore.rules restates the score limits; test/support/scoreBoundCases.js checks both copies.
export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 20;

export const MAX_TITLE_LENGTH = 60;
export const MAX_MOVEMENT_NAME_LENGTH = 40;
export const MAX_WORKOUT_NOTE_LENGTH = 280;
export const MAX_LINE_COUNT = 12;
export const MAX_WORKOUT_ROUNDS = 99;
export const MAX_LOAD_KG = 500;
export const MAX_QUANTITY_BY_UNIT = { reps: 1000, cal: 1000, m: 50000, sec: 3600 };
export const MIN_DURATION_MIN = 1;
export const MAX_DURATION_MIN = 180;
export const MIN_COACH_DURATION_MIN = 5;
export const MAX_COACH_DURATION_MIN = 40;

export const MIN_DEADLINE_HOURS = 1;
export const MAX_DEADLINE_HOURS = 30 * 24;
export const DEFAULT_DEADLINE_HOURS = 7 * 24;
export const MIN_EXPECTED_ATHLETES = 2;
export const MAX_PARTICIPANT_COUNT = 500;

export const MAX_SCORE_ROUNDS = 999;
export const MAX_SCORE_REPS = 9999;
export const MAX_SCORE_NOTE_LENGTH = 140;

export const MAX_DUELS_PER_DAY = 50;
export const MAX_GENERATIONS_PER_DAY = 20;
