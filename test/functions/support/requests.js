import { randomUUID } from 'node:crypto';
import * as limits from '../../../domain/limits.js';
import { buildForTimeWorkout } from '../../support/fixtures.js';

export function buildDuelRequest(overrides) {
    return { requestId: randomUUID(), workout: buildForTimeWorkout(), ...overrides };
}

export function buildGenerationRequest(overrides) {
    return {
        equipment: ['kettlebell'],
        emphasis: 'cardio',
        format: 'AMRAP',
        durationSec: 720,
        ...overrides,
    };
}

export function buildLargestWorkout() {
    const rounds = limits.MAX_WORKOUT_ROUNDS;
    const name = 'x'.repeat(limits.MAX_MOVEMENT_NAME_LENGTH);
    const line = { name, quantity: 8, quantities: Array(rounds).fill(8), unit: 'reps' };
    return buildForTimeWorkout({ rounds, lines: Array(limits.MAX_LINE_COUNT).fill(line) });
}
