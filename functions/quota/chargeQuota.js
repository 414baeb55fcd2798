import { getUsedCount, getUtcDay } from '../../domain/quota/dailyUsage.js';
import { formatLimitMessage } from '../../domain/quota/quotas.js';
import createUserError from '../callables/createUserError.js';
import { getProfileRef } from '../database.js';

/**
 * Adds one use of `quota` to `batch` and returns the updated profile, or throws at the limit.
 * The commit fails with a conflict if the stored profile has changed since `updateTime`.
 */
export default function chargeQuota(batch, { profile, updateTime, quota, now }) {
    const count = getUsedCount(profile[quota.usageField], now) + 1;
    if (count > quota.limit) {
        throw createUserError('resource-exhausted', formatLimitMessage(quota, now));
    }
    const fields = { [quota.usageField]: { day: getUtcDay(now), count } };
    batch.update(getProfileRef(profile.id), fields, { lastUpdateTime: updateTime });
    return { ...profile, ...fields };
}
