import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const hashText = (text) => bytesToHex(sha256(utf8ToBytes(text)));

/** firestore.rules derives the same id, which proves ownership with no read and no stored uid. */
export function getProfileId(uid) {
    return hashText(`profile:${uid}`).slice(0, 32);
}

export function getAuthSubject(uid) {
    return hashText(`auth-subject:${uid}`);
}
