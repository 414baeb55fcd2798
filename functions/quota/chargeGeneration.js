import { LRUCache } from 'lru-cache';
import { GENERATION_QUOTA } from '../../domain/quota/quotas.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { database, getProfileRef } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import requireActiveProfile from '../profiles/requireActiveProfile.js';
import chargeQuota from './chargeQuota.js';

// Each profile as this instance last wrote it, which saves a regeneration the read. A stale entry
// fails the commit's precondition.
const writtenVersions = new LRUCache({ max: 1000, ttl: 10 * MINUTE_MS });

async function readProfileVersion(profileId) {
    const snapshot = await getProfileRef(profileId).get();
    return { profile: requireActiveProfile(snapshot), updateTime: snapshot.updateTime };
}

/** Charges one generation and resolves to the updated profile. */
export default function chargeGeneration(profileId, now) {
    return retryOnConflict(async () => {
        const version = writtenVersions.get(profileId) ?? (await readProfileVersion(profileId));
        writtenVersions.delete(profileId);

        const batch = database.batch();
        const profile = chargeQuota(batch, { ...version, quota: GENERATION_QUOTA, now });
        const [{ writeTime }] = await batch.commit();
        writtenVersions.set(profileId, { profile, updateTime: writeTime });
        return profile;
    });
}
