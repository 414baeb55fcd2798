import listPerformedLines from '../../../domain/coach/listPerformedLines.js';
import workoutSchema from '../../../domain/workouts/workoutSchema.js';
import planSample from './support/planSample.js';

// Rep counts and 95th-percentile totals of the workouts in github.com/dgurkaynak/wod-generator.
const USUAL_REP_COUNTS = [1, 3, 5, 6, 7, 8, 9, 10, 12, 15, 20, 21, 25, 30, 40, 50];
const VOLUME_CEILINGS = [
    [/^Run$/, 4000, 'm'],
    [/^Row$/, 3500, 'm'],
    [/^Row$/, 200, 'cal'],
    [/pull-up|chin-up/i, 150, 'reps'],
    [/toes-to-bar/i, 100, 'reps'],
    [/push-up/i, 200, 'reps'],
    [/burpee/i, 120, 'reps'],
    [/air squat/i, 300, 'reps'],
    [/sit-up/i, 200, 'reps'],
    [/box jump/i, 150, 'reps'],
    [/double-under/i, 355, 'reps'],
    [/wall ball/i, 150, 'reps'],
    [/swing/i, 150, 'reps'],
    [/thruster/i, 102, 'reps'],
    [/deadlift/i, 100, 'reps'],
    [/clean/i, 105, 'reps'],
    [/snatch/i, 89, 'reps'],
];
const STANDARD_LOADS_KG = {
    barbell: ['34/25', '43/29', '52/34', '61/43', '84/57', '102/70'],
    kettlebell: ['24/16', '32/24'],
    dumbbells: ['22.5/15'],
    'wall ball': ['9/6'],
};

const plans = planSample(2000);
const allLines = plans.flatMap(({ lines }) => lines);

const getShare = (items, predicate) => items.filter(predicate).length / items.length;
const filterPlans = (field, value) => plans.filter(({ request }) => request[field] === value);
const hasLoad = ({ lines }) => lines.some(({ loadKg }) => loadKg);
const listNeededEquipment = (lines) => lines.flatMap(({ movement }) => movement.equipment);

/** Returns the first workout among `candidates` that fails `predicate`. */
const findViolation = (candidates, predicate) =>
    candidates.find((plan) => !predicate(plan))?.workout;

describe('every workout', () => {
    test('passes the schema unchanged', () => {
        plans.forEach(({ workout }) => expect(workoutSchema.parse(workout)).toEqual(workout));
    });

    test('has the requested emphasis, format and duration', () => {
        plans.forEach(({ request: { emphasis, format, durationSec }, workout }) => {
            expect(workout).toMatchObject({ emphasis, format, durationSec, source: 'ai' });
        });
    });

    test('needs no unchecked equipment', () => {
        const isCovered = ({ request, lines }) =>
            listNeededEquipment(lines).every((item) => request.equipment.includes(item));
        expect(findViolation(plans, isCovered)).toBeUndefined();
    });

    test('lists exactly the equipment that it needs', () => {
        plans.forEach(({ workout, lines }) => {
            expect(new Set(workout.equipment)).toEqual(new Set(listNeededEquipment(lines)));
        });
    });

    test('changes pattern on each line, also from one round into the next', () => {
        const alternatesPatterns = ({ workout, lines }) =>
            listPerformedLines({ lines }, workout.rounds ?? 2)
                .map(({ movement }) => movement.patterns[0])
                .every((pattern, index, patterns) => pattern !== patterns[index - 1]);
        expect(findViolation(plans, alternatesPatterns)).toBeUndefined();
    });

    test.each(VOLUME_CEILINGS)('keeps %s within %i %s', (namePattern, ceiling, unit) => {
        const volumes = plans.map(({ lines, roundCount }) => {
            const matches = lines.filter(
                (line) => line.unit === unit && namePattern.test(line.name),
            );
            return listPerformedLines({ lines: matches }, Math.ceil(roundCount)).reduce(
                (sum, { quantity }) => sum + quantity,
                0,
            );
        });
        expect(Math.max(...volumes)).toBeGreaterThan(0);
        expect(Math.max(...volumes)).toBeLessThanOrEqual(ceiling);
    });

    test('starts with a movement that needs no skill', () => {
        expect(
            findViolation(plans, ({ lines }) => lines[0].movement.skill === 'basic'),
        ).toBeUndefined();
    });

    test('has no elite skill', () => {
        expect(allLines.find(({ movement }) => movement.skill === 'elite')).toBeUndefined();
    });

    test('has at most one free weight, at one load', () => {
        const hasOneLoad = ({ lines }) => {
            const lifts = lines.filter(
                ({ loadKg, movement }) => loadKg && movement.equipment[0] !== 'wall ball',
            );
            return new Set(lifts.map((line) => line.movement.equipment[0] + line.loadKg)).size <= 1;
        };
        expect(findViolation(plans, hasOneLoad)).toBeUndefined();
    });

    test('uses the standard load pairs of each implement', () => {
        allLines
            .filter(({ loadKg }) => loadKg)
            .forEach(({ movement, loadKg, altLoadKg }) => {
                expect(STANDARD_LOADS_KG[movement.equipment[0]]).toContain(
                    `${loadKg}/${altLoadKg}`,
                );
            });
    });

    test('gives one-sided movements even rep counts', () => {
        const repCounts = allLines
            .filter(({ movement }) => movement.isAlternating)
            .flatMap((line) => line.quantities ?? line.quantity);
        expect(getShare(repCounts, (count) => count % 2 === 0)).toBe(1);
    });
});

