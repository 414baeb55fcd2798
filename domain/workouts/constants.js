export const AMRAP = 'AMRAP';
export const FOR_TIME = 'FOR_TIME';
export const FORMATS = [AMRAP, FOR_TIME];
export const FORMAT_LABELS = { [AMRAP]: 'AMRAP', [FOR_TIME]: 'For Time' };

export const EMPHASES = ['cardio', 'heavy', 'bodyweight'];
export const QUANTITY_UNITS = ['reps', 'cal', 'm', 'sec'];
export const LOAD_UNITS = ['kg', 'lb'];
export const WORKOUT_SOURCES = ['ai', 'manual'];

export const NO_EQUIPMENT = 'none';
export const EQUIPMENT = [
    'barbell',
    'dumbbells',
    'kettlebell',
    'rower',
    'bike',
    'ski erg',
    'pull-up bar',
    'box',
    'wall ball',
    'jump rope',
    NO_EQUIPMENT,
];

export const KG_PER_LB = 0.45359237;
export const METRES_PER_REP = 10;
