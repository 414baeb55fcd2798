const WORD = /[^\s.,:;!?/()@#*"”_\u2010-\u2015-]+/g;
const EXPANSIONS = new Map(
    Object.entries({
        bb: 'barbell',
        db: 'dumbbell',
        dumbell: 'dumbbell',
        kb: 'kettlebell',
        kettleball: 'kettlebell',
        hs: 'handstand',
        oh: 'overhead',
        med: 'medicine',
        medball: 'medicine ball',
        mb: 'medicine ball',
        wallball: 'wall ball',
        dl: 'deadlift',
        pullup: 'pull up',
        pushup: 'push up',
        pressup: 'press up',
        situp: 'sit up',
        chinup: 'chin up',
        stepup: 'step up',
        muscleup: 'muscle up',
        getup: 'get up',
        vup: 'v up',
        jumpover: 'jump over',
        stepover: 'step over',
        doubleunder: 'double under',
        carrie: 'carry',
    }),
);

function singularizeWord(word) {
    // "KBS" abbreviates the swing; it is not the plural of "KB".
    if (word === 'kbs') return word;
    return word.replace(/(ch|sh|ss)es?$/, '$1').replace(/(.[^s])s$/, '$1');
}

/** Splits a movement name into lower-case singular words, with abbreviations expanded. */
export default function tokenizeName(name) {
    const words =
        name.toLowerCase().replace(/['’]/g, '').replace(/[&+]/g, ' and ').match(WORD) ?? [];
    return words.map(singularizeWord).flatMap((word) => (EXPANSIONS.get(word) ?? word).split(' '));
}
