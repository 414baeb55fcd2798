import NO_SESSION_FIELDS from '../../domain/live/noSessionFields';
import updateDuel from '../duels/updateDuel';

export default function closeLobby(shareCode) {
    return updateDuel(
        shareCode,
        { status: 'open', ...NO_SESSION_FIELDS },
        'This lobby has already closed or started.',
    );
}
