import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { database } from './database';

export default async function restartNetwork() {
    await disableNetwork(database);
    await enableNetwork(database);
}
