import * as z from 'zod';
import classifyLines from '../../coach/classifyLines.js';
import parseLineAmount from '../../input/parseLineAmount.js';
import parseQuantity from '../../input/parseQuantity.js';
import { AMRAP, FOR_TIME } from '../constants.js';
import { roundLoadsToUnit } from '../convertLoad.js';
import workoutSchema from '../workoutSchema.js';
import getLineUnit from './getLineUnit.js';
import parseLineLoads from './parseLineLoads.js';
import parseWorkoutDuration from './parseWorkoutDuration.js';

const FORM_FIELD_BY_WORKOUT_FIELD = {
    durationSec: 'duration',
    quantity: 'amount',
    quantities: 'amount',
    loadKg: 'load',
    altLoadKg: 'altLoad',
};

const AMOUNT_MESSAGE_BY_FORMAT = {
    [AMRAP]: 'Enter one whole number.',
    [FOR_TIME]: 'Enter a whole number, or one per round like 21-15-9.',
};

// An unreadable field takes a valid placeholder, so that the other fields' errors appear with it.
const PLACEHOLDER_AMOUNT = { quantity: 1, quantities: null, unit: 'reps' };
const PLACEHOLDER_DURATION_SEC = 60;

/** Returns the round count that a rep scheme in the form's `lines` implies, or 1. */
export function inferRoundCount(lines) {
    const schemes = lines.map(({ amount, unit }) => parseLineAmount(amount, unit)?.quantities);
    return schemes.find(Boolean)?.length ?? 1;
}

// "Add movement" leaves a blank line at the end, which is not a mistake.
function dropTrailingBlankLines(lines) {
    const lastIndex = lines.findLastIndex(
        ({ name, amount, load, altLoad }) => (name + amount + load + altLoad).trim() !== '',
    );
    return lines.slice(0, Math.max(lastIndex, 0) + 1);
}

function parseLine(line, { format, loadUnit }, reportError) {
    const amount = parseLineAmount(line.amount, getLineUnit(line));
    if (!amount) reportError('amount', AMOUNT_MESSAGE_BY_FORMAT[format]);
    const loads = parseLineLoads(line, loadUnit);
    loads.invalidFields.forEach((field) =>
        reportError(field, 'Enter the load as one number, like 22.5.'),
    );
    return { name: line.name, ...(amount ?? PLACEHOLDER_AMOUNT), ...loads };
}

function parseRounds({ format, rounds, lines }, reportError) {
    if (format === AMRAP) return null;
    const typedRounds = parseQuantity(rounds);
    if (typedRounds === null && rounds.trim() !== '') {
        reportError(['rounds'], 'Enter a whole number.');
    }
    return typedRounds ?? inferRoundCount(lines);
}

function parseFields(values, reportError) {
    const lines = dropTrailingBlankLines(values.lines).map((line, index) =>
        parseLine(line, values, (field, message) => reportError(['lines', index, field], message)),
    );
    const { seconds = PLACEHOLDER_DURATION_SEC, error } = parseWorkoutDuration(values.duration);
    if (error) reportError(['duration'], error);

    const typedLoadUnits = [
        ...new Set(lines.filter(({ loadKg }) => loadKg).map(({ loadUnit }) => loadUnit)),
    ];
    const loadUnit = typedLoadUnits.length === 1 ? typedLoadUnits[0] : values.loadUnit;
    return {
        ...values,
        ...classifyLines(lines),
        lines: lines.map((line) => ({
            ...line,
            ...roundLoadsToUnit(line, line.loadUnit, loadUnit),
        })),
        durationSec: seconds,
        rounds: parseRounds(values, reportError),
        loadUnit,
    };
}

/** Turns the editor's text values into a workout, checked by the schema that the server uses. */
const workoutFormSchema = z.looseObject({}).transform((values, context) => {
    const reportError = (path, message) => context.addIssue({ code: 'custom', path, message });
    const { data: workout, error } = workoutSchema.safeParse(parseFields(values, reportError));
    for (const { path, message } of error?.issues ?? []) {
        reportError(
            path.map((key) => FORM_FIELD_BY_WORKOUT_FIELD[key] ?? key),
            message,
        );
    }
    return workout;
});

export default workoutFormSchema;
