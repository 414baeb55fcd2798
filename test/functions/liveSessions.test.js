import { clearDatabase } from './support/isolatedProject.js';
import { SECOND_MS } from '../../domain/time/units.js';
import handlePresenceWritten from '../../functions/live/handlePresenceWritten.js';
import runSweep from '../../functions/sweep/runSweep.js';
import countReads from './support/countReads.js';
import { NOW, readDocument, seedDuel, updateDocument } from './support/documents.js';
import { writeWithEvent } from './support/events.js';

const LIVE = { status: 'live', liveSessionId: 'session-1', liveOpenedAt: NOW };
const OPEN = { status: 'open', liveSessionId: null, liveOpenedAt: null, liveStartAt: null };
let duel;

beforeEach(async () => {
    await clearDatabase();
    duel = await seedDuel(['host', 'guest', 'other'], LIVE);
});

function writeSessionDocument(collectionId, profileId, fields) {
    const path = `${duel.path}/${collectionId}/${profileId}`;
    return writeWithEvent(path, { profileId, sessionId: 'session-1', ...fields });
}

const writeHostHeartbeat = (fields) =>
    writeSessionDocument('heartbeats', 'host', {
        heartbeatAt: NOW,
        disconnectedIds: [],
        ...fields,
    });
const writeDone = (profileId) => writeSessionDocument('presence', profileId, { done: true });
const finishAttempt = async (profileId) => handlePresenceWritten(await writeDone(profileId));
const expectDuel = async (expected) =>
    expect(await readDocument(duel.path)).toMatchObject(expected);

describe('before the start', () => {
    test.each([
        [59999, LIVE],
        [60000, OPEN],
    ])('%i ms after the host’s last heartbeat the sweep leaves %j', async (silenceMs, expected) => {
        const heartbeatAt = NOW + 90 * SECOND_MS;
        await writeHostHeartbeat({ heartbeatAt });
        await runSweep({ now: heartbeatAt + silenceMs });
        await expectDuel(expected);
    });

    test('a guest’s heartbeat does not keep the lobby open', async () => {
        const now = NOW + 60 * SECOND_MS;
        await writeSessionDocument('heartbeats', 'guest', { heartbeatAt: now });
        await runSweep({ now });
        await expectDuel(OPEN);
    });

    test('a guest cannot end the session by reporting done', async () => {
        await finishAttempt('guest');
        await expectDuel(LIVE);
    });
});

describe('after the start', () => {
    beforeEach(async () => {
        await updateDocument(duel.path, { liveStartAt: NOW });
        await writeSessionDocument('presence', 'host', { done: false });
        await writeSessionDocument('presence', 'guest', { done: false });
    });

    test('the session lasts until everyone in it is done', async () => {
        await finishAttempt('host');
        await expectDuel(LIVE);
        await finishAttempt('guest');
        await expectDuel(OPEN);
    });

    test('an athlete whom the host lists as disconnected is not awaited', async () => {
        await writeHostHeartbeat({ disconnectedIds: ['guest'] });
        await finishAttempt('host');
        await expectDuel(OPEN);
    });

    test('a disconnection in an earlier session does not count', async () => {
        await writeHostHeartbeat({ sessionId: 'session-0', disconnectedIds: ['guest'] });
        await finishAttempt('host');
        await expectDuel(LIVE);
    });

    test('presence from an earlier session is not awaited', async () => {
        await writeSessionDocument('presence', 'guest', { sessionId: 'session-0' });
        await finishAttempt('host');
        await expectDuel(OPEN);
    });

    test('the session ends when the last unfinished athlete leaves', async () => {
        await finishAttempt('host');
        await handlePresenceWritten(await writeWithEvent(`${duel.path}/presence/guest`, null));
        await expectDuel(OPEN);
    });

    test.each([
        [599999, LIVE],
        [600000, OPEN],
    ])(
        '%i ms into a 600 s session with a silent host the sweep leaves %j',
        async (elapsedMs, expected) => {
            await runSweep({ now: NOW + elapsedMs });
            await expectDuel(expected);
        },
    );

    test('the sweep ends a finished session whose triggers were lost', async () => {
        await Promise.all(['host', 'guest'].map(writeDone));
        await runSweep({ now: NOW });
        await expectDuel(OPEN);
    });

    test.each([
        ['the next session', { status: 'live', liveSessionId: 'session-2' }],
        ['a closed duel', { status: 'closed' }],
    ])('a late trigger does not affect %s', async (_, fields) => {
        const events = await Promise.all(['host', 'guest'].map(writeDone));
        await updateDocument(duel.path, fields);
        await Promise.all(events.map(handlePresenceWritten));
        await expectDuel(fields);
    });

    test('a counted round costs the server no read', async () => {
        const event = await writeSessionDocument('presence', 'guest', { rounds: 1 });
        expect(await countReads(() => handlePresenceWritten(event))).toBe(0);
    });
});
