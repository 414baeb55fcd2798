import paceParameters from './paceParameters.js';

function scaleDuration(durationSec, exponent) {
    const { sprintSec } = paceParameters;
    return durationSec <= sprintSec
        ? durationSec
        : sprintSec * (durationSec / sprintSec) ** exponent;
}

/** Returns the clock time of work that would take `workSec` if a sprint pace could be held. */
export function convertWorkToClockSec(workSec) {
    return scaleDuration(workSec, paceParameters.enduranceExponent);
}

/** The inverse of convertWorkToClockSec. */
export function convertClockToWorkSec(clockSec) {
    return scaleDuration(clockSec, 1 / paceParameters.enduranceExponent);
}
