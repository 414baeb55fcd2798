import * as z from 'zod';
import normalizeText from '../input/normalizeText.js';
import * as limits from '../limits.js';
import formatInteger from '../text/formatInteger.js';
import {
    AMRAP,
    EMPHASES,
    EQUIPMENT,
    FORMATS,
    LOAD_UNITS,
    QUANTITY_UNITS,
    WORKOUT_SOURCES,
} from './constants.js';
import countTotalReps from './countTotalReps.js';

const DURATION_MESSAGE = `Choose ${limits.MIN_DURATION_MIN} to ${limits.MAX_DURATION_MIN} minutes.`;
const ROUNDS_MESSAGE = `Choose 1 to ${limits.MAX_WORKOUT_ROUNDS} rounds.`;

function createTextSchema(maxLength) {
    return z
        .string()
        .overwrite(normalizeText)
        .max(maxLength, `Use at most ${maxLength} characters.`);
}

const loadSchema = z
    .number()
    .positive('A load must be more than 0.')
    .max(limits.MAX_LOAD_KG, `A load can be at most ${limits.MAX_LOAD_KG} kg.`)
    .nullable()
    .default(null);

function addIssue(context, path, message) {
    context.addIssue({ code: 'custom', path, message });
}

function checkLine({ quantity, quantities, unit, loadKg, altLoadKg }, context) {
    const maxQuantity = limits.MAX_QUANTITY_BY_UNIT[unit];
    if ([quantity, ...(quantities ?? [])].some((value) => value > maxQuantity)) {
        addIssue(context, ['quantity'], `Use at most ${formatInteger(maxQuantity)} ${unit}.`);
    }
    if (quantities?.every((value) => value === 0)) {
        addIssue(context, ['quantity'], 'At least one round needs an amount above 0.');
    }
    if (altLoadKg !== null && (loadKg === null || altLoadKg >= loadKg)) {
        addIssue(context, ['altLoadKg'], 'The second load must be lighter than the first.');
    }
}

const lineSchema = z
    .object({
        name: createTextSchema(limits.MAX_MOVEMENT_NAME_LENGTH).min(1, 'Name the movement.'),
        quantity: z.int().min(1, 'The amount must be at least 1.'),
        quantities: z
            .array(z.int().min(0))
            .max(limits.MAX_WORKOUT_ROUNDS, ROUNDS_MESSAGE)
            .nullable()
            .default(null),
        unit: z.enum(QUANTITY_UNITS),
        loadKg: loadSchema,
        altLoadKg: loadSchema,
    })
    .superRefine(checkLine);

function checkRounds({ format, rounds, lines }, context) {
    lines.forEach(({ quantities }, lineIndex) => {
        if (!quantities) return;
        const path = ['lines', lineIndex, 'quantity'];
        if (format === AMRAP) {
            addIssue(context, path, 'An AMRAP repeats one amount. Use For Time for 21-15-9.');
        } else if (quantities.length !== (rounds ?? 1)) {
            addIssue(
                context,
                path,
                `That is ${quantities.length} amounts, but Rounds is ${rounds ?? 1}.`,
            );
        }
    });
}

// A larger workout would admit capped results that the score limit cannot store.
function checkTotalReps(workout, context) {
    const roundCount = workout.format === AMRAP ? 1 : (workout.rounds ?? 1);
    if (countTotalReps(workout, roundCount) > limits.MAX_SCORE_REPS) {
        const maxReps = formatInteger(limits.MAX_SCORE_REPS);
        addIssue(context, ['lines'], `A workout can add up to at most ${maxReps} reps.`);
    }
}

function normalizeWorkout(workout) {
    return {
        ...workout,
        rounds: workout.format === AMRAP ? null : (workout.rounds ?? 1),
        equipment: [...new Set(workout.equipment)],
        note: workout.note || null,
        lines: workout.lines.map((line, order) => ({ ...line, order })),
    };
}

/** Validates a workout for the editor and the server, and fills every optional field. */
const workoutSchema = z
    .object({
        title: createTextSchema(limits.MAX_TITLE_LENGTH).min(1, 'Give the workout a title.'),
        format: z.enum(FORMATS),
        durationSec: z
            .int()
            .min(limits.MIN_DURATION_MIN * 60, DURATION_MESSAGE)
            .max(limits.MAX_DURATION_MIN * 60, DURATION_MESSAGE),
        rounds: z
            .int()
            .min(1, ROUNDS_MESSAGE)
            // Aborting keeps checkTotalReps from iterating over an unbounded round count.
            .max(limits.MAX_WORKOUT_ROUNDS, { error: ROUNDS_MESSAGE, abort: true })
            .nullable()
            .default(null),
        emphasis: z.enum(EMPHASES),
        equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).default([]),
        source: z.enum(WORKOUT_SOURCES).default('manual'),
        loadUnit: z.enum(LOAD_UNITS).default('kg'),
        note: createTextSchema(limits.MAX_WORKOUT_NOTE_LENGTH).nullable().default(null),
        lines: z
            .array(lineSchema)
            .min(1, 'Add at least one movement.')
            .max(limits.MAX_LINE_COUNT, {
                error: `A workout has at most ${limits.MAX_LINE_COUNT} movements.`,
                abort: true,
            }),
    })
    .superRefine(checkRounds)
    .superRefine(checkTotalReps)
    .transform(normalizeWorkout);

export default workoutSchema;
