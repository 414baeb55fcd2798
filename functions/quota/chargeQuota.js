import { getUsedCount, getUtcDay } from '../../domain/quota/dailyUsage.js';
import { formatLimitMessage } from '../../domain/quota/quotas.js';
import createUserError from '../callables/createUserError.js';

/**
 * Adds one use of `quota` to `batch` and returns today's new count, or throws at the limit.
 * The commit fails with a conflict if the profile has changed since `profileSnapshot`.
 */
export default function chargeQuota(batch, { profileSnapshot, quota, now }) {
    const count = getUsedCount(profileSnapshot.get(quota.usageField), now) + 1;
    if (count > quota.limit) {
        throw createUserError('resource-exhausted', formatLimitMessage(quota, now));
    }
    batch.update(
        profileSnapshot.ref,
        { [quota.usageField]: { day: getUtcDay(now), count } },
        { lastUpdateTime: profileSnapshot.updateTime },
    );
    return count;
}
