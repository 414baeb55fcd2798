import { disableNetwork } from 'firebase/firestore';
import { database } from './database';

export default function suspendNetwork() {
    return disableNetwork(database);
}
