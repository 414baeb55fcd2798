const usesLimitingPattern = (movement, other) => movement.patterns.includes(other.patterns[0]);

/** Returns whether either exercise uses the pattern that limits the other. */
export default function sharesPattern({ movement: first }, { movement: second }) {
    return usesLimitingPattern(first, second) || usesLimitingPattern(second, first);
}
