import updateDuel from '../duels/updateDuel';

export default function closeLobby(shareCode) {
    return updateDuel(
        shareCode,
        { status: 'open', liveSessionId: null, liveOpenedAt: null, liveStartAt: null },
        'This lobby has already closed or started.',
    );
}
