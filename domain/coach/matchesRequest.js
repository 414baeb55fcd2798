import findMovement from './catalogue/findMovement.js';
import getAvailableEquipment from './getAvailableEquipment.js';

export default function matchesRequest(workout, { equipment, format, durationSec }) {
    const available = getAvailableEquipment(equipment);
    const isAvailable = (item) => available.includes(item);
    return (
        workout.format === format &&
        workout.durationSec === durationSec &&
        getAvailableEquipment(workout.equipment).every(isAvailable) &&
        // The catalogue decides what a line needs, so an unknown movement is rejected too.
        workout.lines.every((line) => findMovement(line)?.equipment.every(isAvailable))
    );
}
