import * as z from 'zod';
import { normalizeDisplayName, validateDisplayName } from '../../domain/profiles/displayName.js';

// UTC-12 to UTC+14, as in firestore.rules.
const MIN_UTC_OFFSET_MIN = -720;
const MAX_UTC_OFFSET_MIN = 840;

function checkDisplayName(displayName, context) {
    const message = validateDisplayName(displayName);
    if (message) context.addIssue({ code: 'custom', message });
}

const profileRequestSchema = z.object({
    displayName: z.string().overwrite(normalizeDisplayName).superRefine(checkDisplayName),
    utcOffsetMin: z.int().min(MIN_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
});

export default profileRequestSchema;
