import apparatusMovements from './apparatusMovements.js';
import barbellMovements from './barbellMovements.js';
import bodyweightMovements from './bodyweightMovements.js';
import cardioMovements from './cardioMovements.js';
import dumbbellMovements from './dumbbellMovements.js';
import kettlebellMovements from './kettlebellMovements.js';
import oddObjectMovements from './oddObjectMovements.js';

/** Every known Movement (see defineMovements.js). Paces and classes are model-labelled. */
const movements = [
    ...cardioMovements,
    ...bodyweightMovements,
    ...apparatusMovements,
    ...barbellMovements,
    ...dumbbellMovements,
    ...kettlebellMovements,
    ...oddObjectMovements,
];

export default movements;
