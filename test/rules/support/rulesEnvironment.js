import { clearDatabase, projectId } from '../../functions/support/isolatedProject.js';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { FieldValue, setLogLevel } from 'firebase/firestore';
import { readFile } from 'node:fs/promises';
import { getProfileId } from '../../../domain/profiles/profileIds.js';
import { database } from '../../../functions/database.js';
import toStoredFields from '../../functions/support/toStoredFields.js';
import { buildDuel, buildParticipant, buildProfile } from '../../support/fixtures.js';

// The stranger has a profile but has not joined. The owner owns the document under test.
export const JOINED_ROLES = ['participant', 'host', 'owner'];
const SIGNED_IN_ROLES = ['stranger', ...JOINED_ROLES];
export const ALL_ROLES = ['signedOut', ...SIGNED_IN_ROLES];

// Each role's name is also its uid and its display name.
export const OWNER_ID = getProfileId('owner');
export const HOST_ID = getProfileId('host');
export const PROFILE_PATH = `profiles/${OWNER_ID}`;
export const DUEL_PATH = `duels/${buildDuel().id}`;

const firestoreByRole = new Map();
let environment;

// The Admin SDK cannot store the client SDK's serverTimestamp().
function resolveServerTimes(fields) {
    const resolveFieldValue = (value) => (value instanceof FieldValue ? new Date() : value);
    return Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [name, resolveFieldValue(value)]),
    );
}

/** Merges `fieldsByPath` into the database, bypassing the rules. Null deletes a document. */
export function seedDocuments(fieldsByPath) {
    const batch = database.batch();
    for (const [path, fields] of Object.entries(fieldsByPath)) {
        if (fields === null) batch.delete(database.doc(path));
        else {
            batch.set(database.doc(path), toStoredFields(resolveServerTimes(fields)), {
                merge: true,
            });
        }
    }
    return batch.commit();
}

export const seedDuelFields = (fields) => seedDocuments({ [DUEL_PATH]: fields });

async function resetDatabase() {
    const fieldsByPath = { [DUEL_PATH]: buildDuel({ hostId: HOST_ID }) };
    for (const role of SIGNED_IN_ROLES) {
        const id = getProfileId(role);
        fieldsByPath[`profiles/${id}`] = buildProfile({ id, displayName: role });
    }
    for (const profileId of JOINED_ROLES.map(getProfileId)) {
        fieldsByPath[`${DUEL_PATH}/participants/${profileId}`] = buildParticipant({ profileId });
    }
    await clearDatabase();
    await seedDocuments(fieldsByPath);
}

/** Gives the test file its own project with the shipped rules, and each test one open duel. */
export function setUpRulesEnvironment() {
    beforeAll(async () => {
        setLogLevel('silent');
        environment = await initializeTestEnvironment({
            projectId,
            firestore: { rules: await readFile('firestore.rules', 'utf8') },
        });
        firestoreByRole.set('signedOut', environment.unauthenticatedContext().firestore());
        for (const role of SIGNED_IN_ROLES) {
            firestoreByRole.set(role, environment.authenticatedContext(role).firestore());
        }
    });
    beforeEach(resetDatabase);
    afterAll(() => environment.cleanup());
}

/** Resolves to whether the rules let `role` run `operation(firestore)`. Other errors reject. */
export async function isAllowed(role, operation) {
    try {
        await operation(firestoreByRole.get(role));
        return true;
    } catch (error) {
        if (error.code === 'permission-denied') return false;
        throw error;
    }
}

/** Resolves to the roles that may run `operation`, each on the default data plus `fieldsByPath`. */
export async function getAllowedRoles(operation, fieldsByPath = {}) {
    const allowedRoles = [];
    await seedDocuments(fieldsByPath);
    for (const role of ALL_ROLES) {
        if (!(await isAllowed(role, operation))) continue;
        allowedRoles.push(role);
        await resetDatabase();
        await seedDocuments(fieldsByPath);
    }
    return allowedRoles;
}
