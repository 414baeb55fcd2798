import { EQUIPMENT } from '../workouts/constants.js';

/** Returns the equipment chips that `movements` need, in chip order. */
export default function listEquipment(movements) {
    return EQUIPMENT.filter((item) => movements.some(({ equipment }) => equipment.includes(item)));
}
