import { randomUUID } from 'node:crypto';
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
