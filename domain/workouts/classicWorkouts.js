import classifyLines from '../coach/classifyLines.js';
import parseLoad from '../input/parseLoad.js';
import { AMRAP, FOR_TIME } from './constants.js';
import workoutSchema from './workoutSchema.js';

const buildPoundLoads = (loadLb, altLoadLb) => ({
    loadKg: parseLoad(`${loadLb} lb`),
    altLoadKg: parseLoad(`${altLoadLb} lb`),
});

/** `amount` is one quantity, or an array with a quantity for each round. */
function buildLine(amount, name, fields) {
    const quantities = Array.isArray(amount) ? amount : null;
    const quantity = quantities?.find((value) => value > 0) ?? amount;
    return { name, quantity, quantities, unit: 'reps', ...fields };
}

const buildRun = (metres) => buildLine(metres, 'Run', { unit: 'm' });

const RACE_STATIONS = [
    [1000, 'Ski erg', { unit: 'm' }],
    [50, 'Sled push', { unit: 'm', loadKg: 152, altLoadKg: 102 }],
    [50, 'Sled pull', { unit: 'm', loadKg: 103, altLoadKg: 78 }],
    [80, 'Burpee broad jumps', { unit: 'm' }],
    [1000, 'Row', { unit: 'm' }],
    [200, 'Farmers carry', { unit: 'm', loadKg: 24, altLoadKg: 16 }],
    [100, 'Sandbag lunges', { unit: 'm', loadKg: 20, altLoadKg: 10 }],
    [100, 'Wall balls', { loadKg: 6, altLoadKg: 4 }],
];

/** Builds a race of a run and one station in each round, at `scale` times the full distances. */
function buildRace(scale) {
    const stations = RACE_STATIONS.map(([quantity, name, fields], stationIndex) => {
        const quantities = RACE_STATIONS.map((_, roundIndex) =>
            roundIndex === stationIndex ? quantity * scale : 0,
        );
        return buildLine(quantities, name, fields);
    });
    return {
        rounds: RACE_STATIONS.length,
        loadUnit: 'kg',
        note: 'Each round is the run, then one station. Sled loads include the sled. The carry load is per hand. Wall-ball target: 3/2.7 m.',
        lines: [buildRun(1000 * scale), ...stations],
    };
}

const SPRINT_SCHEME = [21, 15, 9];
const ANNIE_SCHEME = [50, 40, 30, 20, 10];

