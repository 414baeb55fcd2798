// Every subcollection of a duel. Each is keyed by profile id.
const DUEL_COLLECTION_IDS = ['participants', 'scores', 'scoreDetails', 'presence', 'heartbeats'];

export default DUEL_COLLECTION_IDS;
