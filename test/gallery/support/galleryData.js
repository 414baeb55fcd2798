import { buildRival, createTestAthlete, createTestDuel } from '../../support/emulatorData.js';
import { MAX_LINE_COUNT, MAX_WORKOUT_NOTE_LENGTH } from '../../../domain/limits.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../../domain/scores/scoreResult.js';
import { buildForTimeWorkout } from '../../support/fixtures.js';

// With its unique suffix, this is a 20-character name.
const LONGEST_NAME_PREFIX = 'Wolfram Mwangi';

const LONGEST_LINES = [
    {
        name: 'Single-arm dumbbell hang clean and jerks',
        quantity: 50,
        quantities: [50, 40, 30, 20, 10],
        unit: 'reps',
        loadKg: 22.5,
        altLoadKg: 15,
    },
    { name: 'Run', quantity: 1600, unit: 'm' },
    { name: 'Chest-to-bar pull-ups', quantity: 12, unit: 'reps' },
    { name: 'Overhead plate hold', quantity: 45, unit: 'sec', loadKg: 20 },
];

export function createTypicalDuel(request) {
    return createTestDuel({
        expectedAthletes: 6,
        entries: [
            {
                athlete: buildRival('Jo'),
                result: createAmrapResult(6, 12),
                note: 'Swings unbroken.',
                splitsSec: [102, 211, 326, 446, 568, 688],
            },
            { athlete: buildRival('Tess'), result: createAmrapResult(5, 30) },
            { athlete: buildRival('Sam') },
        ],
        ...request,
    });
}

/** Creates a duel with the longest names, title and note, and 12 lines. */
export async function createLongestDuel() {
    const results = [
        createFinishedResult(6005),
        createFinishedResult(6005),
        createCappedResult(2999),
    ];
    return createTestDuel({
        host: await createTestAthlete(LONGEST_NAME_PREFIX),
        workout: buildForTimeWorkout({
            title: 'The Wednesday Morning Warehouse Marathon of Many Movements 2',
            durationSec: 10800,
            rounds: 5,
            note: 'Full lockout on every rep. '.repeat(11).slice(0, MAX_WORKOUT_NOTE_LENGTH),
            lines: Array.from(
                { length: MAX_LINE_COUNT },
                (_, index) => LONGEST_LINES[index % LONGEST_LINES.length],
            ),
        }),
        entries: results.map((result, index) => ({
            athlete: buildRival(`Maximiliana-Wilhelm${index}`),
            result,
            note: 'That was long. '.repeat(9),
            splitsSec: [1200],
            submittedAt: Date.now() + index,
        })),
    });
}
