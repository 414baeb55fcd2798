import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '../../../domain/time/units.js';
import { database } from '../../../functions/database.js';
import { buildProfile } from '../../support/fixtures.js';
import createScoreWriter from './createScoreWriter.js';
import { readCollection, readDocument, seedDocuments, seedDuel } from './documents.js';

export const SCORE_COUNT = 200;
const BURST_DURATION_MS = 1500;
const WINNER_INDEX = 137;

/** Stores a duel of SCORE_COUNT athletes, of whom only the host accepts notifications. */
export async function seedBurst() {
    const writers = Array.from({ length: SCORE_COUNT }, createScoreWriter);
    const profileIds = writers.map(({ profileId }) => profileId);
    await seedDocuments(
        profileIds.map((id, index) => [
            `profiles/${id}`,
            buildProfile({ id, pushToken: index === 0 ? 'token' : null }),
        ]),
    );
    return { writers, duel: await seedDuel(profileIds, { deadline: Date.now() + HOUR_MS }) };
}

/**
 * Sends every score through the rules and calls `onStored(profileId)` after each. Every score
 * earns a badge, which is the most expensive case.
 */
export async function sendBurst({ writers, duel }, onStored) {
    async function sendScore({ profileId, submitScore }, index) {
        await setTimeout((index / SCORE_COUNT) * BURST_DURATION_MS);
        await submitScore(duel, { timeSec: 200 + Math.abs(index - WINNER_INDEX) });
        await onStored?.(profileId);
    }
    await Promise.all(writers.map(sendScore));
}

/** Resolves to benchmark rows that check the closed duel. */
export async function checkBurst(label, { writers, duel }) {
    const { winnerId } = await readDocument(duel.path);
    const { updateTime } = await database.doc(duel.path).get();
    const times = (await readCollection(`${duel.path}/scores`)).map(
        ({ submittedAt }) => submittedAt,
    );
    const participants = await readCollection(`${duel.path}/participants`);
    const ranks = new Set(participants.map(({ finalRank }) => finalRank).filter(Boolean));
    const expectedWinner = await readDocument(`profiles/${writers[WINNER_INDEX].profileId}`);
    const buildExactRow = (name, value, expected) => ({
        name: `${label}: ${name}`,
        value,
        unit: '',
        min: expected,
        max: expected,
    });

    return [
        {
            name: `${label}: first score to last`,
            value: Math.max(...times) - Math.min(...times),
            unit: 'ms',
        },
        {
            name: `${label}: last score to close`,
            value: updateTime.toMillis() - Math.max(...times),
            unit: 'ms',
        },
        buildExactRow('scores ranked', ranks.size, SCORE_COUNT),
        buildExactRow('closes', expectedWinner.played, 1),
        buildExactRow('right winner', Number(winnerId === expectedWinner.id), 1),
    ];
}
