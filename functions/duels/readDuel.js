import { getDuelRef, readSnapshot } from '../database.js';

/** Resolves to the stored duel, or to null if `shareCode` is unknown or its duel is deleted. */
export default async function readDuel(shareCode) {
    const duel = readSnapshot(await getDuelRef(shareCode).get());
    return duel?.status === 'deleted' ? null : duel;
}
