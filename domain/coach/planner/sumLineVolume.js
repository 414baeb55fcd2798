import convertQuantity from '../pace/convertQuantity.js';

/** Returns the quantity of `line` over `roundCount` rounds, in the unit of its movement. */
export default function sumLineVolume({ movement, quantity, quantities, unit }, roundCount) {
    const total = quantities?.reduce((sum, value) => sum + value) ?? quantity * roundCount;
    return convertQuantity({ movement, quantity: total, unit });
}
