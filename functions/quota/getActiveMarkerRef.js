/**
 * Returns a document that never exists while the profile is `deleting`. A commit can require that
 * a document exists, but cannot require a field value.
 */
export default function getActiveMarkerRef(profileRef) {
    return profileRef.collection('quota').doc('active');
}
