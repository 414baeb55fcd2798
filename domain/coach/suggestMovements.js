import findMovement from './catalogue/findMovement.js';
import getLoadPair from './catalogue/getLoadPair.js';
import movements from './catalogue/movements.js';
import tokenizeName from './catalogue/tokenizeName.js';

const DEFAULT_LIMIT = 5;

const SEARCH_INDEX = [...movements]
    .sort((first, second) => second.frequency - first.frequency)
    .map((movement) => ({
        movement,
        nameWords: tokenizeName(movement.name),
        aliasWords: movement.aliases.map(tokenizeName),
    }));

/** Returns up to `limit` matches `{ name, loads }` for a partly typed name, best first. */
export default function suggestMovements(text, limit = DEFAULT_LIMIT) {
    const typedWords = tokenizeName(text);
    const exactMatch = findMovement({ name: text });
    const hasTypedPrefix = (words) => words.join('').startsWith(typedWords.join(''));
    const hasTypedWords = (words) =>
        typedWords.every((typedWord) => words.some((word) => word.startsWith(typedWord)));
    const matchers = [
        ({ movement }) => movement === exactMatch,
        ({ nameWords }) => hasTypedPrefix(nameWords),
        ({ nameWords }) => hasTypedWords(nameWords),
        ({ aliasWords }) =>
            aliasWords.some((words) => hasTypedPrefix(words) || hasTypedWords(words)),
    ];
    const matches = new Set(matchers.flatMap((matcher) => SEARCH_INDEX.filter(matcher)));
    return [...matches].slice(0, limit).map(({ movement }) => ({
        name: movement.name,
        loads: getLoadPair(movement.standardKg),
    }));
}
