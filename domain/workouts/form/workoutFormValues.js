import formatDuration from '../../time/formatDuration.js';
import { AMRAP } from '../constants.js';
import { getDisplayLoads } from '../convertLoad.js';
import parseLineLoads from './parseLineLoads.js';

// The editor's values are the text as typed. `original` holds a line's loads from before a unit switch.
export const EMPTY_LINE = {
    name: '',
    amount: '',
    unit: null,
    load: '',
    altLoad: '',
    original: null,
};

export function createEmptyFormValues(loadUnit) {
    return {
        title: '',
        format: AMRAP,
        duration: '12',
        rounds: '',
        note: '',
        source: 'manual',
        loadUnit,
        lines: [EMPTY_LINE],
    };
}

function toLoadTexts(loads, fromUnit, toUnit) {
    const [load = '', altLoad = ''] = getDisplayLoads(loads, fromUnit, toUnit).map(String);
    return { load, altLoad };
}

export function toWorkoutFormValues(workout) {
    const { title, format, durationSec, rounds, note, source, loadUnit, lines } = workout;
    const hasRepScheme = lines.some(({ quantities }) => quantities);
    return {
        title,
        format,
        duration: durationSec % 60 === 0 ? String(durationSec / 60) : formatDuration(durationSec),
        rounds: hasRepScheme ? '' : String(rounds ?? ''),
        note: note ?? '',
        source,
        loadUnit,
        lines: lines.map((line) => ({
            ...EMPTY_LINE,
            name: line.name,
            amount: line.quantities?.join('-') ?? String(line.quantity),
            unit: line.unit,
            ...toLoadTexts(line, loadUnit, loadUnit),
        })),
    };
}

function convertLoadTexts(line, fromUnit, toUnit) {
    const loads = parseLineLoads(line, fromUnit);
    const isConvertible = loads.invalidFields.length === 0 && loads.loadKg !== null;
    return isConvertible
        ? toLoadTexts(loads, loads.loadUnit, toUnit)
        : { load: line.load, altLoad: line.altLoad };
}

function convertLine(line, fromUnit, toUnit) {
    const { load, altLoad, original } = line;
    const convertedOriginal = original && convertLoadTexts(original, toUnit, fromUnit);
    const isUnedited = convertedOriginal?.load === load && convertedOriginal?.altLoad === altLoad;
    if (isUnedited) return { ...line, ...original, original: null };
    return { ...line, ...convertLoadTexts(line, fromUnit, toUnit), original: { load, altLoad } };
}

/** Converts the loads in `values` to `loadUnit`. Switching back restores exactly what was typed. */
export function switchLoadUnit(values, loadUnit) {
    if (values.loadUnit === loadUnit) return values;
    return {
        ...values,
        loadUnit,
        lines: values.lines.map((line) => convertLine(line, values.loadUnit, loadUnit)),
    };
}
