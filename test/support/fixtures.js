import { IRON_TUESDAY } from '../../dev/sampleData/sampleWorkouts.js';
import getSortKey from '../../domain/scores/getSortKey.js';
import { DAY_MS } from '../../domain/time/units.js';
import countTotalReps from '../../domain/workouts/countTotalReps.js';
import getRepsPerRound from '../../domain/workouts/repsPerRound.js';
import workoutSchema from '../../domain/workouts/workoutSchema.js';

// Builders for the documents in docs/data.md, with timestamps as epoch milliseconds.

/** Builds a 12-minute AMRAP of 45 reps a round. */
export function buildAmrapWorkout(overrides = {}) {
    return workoutSchema.parse({
        ...IRON_TUESDAY,
        ...overrides,
    });
}

/** Builds a 21-15-9 workout of 90 reps with a 10-minute cap. */
export function buildForTimeWorkout(overrides = {}) {
    const repScheme = { quantity: 21, quantities: [21, 15, 9], unit: 'reps' };
    return workoutSchema.parse({
        title: 'Fran',
        format: 'FOR_TIME',
        durationSec: 600,
        rounds: 3,
        emphasis: 'heavy',
        equipment: ['barbell', 'pull-up bar'],
        lines: [
            { name: 'Thrusters', ...repScheme, loadKg: 43, altLoadKg: 29 },
            { name: 'Pull-ups', ...repScheme },
        ],
        ...overrides,
    });
}

export function buildDuel({
    shareCode = 'K7M2QX4P',
    workout = buildAmrapWorkout(),
    ...overrides
} = {}) {
    const now = Date.now();
    return {
        formatVersion: 1,
        id: shareCode,
        shareCode,
        workoutId: `workout-${shareCode}`,
        workout,
        repsPerRound: getRepsPerRound(workout),
        totalReps: countTotalReps(workout),
        hostId: 'host',
        hostName: 'Mika',
        status: 'open',
        deadline: now + 5 * DAY_MS,
        expectedAthletes: 2,
        isFull: false,
        liveSessionId: null,
        liveOpenedAt: null,
        liveStartAt: null,
        winnerId: null,
        createdAt: now,
        closedAt: null,
        ...overrides,
    };
}

export function buildProfile(overrides = {}) {
    return {
        formatVersion: 1,
        id: 'rowan',
        authSubject: 'hashed-subject',
        displayName: 'Rowan9',
        createdAt: 1000,
        pushToken: null,
        notifyEnabled: true,
        loadUnit: 'kg',
        utcOffsetMin: 0,
        wins: 0,
        played: 0,
        deleting: false,
        ...overrides,
    };
}

export function buildParticipant({ profileId, name = profileId, ...overrides }) {
    return {
        profileId,
        name,
        joinedAt: 1000,
        active: true,
        badges: [],
        finalRank: null,
        ...overrides,
    };
}

export function buildScore({ duel = buildDuel(), profileId, result, ...overrides }) {
    return {
        id: profileId,
        duelId: duel.id,
        profileId,
        ...result,
        sortKey: getSortKey(duel.workout, result),
        submittedAt: 2000,
        mode: 'solo',
        submissionId: `submission-of-${profileId}`,
        replacesSubmissionId: null,
        ...overrides,
    };
}
