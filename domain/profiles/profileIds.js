import hashText from '../text/hashText.js';

/** firestore.rules derives the same id, which proves ownership with no read and no stored uid. */
export function getProfileId(uid) {
    return hashText(`profile:${uid}`).slice(0, 32);
}

export function getAuthSubject(uid) {
    return hashText(`auth-subject:${uid}`);
}
