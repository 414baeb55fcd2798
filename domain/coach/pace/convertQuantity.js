/** Returns the `quantity` of a line in the unit of its `movement`. */
export default function convertQuantity({ movement, quantity, unit }) {
    if (unit === movement.unit) return quantity;
    if (unit === 'sec') return quantity / movement.paceSec;
    if (unit === 'm') return quantity / movement.metresPerRep;
    return movement.unit === 'm' ? quantity * movement.metresPerRep : quantity;
}
