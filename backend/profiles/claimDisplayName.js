import dayjs from 'dayjs';
import { createProfile } from '../callables';
import describeError from '../describeError';

/** Creates the profile. Returns null, or the refusal as `{ displayName, message, suggestion }`. */
export default async function claimDisplayName(displayName) {
    try {
        await createProfile({ displayName, utcOffsetMin: dayjs().utcOffset() });
        return null;
    } catch (error) {
        return {
            displayName,
            message: describeError(error),
            suggestion: error.details?.suggestion,
        };
    }
}
