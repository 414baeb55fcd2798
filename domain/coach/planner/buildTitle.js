import { pickItem } from './sampling.js';

const THEMES_BY_ROLE = {
    cardio: ['Redline', 'Wildfire', 'Turbo', 'Breakaway', 'Quicksilver', 'Jet Stream'],
    heavy: ['Iron', 'Anvil', 'Ironclad', 'Heavy Metal', 'Foundry', 'Freight Train'],
    strength: ['Granite', 'Bedrock', 'High-Tension', 'Hardwood', 'Gravity', 'Slow-Burn'],
    gymnastics: [
        'Bare-Bones',
        'Featherweight',
        'Free-Range',
        'Old-School',
        'Backyard',
        'No-Frills',
    ],
};
const THEMES_BY_EQUIPMENT = {
    barbell: ['Cold Steel', 'Steel Mill', 'Chalk Dust'],
    dumbbells: ['Double-Barrel', 'Twin Steel', 'Two-Fisted'],
    kettlebell: ['Cannonball', 'Cast-Iron', 'Bell Tower'],
    rower: ['Riptide', 'Whitewater', 'Upstream', 'Regatta'],
    bike: ['Headwind', 'Cyclone', 'Flywheel', 'Velodrome'],
    'ski erg': ['Whiteout', 'Avalanche', 'Nordic', 'Black Diamond'],
    'jump rope': ['Whiplash', 'Live Wire', 'Whirlwind'],
    'pull-up bar': ['Hang Time', 'High Bar'],
    box: ['Liftoff', 'Springboard'],
};
const NOUNS_BY_STRUCTURE = {
    amrap: ['Loop', 'Carousel', 'Orbit', 'Rumble', 'Shift', 'Rally', 'Replay'],
    rounds: ['Circuit', 'Showdown', 'Derby', 'Chase', 'Standoff'],
    repScheme: ['Countdown', 'Descent', 'Landslide', 'Ladder', 'Freefall'],
    chipper: ['Gauntlet', 'Checklist', 'Chipper', 'Crossing'],
    mirroredChipper: ['Boomerang', 'Round Trip', 'Echo', 'Rebound'],
    stations: ['Grand Tour', 'Express', 'Grand Prix', 'Stage Race'],
};
const NOUNS_BY_ROUND_COUNT = {
    3: ['Hat Trick', 'Triple'],
    4: ['Quartet'],
    5: ['High Five'],
    6: ['Six-Pack'],
    7: ['Seven'],
    10: ['Ten'],
};

/** Returns a title whose first part fits the main exercise and whose second fits the structure. */
export default function buildTitle({ mainExercise, structureName, rounds }, random) {
    const equipmentThemes = mainExercise.movement.equipment.flatMap(
        (item) => THEMES_BY_EQUIPMENT[item],
    );
    const roundNouns = structureName === 'rounds' ? (NOUNS_BY_ROUND_COUNT[rounds] ?? []) : [];
    const theme = pickItem([...THEMES_BY_ROLE[mainExercise.role], ...equipmentThemes], random);
    const noun = pickItem([...NOUNS_BY_STRUCTURE[structureName], ...roundNouns], random);
    return `${theme} ${noun}`;
}
