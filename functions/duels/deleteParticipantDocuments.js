// Every subcollection of a duel. Each is keyed by the profile id of a participant.
const DUEL_COLLECTION_IDS = ['participants', 'scores', 'scoreDetails', 'presence', 'heartbeats'];

/** Adds the deletion of all that `profileId` has under `duelRef` to `writer`, a batch or transaction. */
export default function deleteParticipantDocuments(writer, duelRef, profileId) {
    for (const collectionId of DUEL_COLLECTION_IDS) {
        writer.delete(duelRef.collection(collectionId).doc(profileId));
    }
}
