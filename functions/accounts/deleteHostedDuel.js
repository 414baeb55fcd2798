import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import { getEffectiveStatus } from '../../domain/duels/duelStatus.js';
import closeDuel from '../closing/closeDuel.js';
import { getDuelRef } from '../database.js';
import purgeDuel from '../duels/purgeDuel.js';

export default async function deleteHostedDuel(duel, now) {
    // The other athletes keep the results of a duel that was only waiting for the sweep.
    if (getEffectiveStatus(duel, now) === 'expired') await closeDuel(duel.id, now);
    // The rules must refuse new documents during the purge, as they already do for a closed duel.
    if (!isDuelFinal(duel)) await getDuelRef(duel.id).update({ status: 'deleted' });
    await purgeDuel(duel);
}
