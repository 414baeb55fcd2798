export default function createParticipant({ id, displayName }, joinedAt) {
    return {
        profileId: id,
        name: displayName,
        joinedAt,
        active: true,
        badges: [],
        finalRank: null,
    };
}
