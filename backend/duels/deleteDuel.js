import updateDuel from './updateDuel';

export default function deleteDuel(shareCode) {
    return updateDuel(
        shareCode,
        { status: 'deleted' },
        'A duel can be deleted only while it is open.',
    );
}
