import duelRequestSchema from '../../domain/duels/duelRequestSchema.js';
import { getProfileId } from '../../domain/profiles/profileIds.js';
import { DUEL_QUOTA } from '../../domain/quota/quotas.js';
import hashText from '../../domain/text/hashText.js';
import parseRequest from '../callables/parseRequest.js';
import { database, getProfileRef } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import requireActiveProfile from '../profiles/requireActiveProfile.js';
import chargeQuota from '../quota/chargeQuota.js';
import writeNewDuel from './writeNewDuel.js';

/** Creates a duel hosted by the caller. A repeated `requestId` returns the first share code. */
export default async function createDuel({ uid, data, now }) {
    const request = parseRequest(duelRequestSchema, data);
    const profileRef = getProfileRef(getProfileId(uid));
    // Hashing keeps ids that Firestore reserves, such as "__name__", out of the path.
    const requestRef = profileRef.collection('duelRequests').doc(hashText(request.requestId));

    return retryOnConflict(async () => {
        const [profileSnapshot, requestSnapshot] = await database.getAll(profileRef, requestRef);
        const host = requireActiveProfile(profileSnapshot);
        if (requestSnapshot.exists) return { shareCode: requestSnapshot.get('shareCode') };

        const batch = database.batch();
        const { updateTime } = profileSnapshot;
        chargeQuota(batch, { profile: host, updateTime, quota: DUEL_QUOTA, now });
        const shareCode = writeNewDuel(batch, { host, request, now });
        await batch.create(requestRef, { shareCode }).commit();
        return { shareCode };
    });
}
