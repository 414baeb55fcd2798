import evaluateScoreBadges from '../../../domain/badges/evaluateScoreBadges.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../../domain/scores/scoreResult.js';
import {
    buildAmrapWorkout,
    buildForTimeWorkout,
    buildParticipant,
} from '../../support/fixtures.js';

function getBadges({
    workout = buildForTimeWorkout(),
    result = createFinishedResult(600),
    utcTime = '12:00',
    utcOffsetMin = 0,
}) {
    const score = { ...result, submittedAt: Date.parse(`2027-03-10T${utcTime}Z`) };
    const participant = buildParticipant({ profileId: 'rowan' });
    return evaluateScoreBadges({ workout, participant, score, utcOffsetMin }).badges;
}

test.each([
    ['21:59:59.999', 0, []],
    ['22:00', 0, ['night']],
    ['00:00', 0, ['night']],
    ['03:59:59.999', 0, ['night']],
    ['04:00', 0, []],
    ['16:29', 330, []],
    ['16:30', 330, ['night']],
    ['02:00', -480, []],
    ['06:00', -480, ['night']],
    ['13:59', 840, ['night']],
])('a score at %s UTC with an offset of %i min earns %j', (utcTime, utcOffsetMin, expected) => {
    expect(getBadges({ utcTime, utcOffsetMin })).toEqual(expected);
});

test.each([
    [479, 600, ['under-80']],
    [480, 600, []],
    [48, 61, ['under-80']],
    [49, 61, []],
])('a finish in %i s under a %i s cap earns %j', (timeSec, durationSec, expected) => {
    const workout = buildForTimeWorkout({ durationSec });
    expect(getBadges({ workout, result: createFinishedResult(timeSec) })).toEqual(expected);
});

test('a capped result does not earn under 80%', () => {
    expect(getBadges({ result: createCappedResult(10) })).toEqual([]);
});

test('an AMRAP result does not earn under 80%', () => {
    expect(getBadges({ workout: buildAmrapWorkout(), result: createAmrapResult(9, 0) })).toEqual(
        [],
    );
});
