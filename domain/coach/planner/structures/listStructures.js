import { AMRAP, EMPHASES, FOR_TIME } from '../../../workouts/constants.js';
import buildAmrap from './buildAmrap.js';
import buildChipper from './buildChipper.js';
import buildMirroredChipper from './buildMirroredChipper.js';
import buildRepScheme from './buildRepScheme.js';
import buildRounds from './buildRounds.js';
import buildStations from './buildStations.js';

const BAND_UPPER_BOUNDS_MIN = [9, 16, 25, Infinity];
const COUPLETS_AND_TRIPLETS = [
    [2, 3, 3],
    [2, 3],
    [2, 3, 3],
    [3, 4],
];

// `exerciseCounts` has the minimum counts to pick from in each duration band; [] excludes a band.
const STRUCTURES_BY_FORMAT = {
    [AMRAP]: [
        {
            name: 'amrap',
            build: buildAmrap,
            weight: 1,
            exerciseCounts: COUPLETS_AND_TRIPLETS,
        },
    ],
    [FOR_TIME]: [
        {
            name: 'rounds',
            build: buildRounds,
            weight: 12,
            exerciseCounts: COUPLETS_AND_TRIPLETS,
        },
        {
            name: 'repScheme',
            build: buildRepScheme,
            weight: 11,
            exerciseCounts: [[2, 3, 3], [2, 3, 3], [3, 4], [4]],
        },
        {
            name: 'chipper',
            build: buildChipper,
            weight: 2.5,
            exerciseCounts: [
                [3, 4],
                [4, 5],
                [5, 6, 7],
                [7, 8],
            ],
        },
        {
            name: 'mirroredChipper',
            build: buildMirroredChipper,
            weight: 0.7,
            exerciseCounts: [[], [3], [3, 4], [4, 5]],
        },
        {
            name: 'stations',
            build: buildStations,
            weight: 5,
            emphases: ['cardio'],
            exerciseCounts: [[], [4], [5], [5, 6, 7]],
        },
    ],
};

/**
 * Returns the structures that suit a request, the plainest first. `build(exercises, workSec,
 * random)` returns `{ rounds, lines }`; any but the first may return null.
 */
export default function listStructures({ emphasis, format, durationSec }) {
    const bandIndex = BAND_UPPER_BOUNDS_MIN.findIndex((minutes) => durationSec <= minutes * 60);
    return STRUCTURES_BY_FORMAT[format]
        .map((structure) => ({ ...structure, exerciseCounts: structure.exerciseCounts[bandIndex] }))
        .filter(
            ({ emphases = EMPHASES, exerciseCounts }) =>
                emphases.includes(emphasis) && exerciseCounts.length > 0,
        );
}
