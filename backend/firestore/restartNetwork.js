import { enableNetwork } from 'firebase/firestore';
import { database } from './database';
import suspendNetwork from './suspendNetwork';

export default async function restartNetwork() {
    await suspendNetwork();
    await enableNetwork(database);
}
