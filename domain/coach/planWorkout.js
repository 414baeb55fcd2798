import getLoadPair from './catalogue/getLoadPair.js';
import { BODYWEIGHT_APPARATUS } from './equipmentGroups.js';
import getAvailableEquipment from './getAvailableEquipment.js';
import listEquipment from './listEquipment.js';
import buildNote from './planner/buildNote.js';
import buildTitle from './planner/buildTitle.js';
import searchDrafts from './planner/searchDrafts.js';

function buildWorkoutLine({ movement, quantity, quantities, unit, loadKg }, order) {
    const altLoadKg = getLoadPair(loadKg)?.kg[1] ?? null;
    return {
        name: movement.name,
        quantity,
        quantities: quantities && [...quantities],
        unit,
        loadKg,
        altLoadKg,
        order,
    };
}

/** Plans a workout in the form that workoutSchema outputs. `random` behaves like Math.random. */
export default function planWorkout({ equipment, emphasis, format, durationSec }, random) {
    const usableEquipment = getAvailableEquipment(equipment).filter(
        (item) => emphasis !== 'bodyweight' || BODYWEIGHT_APPARATUS.includes(item),
    );
    const draft = searchDrafts(
        { equipment: usableEquipment, emphasis, format, durationSec },
        random,
    );
    const movements = draft.lines.map(({ movement }) => movement);
    return {
        title: buildTitle(draft, random),
        format,
        durationSec,
        rounds: draft.rounds,
        emphasis,
        equipment: listEquipment(movements),
        source: 'ai',
        loadUnit: 'kg',
        note: buildNote(movements),
        lines: draft.lines.map(buildWorkoutLine),
    };
}
