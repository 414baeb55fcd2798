import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
} from 'firebase/firestore';

// Each builder returns an operation: a function of the caller's Firestore instance.

export const buildGet = (path) => (firestore) => getDoc(doc(firestore, path));
export const buildSet = (path, fields) => (firestore) => setDoc(doc(firestore, path), fields);
export const buildUpdate = (path, fields) => (firestore) => updateDoc(doc(firestore, path), fields);
export const buildDelete = (path) => (firestore) => deleteDoc(doc(firestore, path));

export function buildList(path, ...constraints) {
    return (firestore) => getDocs(query(collection(firestore, path), ...constraints));
}
