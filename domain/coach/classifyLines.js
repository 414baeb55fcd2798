import findMovement from './catalogue/findMovement.js';
import { MACHINES } from './equipmentGroups.js';
import listEquipment from './listEquipment.js';

const MIN_HEAVY_INTENSITY = 0.55;

function isHeavyLine({ movement, loadKg }) {
    if (!movement?.oneRepMaxKg) return false;
    const minHeavyKg = Math.min(MIN_HEAVY_INTENSITY * movement.oneRepMaxKg, ...movement.heavyKg);
    // Rounding lets 70 lb (31.75 kg) count as a 32 kg kettlebell.
    return Math.round(loadKg ?? movement.standardKg) >= minHeavyKg;
}

function classifyEmphasis(lines, equipment) {
    if (lines.some(isHeavyLine)) return 'heavy';
    const hasLoad = lines.some(({ movement, loadKg }) => loadKg || movement?.standardKg);
    const hasMachine = equipment.some((item) => MACHINES.includes(item));
    const isAllCardio = lines.every(({ movement }) => movement?.patterns.includes('cardio'));
    return hasLoad || hasMachine || isAllCardio ? 'cardio' : 'bodyweight';
}

/** Returns `{ emphasis, equipment }` for hand-built `lines`, which may name unknown movements. */
export default function classifyLines(lines) {
    const resolvedLines = lines.map((line) => ({ ...line, movement: findMovement(line) }));
    const equipment = listEquipment(resolvedLines.map((line) => line.movement).filter(Boolean));
    return { emphasis: classifyEmphasis(resolvedLines, equipment), equipment };
}
