import parseLoad, { detectLoadUnit } from '../../input/parseLoad.js';

function splitLoadPair({ load, altLoad }) {
    const parts = load.split('/');
    return parts.length === 2 && altLoad.trim() === '' ? parts : [load, altLoad];
}

/** Parses a form line's two load fields. "43/29" in the first fills both, and a typed unit covers both. */
export default function parseLineLoads(line, defaultUnit) {
    const texts = splitLoadPair(line);
    const loadUnit = detectLoadUnit(texts[0]) ?? detectLoadUnit(texts[1]) ?? defaultUnit;
    const loadsKg = texts.map((text) => (text.trim() === '' ? 0 : parseLoad(text, loadUnit)));
    return {
        loadKg: loadsKg[0] || null,
        altLoadKg: loadsKg[1] || null,
        loadUnit,
        invalidFields: ['load', 'altLoad'].filter((_, index) => loadsKg[index] === null),
    };
}
