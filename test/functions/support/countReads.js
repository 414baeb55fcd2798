import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { AsyncLocalStorage } from 'node:async_hooks';
import { database } from '../../../functions/database.js';

// firebase-admin does not export this class.
const AggregateQuery = database.collection('duels').count().constructor;

// DocumentReference.get is absent because it calls Firestore.getAll.
const READ_METHODS = [
    [Firestore, 'getAll'],
    [Query, 'get'],
    [AggregateQuery, 'get'],
    [Transaction, 'get'],
    [Transaction, 'getAll'],
];

const counterStorage = new AsyncLocalStorage();

for (const [{ prototype }, methodName] of READ_METHODS) {
    const read = prototype[methodName];
    prototype[methodName] = async function readAndCount(...parameters) {
        const counter = counterStorage.getStore();
        const result = await read.apply(this, parameters);
        // An empty query and a count of up to 1,000 documents are each billed as one read.
        if (counter) counter.readCount += Math.max(1, result.length ?? result.size ?? 1);
        return result;
    };
}

/** Resolves to the number of billed Firestore reads that `run` makes through the Admin SDK. */
export default async function countReads(run) {
    const counter = { readCount: 0 };
    await counterStorage.run(counter, run);
    return counter.readCount;
}
