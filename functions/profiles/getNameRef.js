import { getNameKey } from '../../domain/profiles/displayName.js';
import { database } from '../database.js';

export default function getNameRef(displayName) {
    return database.collection('names').doc(getNameKey(displayName));
}
