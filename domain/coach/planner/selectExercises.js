import listEquipment from '../listEquipment.js';
import { pickWeightedItem } from './sampling.js';

const MAX_EQUIPMENT_COUNT = 3;
// A limiting pattern may come back only after this many other lines.
const PATTERN_GAP = 3;

const sharesPattern = (first, second) =>
    first.movement.patterns.some((pattern) => second.movement.patterns.includes(pattern));

function canCombine(first, second) {
    if (first.movement.family === second.movement.family) return false;
    if (first.movement.skill !== 'basic' && second.movement.skill !== 'basic') return false;
    // Each implement has its own loads, so one load also means one implement and no plate changes.
    return !first.loadKg || !second.loadKg || first.loadKg === second.loadKg;
}

function canAppend(selected, exercise, isLast) {
    const { movement } = exercise;
    // An athlete who lacks a skill still scores on the first line.
    if (selected.length === 0) return movement.skill === 'basic' && movement.unit !== 'sec';
    return (
        !sharesPattern(selected[selected.length - 1], exercise) &&
        !(isLast && sharesPattern(selected[0], exercise)) &&
        selected.every((other) => canCombine(other, exercise)) &&
        selected
            .slice(-PATTERN_GAP)
            .every((other) => other.movement.patterns[0] !== movement.patterns[0]) &&
        listEquipment([movement, ...selected.map((other) => other.movement)]).length <=
            MAX_EQUIPMENT_COUNT
    );
}

/** Picks one of `exercises` for each of `slots`, a list of roles; null if a slot can't be filled. */
export default function selectExercises(exercises, slots, random) {
    const selected = [];
    for (const roles of slots) {
        const isLast = selected.length === slots.length - 1;
        const candidates = exercises.filter(
            (exercise) => roles.includes(exercise.role) && canAppend(selected, exercise, isLast),
        );
        if (candidates.length === 0) return null;
        selected.push(pickWeightedItem(candidates, random));
    }
    return selected;
}
