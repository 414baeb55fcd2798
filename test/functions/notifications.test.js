import { clearDatabase } from './support/isolatedProject.js';
import * as logger from 'firebase-functions/logger';
import { DAY_MS, MINUTE_MS } from '../../domain/time/units.js';
import deleteProfileData from '../../functions/accounts/deleteProfileData.js';
import handleDuelUpdated from '../../functions/duels/handleDuelUpdated.js';
import handleParticipantCreated from '../../functions/duels/handleParticipantCreated.js';
import handleScoreWritten from '../../functions/scores/handleScoreWritten.js';
import runSweep from '../../functions/sweep/runSweep.js';
import createRecordingNotifier from './support/createRecordingNotifier.js';
import {
    NOW,
    readDocument,
    seedDuel,
    seedProfiles,
    seedScores,
    updateDocument,
} from './support/documents.js';
import { writeJoin, writeScore, writeWithEvent } from './support/events.js';

jest.mock('firebase-functions/logger');

let duel;
let notifier;

beforeEach(async () => {
    jest.clearAllMocks();
    await clearDatabase();
    await seedProfiles(['ana', 'ben', 'cam', 'dee']);
    duel = await seedDuel(['ana', 'ben', 'cam'], { deadline: NOW + DAY_MS, remindAt: NOW });
    notifier = createRecordingNotifier();
});

function openLobby(liveSessionId = 'session-1') {
    return writeWithEvent(duel.path, { status: 'live', liveSessionId, liveOpenedAt: NOW });
}

async function reachReminderTime() {
    await seedScores(duel, { ben: 500 });
    return { now: NOW };
}

const JOINED = {
    type: 'joined',
    cause: () => writeJoin(duel, 'dee'),
    handle: handleParticipantCreated,
    recipientIds: ['ana'],
    body: 'dee joined your duel.',
};
const SCORED = {
    type: 'scored',
    cause: () => writeScore(duel, 'ben', { timeSec: 540 }),
    handle: handleScoreWritten,
    recipientIds: ['ana', 'cam'],
    body: 'ben posted 9:00.',
};
const LOBBY_OPENED = {
    type: 'lobbyOpened',
    cause: openLobby,
    handle: handleDuelUpdated,
    recipientIds: ['ben', 'cam'],
    body: 'ana opened a live session. Join the lobby.',
};
const REMINDER = {
    type: 'reminder',
    cause: reachReminderTime,
    handle: runSweep,
    recipientIds: ['ana', 'cam'],
    body: '24 h left to post your score.',
};

describe.each([JOINED, SCORED, LOBBY_OPENED, REMINDER])(
    '"$type"',
    ({ type, cause, handle, recipientIds, body }) => {
        let input;

        beforeEach(async () => {
            input = { ...(await cause()), notifier };
        });

        test(`goes to ${recipientIds.join(' and ')}`, async () => {
            await handle(input);
            expect(notifier.deliveries).toEqual(
                recipientIds.map((profileId) => ({
                    profileId,
                    id: expect.any(String),
                    type,
                    duelId: duel.id,
                    title: 'Fran',
                    body,
                })),
            );
        });

        test('goes out once under parallel and later replays', async () => {
            await Promise.all([handle(input), handle(input), handle(input)]);
            await handle({ ...input, now: NOW + MINUTE_MS });
            expect(notifier.getRecipientIds()).toEqual(recipientIds);
        });

        test.each([{ notifyEnabled: false }, { pushToken: null }, { deleting: true }])(
            'skips a profile with %j',
            async (fields) => {
                await updateDocument(`profiles/${recipientIds[0]}`, fields);
                await handle(input);
                expect(notifier.getRecipientIds()).toEqual(recipientIds.slice(1));
            },
        );

        test('is dropped once the duel is deleted', async () => {
            await updateDocument(duel.path, { status: 'deleted' });
            await handle(input);
            expect(notifier.deliveries).toEqual([]);
        });

        test('is tried for every recipient, and only logged, when the notifier fails', async () => {
            const send = jest.fn().mockRejectedValue(new Error('Push service is down'));
            await handle({ ...input, notifier: { send } });

            expect(send.mock.calls.map(([profileId]) => profileId)).toEqual(recipientIds);
            expect(logger.warn).toHaveBeenCalledTimes(recipientIds.length);
        });

        test('causes no error without a notifier', async () => {
            await handle({ ...input, notifier: undefined });
            expect([...logger.warn.mock.calls, ...logger.error.mock.calls]).toEqual([]);
        });
    },
);

test.each([
    ['join', 'dee', JOINED],
    ['score', 'ben', SCORED],
])('a late %s trigger does not name a deleted athlete', async (_, profileId, { cause, handle }) => {
    const event = await cause();
    await deleteProfileData(profileId, NOW);
    await handle({ ...event, notifier });
    expect(notifier.deliveries).toEqual([]);
});

test('the host’s own participant row is not announced', async () => {
    await handleParticipantCreated({ ...(await writeJoin(duel, 'ana')), notifier });
    expect(notifier.deliveries).toEqual([]);
});

test('an edited score is not announced', async () => {
    await seedScores(duel, { ben: 500 });
    const event = await writeScore(duel, 'ben', { timeSec: 490, submissionId: 'edit' });
    await handleScoreWritten({ ...event, notifier });
    expect(notifier.deliveries).toEqual([]);
});

test('a notifier that throws does not stop the close', async () => {
    await seedScores(duel, { ana: 500, ben: 510 });
    const send = jest.fn(() => {
        throw new Error('Push service is down');
    });
    await handleScoreWritten({ ...(await writeScore(duel, 'cam')), notifier: { send } });

    expect(send).toHaveBeenCalledTimes(2);
    expect(await readDocument(duel.path)).toMatchObject({ status: 'closed', winnerId: 'ana' });
});

test('each new session is announced', async () => {
    await handleDuelUpdated({ ...(await openLobby('session-1')), notifier });
    await handleDuelUpdated({ ...(await openLobby('session-2')), notifier });
    expect(notifier.getRecipientIds()).toEqual(['ben', 'ben', 'cam', 'cam']);
});

test('the start of a session is not announced', async () => {
    await openLobby();
    await handleDuelUpdated({
        ...(await writeWithEvent(duel.path, { liveStartAt: NOW })),
        notifier,
    });
    expect(notifier.deliveries).toEqual([]);
});

test('a lobby that has already closed is not announced', async () => {
    const event = await openLobby();
    await updateDocument(duel.path, { status: 'open', liveSessionId: null });
    await handleDuelUpdated({ ...event, notifier });
    expect(notifier.deliveries).toEqual([]);
});

test.each([
    ['more than 24 h before the deadline', NOW - 1],
    ['after the deadline', NOW + DAY_MS],
])('no reminder goes out %s', async (_, now) => {
    await runSweep({ now, notifier });
    expect(notifier.deliveries).toEqual([]);
});
