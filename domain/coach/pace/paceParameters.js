/** The pace model's global parameters; docs/coach.md describes their calibration. */
const paceParameters = {
    // A rep at the one-rep maximum takes this much longer than an unloaded one, as a fraction.
    loadSlowdown: 0.7,
    // Rest taken per maximal set of work, at a fatigue of one maximal set.
    restSec: 50,
    // Time constant of the exponential decay of local fatigue.
    recoverySec: 140,
    // Fraction of a movement's fatigue that its other patterns receive.
    secondaryFatigueShare: 0.5,
    // Time to change movements, and the extra time to get on or pick up equipment.
    transitionSec: 2,
    equipmentSetupSec: 3,
    // Efforts longer than sprintSec slow down by a power law, as in Riegel's formula.
    sprintSec: 120,
    enduranceExponent: 1.1,
};

export default paceParameters;
