import { buildAmrap, buildForTime, buildLine } from './bareWorkouts.js';

// Medians of all men at the prescribed loads in the CrossFit Open, computed from the public
// leaderboards in github.com/captamericadevs/CFOpenData (2012), 2deviant/CrossFitOpen2018 (2018)
// and pesua/crossfit-open-leaderboard (2025 and 2026, interpolated within histogram bins).
// An AMRAP whose rounds grow is written as a For Time workout that is too long to finish.

const buildMultiples = (step, length) => Array.from({ length }, (_, index) => step * (index + 1));
const buildCalorieRow = (calories) => buildLine(calories, 'Row', null, 'cal');
const precedeEach = (separator, lines) => lines.flatMap((line) => [separator, line]);

/** The results that the parameters of the pace model were fitted to. */
export const CALIBRATION_RESULTS = [
    { name: '12.1', totalReps: 98, workout: buildAmrap(7, [buildLine(1, 'Burpees')]) },
    {
        name: '12.3',
        totalReps: 246,
        workout: buildAmrap(18, [
            buildLine(15, 'Box jumps'),
            buildLine(12, 'Push presses', 52),
            buildLine(9, 'Toes-to-bar'),
        ]),
    },
    {
        name: '18.2',
        timeSec: 535,
        workout: buildForTime(12, 10, [
            buildLine(buildMultiples(1, 10), 'Dumbbell squats', 22.5),
            buildLine(buildMultiples(1, 10), 'Bar-facing burpees'),
        ]),
    },
    {
        name: '18.3',
        totalReps: 229,
        workout: buildForTime(
            14,
            2,
            precedeEach(buildLine(100, 'Double-unders'), [
                buildLine(20, 'Overhead squats', 52),
                buildLine(12, 'Ring muscle-ups'),
                buildLine(20, 'Dumbbell snatches', 22.5),
                buildLine(12, 'Bar muscle-ups'),
            ]),
        ),
    },
    {
        name: '18.4',
        totalReps: 71,
        workout: buildForTime(9, 6, [
            buildLine([21, 15, 9, 0, 0, 0], 'Deadlifts', 102),
            buildLine([21, 15, 9, 0, 0, 0], 'Handstand push-ups'),
            buildLine([0, 0, 0, 21, 15, 9], 'Deadlifts', 143),
            buildLine([0, 0, 0, 10, 10, 10], 'Handstand walk'),
        ]),
    },
    {
        name: '25.2',
        totalReps: 164,
        workout: buildForTime(
            12,
            1,
            [
                [21, 'Pull-ups', 43],
                [18, 'Chest-to-bar pull-ups', 52],
                [15, 'Bar muscle-ups', 61],
            ].flatMap(([reps, name, loadKg]) => [
                buildLine(reps, name),
                buildLine(2 * reps, 'Double-unders'),
                buildLine(reps, 'Thrusters', loadKg),
            ]),
        ),
    },
];

/** Fit nothing to these: they measure how the pace model generalises. */
export const HELD_OUT_RESULTS = [
    {
        name: '12.2',
        totalReps: 58,
        workout: buildForTime(
            10,
            1,
            [34, 61, 75, 95].map((loadKg) => buildLine(30, 'Snatches', loadKg)),
        ),
    },
    {
        name: '12.4',
        totalReps: 240,
        workout: buildAmrap(12, [
            buildLine(150, 'Wall balls', 9),
            buildLine(90, 'Double-unders'),
            buildLine(30, 'Muscle-ups'),
        ]),
    },
    ...[
        ['12.5', 83],
        ['18.5', 84],
    ].map(([name, totalReps]) => ({
        name,
        totalReps,
        workout: buildForTime(7, 10, [
            buildLine(buildMultiples(3, 10), 'Thrusters', 45),
            buildLine(buildMultiples(3, 10), 'Chest-to-bar pull-ups'),
        ]),
    })),
    {
        name: '18.1',
        totalReps: 273,
        workout: buildAmrap(20, [
            buildLine(8, 'Toes-to-bar'),
            buildLine(10, 'Dumbbell hang clean and jerks', 22.5),
            buildCalorieRow(14),
        ]),
    },
    // 25.1 and 26.2 are rescored at 10 m a rep; their official medians are 190 and 112.
    {
        name: '25.1',
        totalReps: 183,
        workout: buildForTime(15, 12, [
            buildLine(buildMultiples(3, 12), 'Lateral burpees over the dumbbell'),
            buildLine(buildMultiples(3, 12), 'Dumbbell hang clean-to-overheads', 22.5),
            buildLine(9, 'Walking lunge', null, 'm'),
        ]),
    },
    {
        name: '25.3',
        totalReps: 169,
        workout: buildForTime(
            20,
            1,
            precedeEach(buildLine(5, 'Wall walks'), [
                buildCalorieRow(50),
                buildLine(25, 'Deadlifts', 102),
                buildLine(25, 'Cleans', 61),
                buildLine(25, 'Snatches', 43),
                buildCalorieRow(50),
            ]),
        ),
    },
    {
        name: '26.1',
        totalReps: 202,
        workout: buildForTime(12, 7, [
            buildLine([20, 30, 40, 66, 40, 30, 20], 'Wall-ball shots', 9),
            buildLine([18, 18, 0, 0, 18, 18, 0], 'Box jump-overs'),
            buildLine([0, 0, 18, 18, 0, 0, 0], 'Medicine-ball box step-overs', 9),
        ]),
    },
    {
        name: '26.2',
        totalReps: 109,
        workout: buildForTime(
            15,
            1,
            ['Pull-ups', 'Chest-to-bar pull-ups', 'Muscle-ups'].flatMap((name) => [
                buildLine(24, 'Dumbbell overhead walking lunge', 22.5, 'm'),
                buildLine(20, 'Alternating dumbbell snatches', 22.5),
                buildLine(20, name),
            ]),
        ),
    },
    {
        name: '26.3',
        totalReps: 167,
        workout: buildForTime(
            16,
            1,
            precedeEach(
                buildLine(12, 'Burpees over the bar'),
                [43, 43, 52, 52, 61, 61].flatMap((loadKg) => [
                    buildLine(12, 'Cleans', loadKg),
                    buildLine(12, 'Thrusters', loadKg),
                ]),
            ),
        ),
    },
];
