import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import { getAuthSubject } from '../../domain/profiles/profileIds.js';
import createProfile from '../../functions/profiles/createProfile.js';
import { buildProfile } from '../support/fixtures.js';
import { createAccount, createAuthUser } from './support/accounts.js';
import callInParallel from './support/callInParallel.js';
import { NOW, readCollection, readDocument } from './support/documents.js';

beforeEach(clearDatabase);

const claimName = (uid, displayName) =>
    createProfile({ uid, data: { displayName, utcOffsetMin: 0 }, now: NOW });

test('stores a new profile with the normalized name', async () => {
    const { uid, profileId, profilePath } = await createAccount('  Rowan9 ');
    expect(await readDocument(profilePath)).toEqual(
        buildProfile({
            id: profileId,
            authSubject: getAuthSubject(uid),
            displayName: 'Rowan9',
            createdAt: NOW,
        }),
    );
});

test('stores neither the uid nor the email', async () => {
    const { uid } = await createAccount();
    expect(JSON.stringify(await dumpDatabase())).not.toMatch(new RegExp(`${uid}|@`));
});

test.each(['Jo', 'x'.repeat(20), '山田', 'محمد', 'a/b', '__name__', '..'])(
    'accepts the name %j',
    async (displayName) => {
        const { profilePath } = await createAccount(displayName);
        expect(await readDocument(profilePath)).toMatchObject({ displayName });
    },
);

test.each([
    ['J', 'Use 2 to 20 characters.'],
    ['x'.repeat(21), 'Use 2 to 20 characters.'],
    ['Ro\u200Bwan', 'A name can’t contain hidden characters.'],
])('refuses the name %j', async (displayName, userMessage) => {
    await expect(createAccount(displayName)).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { userMessage },
    });
});

test.each([
    ['Rowan9', ' ROWAN9 '],
    ['Rowan9', 'Ｒｏｗａｎ９'],
    ['Straße', 'STRASSE'],
    ['Zo\u00EB', 'Zoe\u0308'],
])('%j makes %j taken', async (firstName, secondName) => {
    await createAccount(firstName);
    await expect(createAccount(secondName)).rejects.toMatchObject({ code: 'already-exists' });
});

test('a taken name comes back with a suggestion that is free', async () => {
    await Promise.all(['', ...'123456789'].map((suffix) => createAccount(`Rowan${suffix}`)));
    const { details } = await createAccount('Rowan').catch((error) => error);

    expect(details.suggestion).toMatch(/^Rowan\d\d$/);
    await expect(createAccount(details.suggestion)).resolves.toHaveProperty('profileId');
});

test('exactly one of ten parallel claims gets a name', async () => {
    const { errorCodes } = await callInParallel(10, () => createAccount('Rowan9'));

    expect(errorCodes).toEqual(Array(9).fill('already-exists'));
    expect(await readCollection('profiles')).toHaveLength(1);
});

test('a second call returns the existing profile unchanged', async () => {
    const { uid, profileId } = await createAccount('Rowan9');
    const before = await dumpDatabase();

    expect(await claimName(uid, 'Another name')).toEqual({ profileId });
    expect(await dumpDatabase()).toEqual(before);
});

test.each([
    ['one name', () => 'Rowan9'],
    ['different names', (index) => `Rowan${index}`],
])('parallel calls by one account with %s claim a single name', async (_, getName) => {
    const uid = await createAuthUser();
    const { errorCodes } = await callInParallel(5, (index) => claimName(uid, getName(index)));

    expect(errorCodes).toEqual([]);
    expect(await readCollection('names')).toHaveLength(1);
});
