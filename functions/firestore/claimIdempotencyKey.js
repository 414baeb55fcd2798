import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS } from '../../domain/time/units.js';
import { database } from '../database.js';

// Outlasts the 24 h retry window of a trigger. A TTL policy then removes the key.
const KEY_LIFETIME_MS = 2 * DAY_MS;

/** Resolves to true for exactly one of all the calls with `key`. */
export default async function claimIdempotencyKey(key, now) {
    const keyRef = database.collection('idempotencyKeys').doc(key);
    try {
        await keyRef.create({ expiresAt: new Date(now + KEY_LIFETIME_MS) });
        return true;
    } catch (error) {
        if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
        throw error;
    }
}
