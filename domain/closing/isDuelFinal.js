/** Returns whether the stored `duel` can no longer change: it is closed, deleted or null. */
export default function isDuelFinal(duel) {
    return duel === null || duel.status === 'closed' || duel.status === 'deleted';
}
