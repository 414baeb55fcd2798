import { HOUR_MS, SECOND_MS } from '../../../domain/time/units.js';
import { DUEL_PATH, PROFILE_PATH } from './rulesEnvironment.js';

// Fields that put the default duel, a 12-minute AMRAP, in each state.
export const LOBBY = { status: 'live', liveSessionId: 'session-1', liveOpenedAt: Date.now() };
export const RUNNING = { ...LOBBY, liveStartAt: Date.now() };
export const RUN_OUT = { ...LOBBY, liveStartAt: Date.now() - HOUR_MS };
export const EXPIRED = { deadline: Date.now() - SECOND_MS };
export const CLOSED = { status: 'closed' };
export const DELETED = { status: 'deleted' };

/** Rows of [description, fieldsByPath] in which the owner can write nothing under the duel. */
export const READ_ONLY_CASES = [
    ['after the deadline', { [DUEL_PATH]: EXPIRED }],
    ['in a closed duel', { [DUEL_PATH]: CLOSED }],
    ['in a deleted duel', { [DUEL_PATH]: DELETED }],
    ['under an unknown code', { [DUEL_PATH]: null }],
    ['while the account is being deleted', { [PROFILE_PATH]: { deleting: true } }],
    ['without a profile', { [PROFILE_PATH]: null }],
];
