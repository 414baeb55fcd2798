import movements from './movements.js';
import tokenizeName from './tokenizeName.js';

const PARENTHESES = /\([^)]*\)?/g;
const MEASUREMENT = /^\d*(kg|lb|in|inch|cm|ft|foot|m|km|k|pood|cal|calorie|rep|meter|metre)?$/;
// Dropped one group after another, so that the most specific catalogue name wins.
const QUALIFIER_GROUPS = [
    [
        'the',
        'a',
        'with',
        'max',
        'heavy',
        'light',
        'unbroken',
        'weighted',
        'alternating',
        'alt',
        'kipping',
        'butterfly',
        'synchro',
        'each',
        'load',
        'per',
        'left',
        'right',
    ],
    ['walking', 'lateral', 'strict', 'single', 'one', 'two', 'double', 'dual', 'arm', 'side'],
    ['barbell', 'plate', 'step'],
];

const listWords = (name) => tokenizeName(name).filter((word) => !MEASUREMENT.test(word));
const buildKey = (words) => [...words].sort().join(' ');

const MOVEMENT_BY_KEY = new Map(
    movements.flatMap((movement) =>
        [movement.name, ...movement.aliases].map((name) => [buildKey(listWords(name)), movement]),
    ),
);

function findByName(name) {
    let words = listWords(name);
    for (const qualifiers of QUALIFIER_GROUPS) {
        if (MOVEMENT_BY_KEY.has(buildKey(words))) break;
        words = words.filter((word) => !qualifiers.includes(word));
    }
    return MOVEMENT_BY_KEY.get(buildKey(words));
}

/** Returns the catalogue's Movement for a workout line, or null if its `name` is unknown. */
export default function findMovement({ name, loadKg }) {
    const movement = findByName(name) ?? findByName(name.replace(PARENTHESES, ' '));
    if (!movement) return null;
    return loadKg && movement.loadedName ? findByName(movement.loadedName) : movement;
}
