import countFaults from './countFaults.js';
import draftWorkout from './draftWorkout.js';
import getSlots from './getSlots.js';
import { pickWeightedItem } from './sampling.js';
import listStructures from './structures/listStructures.js';

const MAX_DRAFT_COUNT = 500;

/** Returns the first random draft without a fault or, failing that, the one with the fewest. */
export default function searchDrafts(request, random) {
    const slots = getSlots(request.emphasis, request.equipment);
    const structures = listStructures(request);
    let bestDraft = null;
    let minFaultCount = Infinity;

    for (let index = 0; index < MAX_DRAFT_COUNT && minFaultCount > 0; index += 1) {
        const draft = draftWorkout(request, pickWeightedItem(structures, random), slots, random);
        const faultCount = draft ? countFaults(draft, request) : Infinity;
        if (faultCount < minFaultCount) {
            bestDraft = draft;
            minFaultCount = faultCount;
        }
    }
    return bestDraft ?? draftWorkout(request, structures[0], slots, random);
}
