import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import readDuel from '../duels/readDuel.js';
import closeDuel from './closeDuel.js';
import readBoardProgress from './readBoardProgress.js';

/** Closes the duel if nobody is awaited. Counting first avoids reading an incomplete board. */
export default async function closeDuelIfComplete(shareCode, now) {
    const duel = await readDuel(shareCode);
    if (isDuelFinal(duel)) return;
    const { isComplete } = await readBoardProgress(duel);
    if (isComplete) await closeDuel(shareCode, now);
}
