import commitOnline from '../firestore/commitOnline';
import { getDuelRef } from '../firestore/database';

export default function updateDuel(shareCode, fields, deniedMessage) {
    return commitOnline(async (transaction) => {
        transaction.update(getDuelRef(shareCode), fields);
    }, deniedMessage);
}
