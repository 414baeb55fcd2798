import { pickNumber, pickWeightedItem } from './sampling.js';
import sharesPattern from './sharesPattern.js';
import sumBy from './sumBy.js';

// A limiting pattern may come back only after this many other lines.
const PATTERN_GAP = 3;
// A hold takes every athlete the same time, so it may be only a small part of a race.
const MIN_LINES_BEFORE_HOLD = 3;
const TIME_SHARE_JITTER = [0.6, 1.4];
// Rounding quantities down leaves part of each volume ceiling unused.
const USABLE_VOLUME_SHARE = 0.9;

const usesBox = ({ movement }) => movement.equipment.includes('box');
const usesWallBall = ({ movement }) => movement.equipment.includes('wall ball');

function hasLiftConflict(first, second) {
    if (!first.loadKg || !second.loadKg) return false;
    if (sharesPattern(first, second)) return true;
    // No two implements share a load, so one load means one implement and no plate changes.
    return first.loadKg !== second.loadKg && !usesWallBall(first) && !usesWallBall(second);
}

function canCombine(first, second) {
    return (
        first.movement.family !== second.movement.family &&
        (first.movement.skill === 'basic' || second.movement.skill === 'basic') &&
        !(usesBox(first) && usesBox(second)) &&
        !hasLiftConflict(first, second)
    );
}

function canAppend(selected, exercise) {
    if (exercise.movement.unit === 'sec' && selected.length < MIN_LINES_BEFORE_HOLD) return false;
    if (selected.length === 0) return true;
    const [limitingPattern] = exercise.movement.patterns;
    return (
        !sharesPattern(selected[selected.length - 1], exercise) &&
        selected.every((other) => canCombine(other, exercise)) &&
        selected
            .slice(-PATTERN_GAP)
            .every(({ movement }) => movement.patterns[0] !== limitingPattern)
    );
}

function getCapacitySec(exercises) {
    return (
        USABLE_VOLUME_SHARE * sumBy(exercises, ({ limits, unitSec }) => limits.maxTotal * unitSec)
    );
}

/**
 * Fills `slots` in order and gives each exercise a `timeShare`. Stops at `minCount` exercises, or
 * later if it takes more to fill `workSec` within their volume ceilings.
 */
export default function selectExercises(slots, minCount, workSec, random) {
    const selected = [];
    for (const { candidates, timeShare } of slots) {
        const compatible = candidates.filter(({ exercise }) => canAppend(selected, exercise));
        if (compatible.length === 0) continue;
        selected.push({
            ...pickWeightedItem(compatible, random).exercise,
            timeShare: timeShare * pickNumber(TIME_SHARE_JITTER, random),
        });
        if (selected.length >= minCount && getCapacitySec(selected) >= workSec) break;
    }
    return selected;
}
