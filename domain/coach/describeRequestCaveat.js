import { BODYWEIGHT_APPARATUS, FREE_WEIGHTS } from './equipmentGroups.js';
import getAvailableEquipment from './getAvailableEquipment.js';

/** Returns a sentence on how `emphasis` and `equipment` limit each other, or null. */
export default function describeRequestCaveat({ equipment, emphasis }) {
    const available = getAvailableEquipment(equipment);
    if (emphasis === 'heavy' && !available.some((item) => FREE_WEIGHTS.includes(item))) {
        return 'With nothing heavy to lift, you’ll get hard bodyweight strength work.';
    }
    if (emphasis !== 'bodyweight') return null;
    return available.every((item) => BODYWEIGHT_APPARATUS.includes(item))
        ? 'Bodyweight workouts use no external load.'
        : 'Bodyweight workouts use no external load, so weights and machines are left out.';
}
