import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, ports } from '../../../dev/runner/environment.js';

// Import this module before functions/database.js. It points the Admin SDK at an empty project
// that no emulated trigger watches, so the caller decides which handlers run, and when.
export const projectId = `demo-${randomUUID().slice(0, 8)}`;
process.env.GCLOUD_PROJECT = projectId;

const EMULATOR_URL = `http://${LOOPBACK_HOST}:${ports.firestore}`;
const DOCUMENTS_PATH = `projects/${projectId}/databases/(default)/documents`;

export async function clearDatabase() {
    await fetch(`${EMULATOR_URL}/emulator/v1/${DOCUMENTS_PATH}`, { method: 'DELETE' });
}

/** Resolves to the fields of every document in the REST encoding, keyed by path. */
export async function dumpDatabase() {
    const response = await fetch(`${EMULATOR_URL}/v1/${DOCUMENTS_PATH}:runQuery`, {
        method: 'POST',
        headers: { Authorization: 'Bearer owner' },
        body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    });
    const documents = (await response.json()).flatMap((row) => row.document ?? []);
    return Object.fromEntries(
        documents.map(({ name, fields }) => [name.slice(DOCUMENTS_PATH.length + 1), fields]),
    );
}
