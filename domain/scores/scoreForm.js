import * as z from 'zod';
import normalizeText from '../input/normalizeText.js';
import parseDurationResult from '../input/parseDurationResult.js';
import parseQuantity, { detectQuantityUnit } from '../input/parseQuantity.js';
import { MAX_SCORE_NOTE_LENGTH } from '../limits.js';
import formatDuration from '../time/formatDuration.js';
import { AMRAP } from '../workouts/constants.js';
import { createAmrapResult, createCappedResult, createFinishedResult } from './scoreResult.js';
import validateResult from './validateResult.js';

const NOT_AN_INTEGER = 'Enter a whole number.';
// "945" could be 9:45 or 945 s, so it is read as minutes and the error suggests the first.
const UNSEPARATED_TIME = /^([1-9]\d?)([0-5]\d)$/;

/** Returns the form's text values for `result`, or empty ones when it is null. */
export function toScoreFormValues(result, note) {
    return {
        finished: result?.finished ?? true,
        timeSec: result?.timeSec ? formatDuration(result.timeSec) : '',
        reps: String(result?.reps ?? ''),
        rounds: String(result?.rounds ?? ''),
        extraReps: String(result?.extraReps ?? ''),
        note: note ?? '',
    };
}

/** Parses a count of rounds or reps. "200 m" is rejected, because it counts as 20 reps. */
export function parseCount(text) {
    return ['m', 'sec'].includes(detectQuantityUnit(text)) ? null : parseQuantity(text);
}

function parseFields(workout, values) {
    if (workout.format === AMRAP) {
        const extraReps = values.extraReps.trim() === '' ? 0 : parseCount(values.extraReps);
        return createAmrapResult(parseCount(values.rounds), extraReps);
    }
    if (values.finished) {
        return createFinishedResult(parseDurationResult(values.timeSec).seconds ?? null);
    }
    return createCappedResult(parseCount(values.reps));
}

/** Parses the form's `values` into `{ result, errors }`. `result` is null if there is an error. */
export function parseScoreForm(workout, values) {
    const result = parseFields(workout, values);
    const errors = validateResult(workout, result);
    for (const field of Object.keys(errors).filter((name) => result[name] === null)) {
        errors[field] =
            field === 'timeSec' ? parseDurationResult(values.timeSec).error : NOT_AN_INTEGER;
    }
    const [, minutes, seconds] = values.timeSec.trim().match(UNSEPARATED_TIME) ?? [];
    if (errors.timeSec && seconds) {
        errors.timeSec += ` For ${minutes} min ${Number(seconds)} s, type ${minutes}.${seconds}.`;
    }
    return { result: Object.keys(errors).length === 0 ? result : null, errors };
}

/** Creates the schema that turns the form's values into `{ result, note }`. */
export function createScoreFormSchema(workout) {
    const text = z.string();
    return z
        .object({
            finished: z.boolean(),
            timeSec: text,
            reps: text,
            rounds: text,
            extraReps: text,
            note: text
                .overwrite(normalizeText)
                .max(MAX_SCORE_NOTE_LENGTH, `Use at most ${MAX_SCORE_NOTE_LENGTH} characters.`),
        })
        .transform((values, context) => {
            const { result, errors } = parseScoreForm(workout, values);
            for (const [field, message] of Object.entries(errors)) {
                context.addIssue({ code: 'custom', path: [field], message });
            }
            return { result, note: values.note || null };
        });
}
