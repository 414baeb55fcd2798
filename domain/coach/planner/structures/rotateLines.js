const ROTATION_PROBABILITY = 0.4;

/** Moves the first line to the end if it needs a skill, and sometimes for variety. */
export default function rotateLines(lines, random) {
    const [first, ...others] = lines;
    if (others[0].movement.skill !== 'basic') return lines;
    const shouldRotate = first.movement.skill !== 'basic' || random() < ROTATION_PROBABILITY;
    return shouldRotate ? [...others, first] : lines;
}