const CLASSICS = [
    {
        title: 'Fran',
        durationMin: 10,
        rounds: 3,
        note: 'Squat below parallel and lock out overhead. Chin over the bar.',
        lines: [
            buildLine(SPRINT_SCHEME, 'Thrusters', buildPoundLoads(95, 65)),
            buildLine(SPRINT_SCHEME, 'Pull-ups'),
        ],
    },
    {
        title: 'Cindy',
        format: AMRAP,
        durationMin: 20,
        note: 'Chin over the bar, chest to the floor, hips below the knees.',
        lines: [buildLine(5, 'Pull-ups'), buildLine(10, 'Push-ups'), buildLine(15, 'Air squats')],
    },
    {
        title: 'Helen',
        durationMin: 15,
        rounds: 3,
        note: 'Swings finish overhead.',
        lines: [
            buildRun(400),
            buildLine(21, 'Kettlebell swings', buildPoundLoads(53, 35)),
            buildLine(12, 'Pull-ups'),
        ],
    },
    {
        title: 'Grace',
        durationMin: 8,
        note: 'From the floor to locked out overhead. Any clean and any jerk count.',
        lines: [buildLine(30, 'Clean and jerks', buildPoundLoads(135, 95))],
    },
    {
        title: 'Annie',
        durationMin: 15,
        rounds: 5,
        note: 'Shoulders touch the floor and hands touch the feet on each sit-up.',
        lines: [buildLine(ANNIE_SCHEME, 'Double-unders'), buildLine(ANNIE_SCHEME, 'Sit-ups')],
    },
    {
        title: 'DT',
        durationMin: 20,
        rounds: 5,
        note: 'One barbell at one load throughout.',
        lines: [
            buildLine(12, 'Deadlifts', buildPoundLoads(155, 105)),
            buildLine(9, 'Hang power cleans', buildPoundLoads(155, 105)),
            buildLine(6, 'Push jerks', buildPoundLoads(155, 105)),
        ],
    },
    {
        title: 'Murph',
        durationMin: 70,
        note: 'Split the pull-ups, push-ups and squats as you like. Wear a 20/14 lb vest if everyone has one.',
        lines: [
            buildRun(1600),
            buildLine(100, 'Pull-ups'),
            buildLine(200, 'Push-ups'),
            buildLine(300, 'Air squats'),
            buildRun(1600),
        ],
    },
    { title: 'Full Run-and-Stations Race', durationMin: 130, ...buildRace(1) },
    { title: 'Half Run-and-Stations Race', durationMin: 60, ...buildRace(0.5) },
    {
        title: 'Diane',
        durationMin: 15,
        rounds: 3,
        note: 'Head to the floor, then arms locked with heels on the wall.',
        lines: [
            buildLine(SPRINT_SCHEME, 'Deadlifts', buildPoundLoads(225, 155)),
            buildLine(SPRINT_SCHEME, 'Handstand push-ups'),
        ],
    },
    {
        title: 'Elizabeth',
        durationMin: 15,
        rounds: 3,
        note: 'Power or squat cleans. Shoulders go below the elbows on each dip.',
        lines: [
            buildLine(SPRINT_SCHEME, 'Cleans', buildPoundLoads(135, 95)),
            buildLine(SPRINT_SCHEME, 'Ring dips'),
        ],
    },
    {
        title: 'Isabel',
        durationMin: 10,
        note: 'From the floor to overhead in one motion. Power or squat snatches.',
        lines: [buildLine(30, 'Snatches', buildPoundLoads(135, 95))],
    },
    {
        title: 'Jackie',
        durationMin: 15,
        note: 'Stay on the rower until it shows 1,000 m.',
        lines: [
            buildLine(1000, 'Row', { unit: 'm' }),
            buildLine(50, 'Thrusters', buildPoundLoads(45, 35)),
            buildLine(30, 'Pull-ups'),
        ],
    },
    {
        title: 'Karen',
        durationMin: 15,
        note: 'Squat below parallel. Target: 10/9 ft.',
        lines: [buildLine(150, 'Wall balls', buildPoundLoads(20, 14))],
    },
    {
        title: 'Nancy',
        durationMin: 22,
        rounds: 5,
        note: 'The bar starts on the floor. Squat below parallel.',
        lines: [buildRun(400), buildLine(15, 'Overhead squats', buildPoundLoads(95, 65))],
    },
    {
        title: 'Angie',
        durationMin: 30,
        note: 'Finish each movement before you start the next.',
        lines: ['Pull-ups', 'Push-ups', 'Sit-ups', 'Air squats'].map((name) =>
            buildLine(100, name),
        ),
    },
    {
        title: 'Kelly',
        durationMin: 40,
        rounds: 5,
        note: 'Box: 24/20 in. Wall-ball target: 10/9 ft.',
        lines: [
            buildRun(400),
            buildLine(30, 'Box jumps'),
            buildLine(30, 'Wall balls', buildPoundLoads(20, 14)),
        ],
    },
    {
        title: 'Mary',
        format: AMRAP,
        durationMin: 20,
        note: 'Alternate legs on the pistols.',
        lines: [
            buildLine(5, 'Handstand push-ups'),
            buildLine(10, 'Pistols'),
            buildLine(15, 'Pull-ups'),
        ],
    },
    {
        title: 'Randy',
        durationMin: 10,
        note: 'The plates touch the floor on each rep.',
        lines: [buildLine(75, 'Power snatches', buildPoundLoads(75, 55))],
    },
    {
        title: 'Loredo',
        durationMin: 40,
        rounds: 6,
        note: 'Each lunge step is 1 rep.',
        lines: [
            buildLine(24, 'Air squats'),
            buildLine(24, 'Push-ups'),
            buildLine(24, 'Walking lunges'),
            buildRun(400),
        ],
    },
];

/** Benchmark workouts as workoutSchema outputs them. The originals have no cap; these add one. */
const classicWorkouts = CLASSICS.map(({ durationMin, ...classic }) =>
    workoutSchema.parse({
        format: FOR_TIME,
        durationSec: durationMin * 60,
        loadUnit: 'lb',
        ...classifyLines(classic.lines),
        ...classic,
    }),
);

export default classicWorkouts;
