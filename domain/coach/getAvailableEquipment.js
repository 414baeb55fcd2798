import { NO_EQUIPMENT } from '../workouts/constants.js';

/** Returns the items that the checked `equipment` chips offer; "none" excludes the rest. */
export default function getAvailableEquipment(equipment) {
    return equipment.includes(NO_EQUIPMENT) ? [] : equipment;
}
