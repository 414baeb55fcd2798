import { addEntries, createAthlete, createHostedDuel } from './createRecords.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../domain/scores/scoreResult.js';
import { DAY_MS, HOUR_MS } from '../../domain/time/units.js';
import classicWorkouts from '../../domain/workouts/classicWorkouts.js';
import closeDuel from '../../functions/closing/closeDuel.js';
import { getSampleCredentials, SAMPLE_ATHLETE_NAMES } from './sampleAthletes.js';
import { HOTEL_ROOM, IRON_TUESDAY } from './sampleWorkouts.js';

// More than the sample athletes, so that trying the app does not close a sample duel.
const EXPECTED_ATHLETES = 6;

const findClassic = (title) => classicWorkouts.find((workout) => workout.title === title);

/** The first of `entries` is the host's. */
async function loadDuel({ workout, deadlineHours, ageMs = 0, entries }) {
    const createdAt = Date.now() - ageMs;
    const duel = await createHostedDuel(
        entries[0].athlete,
        { workout, deadlineHours, expectedAthletes: EXPECTED_ATHLETES },
        createdAt,
    );
    await addEntries(
        duel,
        entries.map((entry, index) => ({ ...entry, submittedAt: createdAt + index })),
    );
    if (ageMs > deadlineHours * HOUR_MS) await closeDuel(duel.id, duel.deadline);
    return duel.shareCode;
}

/** Creates the sample athletes and duels, and returns the share code of "Iron Tuesday". */
export default async function loadSampleData() {
    const [mika, jo, tess, sam] = await Promise.all(
        SAMPLE_ATHLETE_NAMES.map((name) => createAthlete({ name, ...getSampleCredentials(name) })),
    );

    await loadDuel({
        workout: findClassic('Helen'),
        deadlineHours: 48,
        ageMs: 9 * DAY_MS,
        entries: [
            { athlete: mika, result: createFinishedResult(642) },
            { athlete: jo, result: createFinishedResult(598), splitsSec: [184, 389, 598] },
            { athlete: tess, result: createCappedResult(201) },
        ],
    });
    await loadDuel({
        workout: findClassic('Cindy'),
        deadlineHours: 48,
        ageMs: 4 * DAY_MS,
        entries: [
            { athlete: jo, result: createAmrapResult(17, 8) },
            {
                athlete: mika,
                result: createAmrapResult(18, 21),
                note: 'Push-ups fell apart at 14.',
            },
            { athlete: tess, result: createAmrapResult(17, 8) },
            { athlete: sam },
        ],
    });
    await loadDuel({
        workout: findClassic('Fran'),
        deadlineHours: 18,
        entries: [
            { athlete: jo, result: createFinishedResult(341), splitsSec: [131, 262, 341] },
            { athlete: tess, result: createCappedResult(81) },
            { athlete: mika },
        ],
    });
    await loadDuel({
        workout: HOTEL_ROOM,
        deadlineHours: 72,
        entries: [
            { athlete: tess, result: createAmrapResult(11, 4) },
            { athlete: mika, result: createAmrapResult(10, 22) },
        ],
    });
    return loadDuel({
        workout: IRON_TUESDAY,
        deadlineHours: 120,
        entries: [
            {
                athlete: mika,
                result: createAmrapResult(6, 12),
                note: 'Swings unbroken. Your move.',
                splitsSec: [102, 211, 326, 446, 568, 688],
            },
            { athlete: jo, result: createAmrapResult(5, 30), splitsSec: [110, 232, 360, 494, 630] },
            { athlete: tess },
            { athlete: sam },
        ],
    });
}
