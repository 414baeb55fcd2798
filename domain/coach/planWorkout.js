import { AMRAP } from '../workouts/constants.js';
import getRepsPerRound from '../workouts/repsPerRound.js';
import getLoadPair from './catalogue/getLoadPair.js';
import { BODYWEIGHT_APPARATUS } from './equipmentGroups.js';
import getAvailableEquipment from './getAvailableEquipment.js';
import listEquipment from './listEquipment.js';
import convertQuantity from './pace/convertQuantity.js';
import { convertClockToWorkSec } from './pace/endurance.js';
import simulateWorkout from './pace/simulateWorkout.js';
import getSlots from './planner/getSlots.js';
import getVolumeLimits from './planner/getVolumeLimits.js';
import listExercises from './planner/listExercises.js';
import { pickItem, pickWeightedItem } from './planner/sampling.js';
import selectExercises from './planner/selectExercises.js';
import structures from './planner/structures.js';

const MAX_DRAFT_COUNT = 2000;

function isAcceptable(draft) {
    const { timeSec, totalReps } = simulateWorkout(draft);
    const roundCount = draft.rounds ?? totalReps / getRepsPerRound(draft);
    const isWithinCeilings = draft.lines.every((line) => {
        const quantity =
            line.quantities?.reduce((sum, value) => sum + value) ??
            line.quantity * Math.ceil(roundCount);
        return convertQuantity({ ...line, quantity }) <= getVolumeLimits(line).maxTotal;
    });
    const roundSec = draft.durationSec / roundCount;
    const capShare = timeSec / draft.durationSec;
    return (
        isWithinCeilings &&
        (draft.format === AMRAP
            ? roundSec >= 65 && roundSec <= 290 && roundCount >= 3
            : capShare >= 0.68 && capShare <= 0.9)
    );
}

/** Plans a workout for a generation request. `random` behaves like Math.random. */
export default function planWorkout({ equipment, emphasis, format, durationSec }, random) {
    const usable = getAvailableEquipment(equipment).filter(
        (item) => emphasis !== 'bodyweight' || BODYWEIGHT_APPARATUS.includes(item),
    );
    const exercises = listExercises(usable);
    for (let draftIndex = 0; draftIndex < MAX_DRAFT_COUNT; draftIndex += 1) {
        const structure = pickWeightedItem(
            structures.filter((item) => item.format === format),
            random,
        );
        const lineCount =
            pickItem(durationSec <= 900 ? [2, 3] : [3, 4, 5], random) + structure.extraLineCount;
        const selected = selectExercises(
            exercises,
            getSlots(emphasis, exercises).slice(0, lineCount),
            random,
        );
        if (!selected) continue;
        const used = listEquipment(selected.map(({ movement }) => movement));
        if (usable.length > 0 && used.length === 0) continue;
        const shared = selected.map((exercise) => ({
            ...exercise,
            timeShare: exercise.role === emphasis ? 2 : 1,
        }));
        const draft = structure.build(shared, convertClockToWorkSec(durationSec * 0.75), random);
        if (!draft || !isAcceptable({ ...draft, format, durationSec })) continue;
        return {
            title: `${pickItem(['Iron', 'Redline', 'Gravity'], random)} ${pickItem(['Storm', 'Grind', 'Express'], random)}`,
            format,
            durationSec,
            rounds: draft.rounds,
            emphasis,
            equipment: used,
            source: 'ai',
            loadUnit: 'kg',
            note:
                [
                    ...new Set(selected.map(({ movement }) => movement.standard).filter(Boolean)),
                ].join(' ') || null,
            lines: draft.lines.map(({ movement, quantity, quantities, unit, loadKg }, order) => ({
                name: movement.name,
                quantity,
                quantities,
                unit,
                loadKg,
                altLoadKg: getLoadPair(loadKg)?.kg[1] ?? null,
                order,
            })),
        };
    }
    throw new Error(`No acceptable workout in ${MAX_DRAFT_COUNT} drafts.`);
}
