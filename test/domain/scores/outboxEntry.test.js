import { createOutboxEntry, getDeliveryState } from '../../../domain/scores/outboxEntry.js';
import { createAmrapResult } from '../../../domain/scores/scoreResult.js';

const FIRST_ENTRY = createOutboxEntry({ submissionId: 'first' });

test.each([
    ['no score', undefined, 'pending'],
    ['the entry itself', { submissionId: 'first' }, 'delivered'],
    [
        'a later edit of the entry',
        { submissionId: 'edit', replacesSubmissionId: 'first' },
        'delivered',
    ],
    [
        'a score from another device',
        { submissionId: 'other', replacesSubmissionId: null },
        'superseded',
    ],
])('L6: with %s on the server', (_, storedScore, expectedState) => {
    expect(getDeliveryState(FIRST_ENTRY, storedScore)).toBe(expectedState);
});

describe('an edit of a known score', () => {
    const knownScore = { submissionId: 'seen', ...createAmrapResult(5, 0) };
    const createEdit = (rounds) =>
        createOutboxEntry(
            { submissionId: 'edit', result: createAmrapResult(rounds, 0) },
            knownScore,
        );

    test('replaces that score', () => {
        expect(getDeliveryState(createEdit(6), knownScore)).toBe('pending');
    });

    test.each([
        [6, true],
        [5, false],
    ])('with %i rounds has changesResult %s', (rounds, changesResult) => {
        expect(createEdit(rounds)).toMatchObject({ changesResult });
    });
});

test.each([undefined, { submissionId: 'first' }])(
    'an edit of an unacknowledged entry replaces %j',
    (storedScore) => {
        expect(
            getDeliveryState(
                createOutboxEntry({ submissionId: 'edit' }, null, FIRST_ENTRY),
                storedScore,
            ),
        ).toBe('pending');
    },
);
