import { EQUIPMENT, NO_EQUIPMENT } from './constants.js';

/** Adds or removes `toggledItem`. 'none' excludes every other item, and stands for an empty list. */
export default function toggleEquipment(equipment, toggledItem) {
    const isSelected = (item) =>
        item === toggledItem ? !equipment.includes(item) : equipment.includes(item);
    const selectedItems = EQUIPMENT.filter((item) => item !== NO_EQUIPMENT && isSelected(item));
    return toggledItem === NO_EQUIPMENT || selectedItems.length === 0
        ? [NO_EQUIPMENT]
        : selectedItems;
}
