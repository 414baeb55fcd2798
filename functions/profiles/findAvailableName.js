import suggestDisplayNames from '../../domain/profiles/suggestDisplayNames.js';
import { database } from '../database.js';
import getNameRef from './getNameRef.js';

/** Resolves to an unclaimed variant of `takenName`. */
export default async function findAvailableName(takenName) {
    const candidates = suggestDisplayNames(takenName, Math.random);
    const claims = await database.getAll(...candidates.map(getNameRef));
    return candidates.find((_, index) => !claims[index].exists) ?? findAvailableName(takenName);
}
