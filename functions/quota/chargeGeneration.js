import { getResetTime, getUtcDay } from '../../domain/quota/dailyUsage.js';
import { GENERATION_QUOTA } from '../../domain/quota/quotas.js';
import { database, getProfileRef } from '../database.js';
import retryOnConflict, { isConflict } from '../firestore/retryOnConflict.js';
import requireActiveProfile from '../profiles/requireActiveProfile.js';
import chargeQuota from './chargeQuota.js';
import getActiveMarkerRef from './getActiveMarkerRef.js';

const ACTIVE_MARKER = { isActive: true };

// The nth generation of a day writes slot n. A commit can then verify a claimed count with no
// read: the count is n exactly when slot n exists and slot n + 1 does not.
const getSlotRef = (profileRef, count, now) =>
    profileRef.collection('quota').doc(`generation-${getUtcDay(now)}-${count}`);
const buildSlot = (now) => ({ expiresAt: new Date(getResetTime(now)) });

/** Resolves to today's new count, or to null, with nothing charged, if a precondition fails. */
async function chargeFromHint(profileRef, usedCountHint, now) {
    const count = usedCountHint + 1;
    if (count > GENERATION_QUOTA.limit) return null;

    const batch = database.batch().update(getActiveMarkerRef(profileRef), ACTIVE_MARKER);
    if (usedCountHint > 0) batch.update(getSlotRef(profileRef, usedCountHint, now), buildSlot(now));
    batch.create(getSlotRef(profileRef, count, now), buildSlot(now));
    batch.update(profileRef, { [GENERATION_QUOTA.usageField]: { day: getUtcDay(now), count } });
    try {
        await batch.commit();
        return count;
    } catch (error) {
        if (isConflict(error)) return null;
        throw error;
    }
}

async function chargeFromProfile(profileRef, now) {
    const profileSnapshot = await profileRef.get();
    requireActiveProfile(profileSnapshot);

    const batch = database.batch();
    const count = chargeQuota(batch, { profileSnapshot, quota: GENERATION_QUOTA, now });
    batch.set(getActiveMarkerRef(profileRef), ACTIVE_MARKER);
    batch.set(getSlotRef(profileRef, count, now), buildSlot(now));
    await batch.commit();
    return count;
}

/** Charges one generation and resolves to today's count. A correct hint saves a round trip. */
export default async function chargeGeneration({ profileId, usedCountHint, now }) {
    const profileRef = getProfileRef(profileId);
    const count = await chargeFromHint(profileRef, usedCountHint, now);
    return count ?? retryOnConflict(() => chargeFromProfile(profileRef, now));
}
