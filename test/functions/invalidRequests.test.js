import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import fc from 'fast-check';
import deleteAccount from '../../functions/accounts/deleteAccount.js';
import generateWorkout from '../../functions/coach/generateWorkout.js';
import createDuel from '../../functions/duels/createDuel.js';
import createProfile from '../../functions/profiles/createProfile.js';
import { createAccount, createAuthUser } from './support/accounts.js';
import { NOW, updateDocument } from './support/documents.js';
import { buildDuelRequest, buildGenerationRequest } from './support/requests.js';

const INPUT_COUNT = 1000;
const PROFILE_REQUEST = { displayName: 'Jo', utcOffsetMin: 0 };
let account;

beforeEach(async () => {
    await clearDatabase();
    account = await createAccount();
});

const anyValue = fc.jsonValue({ maxDepth: 3 });
const buildArbitraryExcept = (type) =>
    anyValue.filter((value) => value !== null && typeof value !== type);
const unknownOption = fc.oneof(
    buildArbitraryExcept('string'),
    fc.constantFrom('', '__proto__', 'toString', 'amrap'),
);

function buildInvalidText(maxLength) {
    return fc.oneof(
        buildArbitraryExcept('string'),
        fc.constantFrom(undefined, null, '', '   ', '\u0000\u0007', '\u202E\u200B', '\uD800\uD800'),
        fc.integer({ min: maxLength + 1, max: 100000 }).map((length) => 'x'.repeat(length)),
    );
}

function buildInvalidInteger(min, max) {
    return fc.oneof(
        buildArbitraryExcept('number'),
        fc.constantFrom(min - 1, max + 1, min - 0.5, NaN, Infinity, Number.MAX_VALUE),
        fc.integer({ min: max + 1 }),
    );
}

// Generates requests that are arbitrary values, or `validRequest` with one field made invalid.
function buildInvalidRequest(validRequest, invalidValueByPath) {
    const corruptions = Object.entries(invalidValueByPath).map(([path, invalidValue]) =>
        invalidValue.map((value) => {
            const request = JSON.parse(JSON.stringify(validRequest));
            const keys = path.split('.');
            const lastKey = keys.pop();
            keys.reduce((parent, key) => parent[key], request)[lastKey] = value;
            return request;
        }),
    );
    return fc.oneof(anyValue, ...corruptions);
}

test.each([
    [
        'createProfile',
        createProfile,
        buildInvalidRequest(PROFILE_REQUEST, {
            displayName: buildInvalidText(20),
            utcOffsetMin: buildInvalidInteger(-720, 840),
        }),
    ],
    [
        'createDuel',
        createDuel,
        buildInvalidRequest(buildDuelRequest(), {
            requestId: buildInvalidText(64),
            deadlineHours: buildInvalidInteger(1, 720),
            expectedAthletes: buildInvalidInteger(2, 500),
            workout: anyValue,
            'workout.title': buildInvalidText(60),
            'workout.format': unknownOption,
            'workout.emphasis': unknownOption,
            'workout.equipment.0': unknownOption,
            'workout.durationSec': buildInvalidInteger(60, 10800),
            'workout.rounds': buildInvalidInteger(1, 99),
            'workout.lines': anyValue,
            'workout.lines.0': anyValue,
            'workout.lines.0.name': buildInvalidText(40),
            'workout.lines.0.unit': unknownOption,
            'workout.lines.0.quantity': buildInvalidInteger(1, 1000),
            'workout.lines.0.quantities.1': buildInvalidInteger(0, 1000),
            'workout.lines.0.loadKg': buildInvalidInteger(0, 500),
        }),
    ],
    [
        'generateWorkout',
        generateWorkout,
        buildInvalidRequest(buildGenerationRequest(), {
            equipment: buildArbitraryExcept('object'),
            'equipment.0': unknownOption,
            emphasis: unknownOption,
            format: unknownOption,
            durationSec: buildInvalidInteger(300, 2400),
        }),
    ],
    [
        'deleteAccount',
        deleteAccount,
        anyValue.filter((value) => !['null', '{}'].includes(JSON.stringify(value))),
    ],
])(
    '%s refuses 1,000 invalid requests in plain words and writes nothing',
    async (_, handler, requests) => {
        const before = await dumpDatabase();
        const isRefused = (data) =>
            expect(handler({ uid: account.uid, data, now: NOW })).rejects.toMatchObject({
                code: 'invalid-argument',
                details: {
                    userMessage: expect.stringMatching(/^(?!Invalid|Too )[A-Z].{5,100}\.$/),
                },
            });

        await fc.assert(fc.asyncProperty(requests, isRefused), { numRuns: INPUT_COUNT });
        expect(await dumpDatabase()).toEqual(before);
    },
);

const PROFILE_CALLS = [
    ['createDuel', createDuel, buildDuelRequest()],
    ['generateWorkout', generateWorkout, buildGenerationRequest()],
];

test.each(PROFILE_CALLS)('%s refuses an account with no profile', async (_, handler, data) => {
    const call = handler({ uid: await createAuthUser(), data, now: NOW });
    await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
});

test.each([...PROFILE_CALLS, ['createProfile', createProfile, PROFILE_REQUEST]])(
    '%s refuses an account that is being deleted',
    async (_, handler, data) => {
        await updateDocument(account.profilePath, { deleting: true });
        const call = handler({ uid: account.uid, data, now: NOW });
        await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
    },
);
