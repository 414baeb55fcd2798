import {
    collection,
    doc,
    getDoc,
    getDocs,
    serverTimestamp,
    setDoc,
    updateDoc,
} from 'firebase/firestore';
import { readFile } from 'node:fs/promises';
import { PROJECT_ID } from '../../dev/projectSettings.js';
import { inboxUrl, LOOPBACK_HOST, ports } from '../../dev/runner/environment.js';
import { createFinishedResult } from '../../domain/scores/scoreResult.js';
import { buildParticipant, buildScore } from '../support/fixtures.js';
import createClient, { closeClients, createAthleteClient } from './support/createClient.js';
import { readDocument } from './support/documents.js';
import { buildDuelRequest, buildGenerationRequest } from './support/requests.js';
import waitUntil from './support/waitUntil.js';

// These tests use the client SDK, the rules and the bundled functions together, in the project
// that the browser tests share. The other files call the handlers directly.

afterAll(closeClients);

test('the rules in force are the shipped firestore.rules', async () => {
    const emulatorUrl = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1`;
    const response = await fetch(`${emulatorUrl}/projects/${PROJECT_ID}:ruleCoverage`);
    const { rules } = await response.json();
    expect(rules.files.map(({ content }) => content)).toEqual([
        await readFile('firestore.rules', 'utf8'),
    ]);
});

test('a signed-out client cannot list duels', async () => {
    const listDuels = getDocs(collection(createClient().firestore, 'duels'));
    await expect(listDuels).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each(['createProfile', 'createDuel', 'generateWorkout', 'deleteAccount'])(
    '%s refuses a signed-out caller',
    async (name) => {
        await expect(createClient().callFunction(name, {})).rejects.toMatchObject({
            code: 'functions/unauthenticated',
            details: { userMessage: 'Sign in first.' },
        });
    },
);

test('generateWorkout answers a signed-in caller', async () => {
    const client = await createAthleteClient();
    expect(await client.callFunction('generateWorkout', buildGenerationRequest())).toMatchObject({
        workout: { durationSec: 720 },
        remainingCount: 19,
    });
});

describe('in a duel that a guest has joined', () => {
    let host;
    let guest;
    let duel;
    let duelPath;

    const setOwnDocument = ({ firestore, profileId }, collectionId, fields) =>
        setDoc(doc(firestore, duelPath, collectionId, profileId), { profileId, ...fields });
    const updateDuel = (fields) => updateDoc(doc(host.firestore, duelPath), fields);
    const waitForDuel = (predicate) => waitUntil(() => readDocument(duelPath), predicate);

    function submitScore(client, timeSec) {
        const result = createFinishedResult(timeSec);
        const score = buildScore({ duel, profileId: client.profileId, result });
        return setOwnDocument(client, 'scores', { ...score, submittedAt: serverTimestamp() });
    }

    function waitForEvents({ profileId }) {
        const readInbox = async () => (await fetch(`${inboxUrl}/inboxes/${profileId}`)).json();
        return waitUntil(readInbox, (events) => events.length > 0);
    }

    beforeEach(async () => {
        host = await createAthleteClient();
        guest = await createAthleteClient();
        await updateDoc(doc(host.firestore, 'profiles', host.profileId), { pushToken: 'token' });

        const { shareCode } = await host.callFunction('createDuel', buildDuelRequest());
        duelPath = `duels/${shareCode}`;
        duel = await readDocument(duelPath);
        const { profileId, name } = guest;
        await setOwnDocument(
            guest,
            'participants',
            buildParticipant({ profileId, name, joinedAt: serverTimestamp() }),
        );
    });

    test('the join reaches the host through the notifier', async () => {
        expect(await waitForEvents(host)).toMatchObject([{ type: 'joined', duelId: duel.id }]);
    });

    test('the second score closes the duel', async () => {
        await submitScore(host, 540);
        await submitScore(guest, 500);
        const { winnerId } = await waitForDuel(({ status }) => status === 'closed');
        expect(winnerId).toBe(guest.profileId);
    });

    test('a live session ends when its athletes are done', async () => {
        await updateDuel({
            status: 'live',
            liveSessionId: 'session-1',
            liveOpenedAt: serverTimestamp(),
        });
        await updateDuel({ liveStartAt: new Date(Date.now() + 5000) });
        await setOwnDocument(host, 'presence', {
            sessionId: 'session-1',
            ready: true,
            rounds: 3,
            finishSec: 1,
            done: true,
        });

        const { liveStartAt } = await waitForDuel(({ status }) => status === 'open');
        expect(liveStartAt).toBeNull();
    });

    test('the host’s delete purges the duel', async () => {
        await updateDuel({ status: 'deleted' });
        expect(await waitForDuel(({ workout }) => !workout)).toEqual({
            shareCode: duel.id,
            status: 'deleted',
        });
    });

    test('deleting the host’s account makes the duel unavailable', async () => {
        await host.callFunction('deleteAccount');
        await expect(getDoc(doc(guest.firestore, duelPath))).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test('the function logs hold no uid and no email', async () => {
        await guest.callFunction('deleteAccount');
        const log = await readFile(`.cache/run-${ports.app}/emulators.log`, 'utf8');

        expect(log).toContain('Beginning execution of "us-central1-deleteAccount"');
        const secrets = [host.uid, host.email, guest.uid, guest.email];
        expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
    });
});