test('at least 98% use offered equipment, the bodyweight emphasis aside', () => {
    const equipped = plans.filter(
        ({ request }) => request.emphasis !== 'bodyweight' && request.equipment.length > 0,
    );
    expect(
        getShare(equipped, ({ workout }) => workout.equipment.length > 0),
    ).toBeGreaterThanOrEqual(0.98);
});

test('at least 90% of rep counts are ones that coaches use', () => {
    const repCounts = allLines
        .filter(({ unit }) => unit === 'reps')
        .flatMap((line) => line.quantities ?? line.quantity)
        .filter((count) => count > 0);
    expect(getShare(repCounts, (count) => USUAL_REP_COUNTS.includes(count))).toBeGreaterThanOrEqual(
        0.9,
    );
});

test('at least 95% of For Time workouts are predicted at 60 to 95% of the cap', () => {
    const fitsCap = ({ timeSec, workout: { durationSec } }) =>
        timeSec >= 0.6 * durationSec && timeSec <= 0.95 * durationSec;
    expect(getShare(filterPlans('format', 'FOR_TIME'), fitsCap)).toBeGreaterThanOrEqual(0.95);
});

test('at least 90% of AMRAP rounds are predicted at 1 to 5 minutes', () => {
    const roundsSec = filterPlans('format', 'AMRAP').map(
        ({ workout, roundCount }) => workout.durationSec / roundCount,
    );
    expect(
        getShare(roundsSec, (roundSec) => roundSec >= 60 && roundSec <= 300),
    ).toBeGreaterThanOrEqual(0.9);
});

test.each([
    ['couplets', ({ workout }) => workout.lines.length === 2],
    ['triplets', ({ workout }) => workout.lines.length === 3],
    ['chippers', ({ workout }) => workout.rounds === 1],
    ['rep schemes', ({ lines }) => lines.some(({ quantities }) => quantities?.every(Boolean))],
])('at least 10%% of For Time workouts are %s', (_, predicate) => {
    expect(getShare(filterPlans('format', 'FOR_TIME'), predicate)).toBeGreaterThanOrEqual(0.1);
});

describe('the emphasis', () => {
    const hasHeavyLift = ({ lines }) =>
        lines.some(({ movement, loadKg }) => movement.heavyKg.includes(loadKg));
    const hasEquipment = ({ request }, pattern) =>
        request.equipment.some((item) => pattern.test(item));
    const hasFreeWeight = (plan) => hasEquipment(plan, /barbell|dumbbells|kettlebell/);

    test('bodyweight has no external load', () => {
        expect(getShare(filterPlans('emphasis', 'bodyweight'), hasLoad)).toBe(0);
    });

    test('cardio has no heavy lift', () => {
        expect(getShare(filterPlans('emphasis', 'cardio'), hasHeavyLift)).toBe(0);
    });

    test('cardio with a machine has a cyclic movement', () => {
        const withMachine = filterPlans('emphasis', 'cardio').filter((plan) =>
            hasEquipment(plan, /rower|bike|ski erg/),
        );
        const hasCardio = ({ lines }) =>
            lines.some(({ movement }) => movement.patterns[0] === 'cardio');
        expect(getShare(withMachine, hasCardio)).toBe(1);
    });

    test('heavy with a free weight has a heavy lift', () => {
        expect(getShare(filterPlans('emphasis', 'heavy').filter(hasFreeWeight), hasHeavyLift)).toBe(
            1,
        );
    });

    test('heavy with nothing to lift has two or more bodyweight strength movements', () => {
        const unloaded = filterPlans('emphasis', 'heavy').filter((plan) => !hasFreeWeight(plan));
        const isStrengthWork = ({ lines }) =>
            lines.filter(({ movement }) => movement.roles.includes('strength')).length >= 2;
        expect(getShare(unloaded, isStrengthWork)).toBe(1);
    });
});
