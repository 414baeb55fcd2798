import fc from 'fast-check';
import buildLeaderboardRows from '../../../domain/scores/buildLeaderboardRows.js';
import countScoreReps from '../../../domain/scores/countScoreReps.js';
import formatScore from '../../../domain/scores/formatScore.js';
import rankScores from '../../../domain/scores/rankScores.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../../domain/scores/scoreResult.js';
import {
    buildAmrapWorkout,
    buildDuel,
    buildForTimeWorkout,
    buildParticipant,
    buildScore,
} from '../../support/fixtures.js';

const FOR_TIME_WORKOUT = buildForTimeWorkout();

const toScores = (results) =>
    results.map((result, index) => ({
        submittedAt: index % 3,
        profileId: `athlete-${index}`,
        ...result,
    }));
const forTimeScores = fc
    .array(
        fc.oneof(
            fc.integer({ min: 1, max: 10800 }).map(createFinishedResult),
            fc.nat(9999).map(createCappedResult),
        ),
    )
    .map(toScores);

test('R1: AMRAP scores rank by total reps', () => {
    const workout = buildAmrapWorkout({ lines: [{ name: 'Burpees', quantity: 30, unit: 'reps' }] });
    const scores = toScores(
        [
            [9, 29],
            [11, 0],
            [10, 5],
            [2, 0],
        ].map((counts) => createAmrapResult(...counts)),
    );
    expect(rankScores(workout, scores).map((score) => countScoreReps(workout, score))).toEqual([
        330, 305, 299, 60,
    ]);
});

test('R2: finishers rank by time, then the others by reps', () => {
    const scores = toScores([
        createFinishedResult(600),
        createCappedResult(150),
        createCappedResult(99),
        createFinishedResult(480),
        createFinishedResult(479),
    ]);
    expect(
        rankScores(FOR_TIME_WORKOUT, scores).map((score) => formatScore(FOR_TIME_WORKOUT, score)),
    ).toEqual(['7:59', '8:00', '10:00', '150 reps', '99 reps']);
});

test('a tie goes to the earlier submission, then the lower profile id', () => {
    const scores = [
        ['b', 2],
        ['c', 1],
        ['a', 2],
    ].map(([profileId, submittedAt]) => ({ ...createFinishedResult(300), profileId, submittedAt }));
    expect(rankScores(FOR_TIME_WORKOUT, scores).map(({ profileId }) => profileId)).toEqual([
        'c',
        'a',
        'b',
    ]);
});

test('the ranking does not depend on the input order', () => {
    fc.assert(
        fc.property(forTimeScores, (scores) => {
            expect(rankScores(FOR_TIME_WORKOUT, [...scores].reverse())).toEqual(
                rankScores(FOR_TIME_WORKOUT, scores),
            );
        }),
    );
});

test('no capped score ranks above a finisher', () => {
    fc.assert(
        fc.property(forTimeScores, (scores) => {
            const finisherCount = scores.filter(({ finished }) => finished).length;
            expect(
                rankScores(FOR_TIME_WORKOUT, scores)
                    .slice(0, finisherCount)
                    .every(({ finished }) => finished),
            ).toBe(true);
        }),
    );
});

describe('leaderboard rows', () => {
    const buildRoundsScore = (profileId, rounds, submittedAt = 1) =>
        buildScore({ profileId, result: createAmrapResult(rounds, 0), submittedAt });

    test('the row that wins a tie says why', () => {
        const rows = buildLeaderboardRows({
            duel: buildDuel(),
            participants: ['sam', 'jo', 'tess'].map((profileId) => buildParticipant({ profileId })),
            scores: [buildRoundsScore('jo', 5, 2), buildRoundsScore('tess', 5, 1)],
        });
        expect(rows).toMatchObject([
            { name: 'tess', rank: 1, tieReason: 'tie: posted first', isWinner: false },
            { name: 'jo', rank: 2, tieReason: null },
            { name: 'sam', rank: null },
        ]);
    });

    test('the crown stays with a deleted winner', () => {
        const rows = buildLeaderboardRows({
            duel: buildDuel({ status: 'closed' }),
            participants: [
                buildParticipant({ profileId: 'jo', finalRank: 2 }),
                buildParticipant({ profileId: null, finalRank: 1 }),
            ],
            scores: [buildRoundsScore('jo', 5)],
        });
        expect(rows).toMatchObject([
            { name: 'Former athlete', score: null, isWinner: true },
            { name: 'jo', isWinner: false },
        ]);
    });

    test('a single score wins nothing', () => {
        const [row] = buildLeaderboardRows({
            duel: buildDuel({ status: 'closed' }),
            participants: [buildParticipant({ profileId: 'jo', finalRank: 1 })],
            scores: [buildRoundsScore('jo', 5)],
        });
        expect(row.isWinner).toBe(false);
    });
});
