import { createOutboxEntry, getDeliveryState } from '../../../domain/scores/outboxEntry.js';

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

test('an edit replaces the score that its author saw', () => {
    const knownScore = { submissionId: 'seen' };
    expect(
        getDeliveryState(createOutboxEntry({ submissionId: 'edit' }, knownScore), knownScore),
    ).toBe('pending');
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
