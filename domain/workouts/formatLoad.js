import { getDisplayLoads } from './convertLoad.js';

/** Formats the loads of `line` as "43/29 kg"; returns null for an unloaded line. */
export default function formatLoad(workout, line, displayUnit) {
    const unit = displayUnit ?? workout.loadUnit;
    const loads = getDisplayLoads(line, workout.loadUnit, unit);
    return loads.length > 0 ? `${loads.join('/')} ${unit}` : null;
}
