import defineMovements from './defineMovements.js';

const ENDURANCE = { patterns: ['cardio'], maxSet: Infinity };
const MACHINE = {
    ...ENDURANCE,
    family: 'machine',
    roles: ['cardio'],
    unit: 'cal',
    range: [10, 30],
    maxTotal: 200,
};
const JUMP_ROPE = { family: 'jump rope', equipment: ['jump rope'], patterns: ['jump', 'cardio'] };
const DRILL = {
    family: 'drill',
    patterns: ['cardio'],
    roles: ['drill'],
    maxSet: 150,
    range: [20, 50],
    maxTotal: 400,
};

const cardioMovements = [
    ...defineMovements({ ...ENDURANCE, family: 'run', unit: 'm' }, [
        {
            name: 'Run',
            aliases: ['Running', 'Jog', 'Sprint', 'Treadmill', 'Treadmill run'],
            paceSec: 0.225,
            roles: ['cardio'],
            range: [200, 800],
            maxTotal: 4000,
            frequency: 8,
        },
        {
            name: 'Shuttle runs',
            aliases: ['Shuttle sprints', 'Shuttles'],
            unit: 'reps',
            metresPerRep: 15,
            paceSec: 5.5,
            roles: ['cardio'],
            range: [5, 12],
            frequency: 2,
            standard: 'One shuttle run is 7.5 m out and 7.5 m back.',
        },
        {
            name: 'Swim',
            aliases: ['Swimming'],
            family: 'swim',
            equipment: ['pool'],
            paceSec: 1.1,
            range: [50, 400],
            maxTotal: 1500,
        },
    ]),
    ...defineMovements(MACHINE, [
        {
            name: 'Row',
            aliases: ['Rowing', 'Rower', 'Row erg', 'Erg'],
            equipment: ['rower'],
            paceSec: 2.8,
            metresPerRep: 14,
            frequency: 9,
        },
        {
            name: 'Bike',
            aliases: ['Assault bike', 'Echo bike', 'Air bike', 'Bike erg', 'Cycling'],
            equipment: ['bike'],
            paceSec: 3.1,
            metresPerRep: 31,
            frequency: 7,
        },
        {
            name: 'Ski erg',
            aliases: ['Ski', 'SkiErg'],
            equipment: ['ski erg'],
            paceSec: 3.1,
            metresPerRep: 15.5,
            frequency: 6,
        },
    ]),
    ...defineMovements(JUMP_ROPE, [
        {
            name: 'Double-unders',
            aliases: ['DU', 'Dubs'],
            skill: 'intermediate',
            paceSec: 0.7,
            maxSet: 110,
            roles: ['cardio'],
            range: [20, 50],
            maxTotal: 355,
            frequency: 8,
            standard: 'No double-unders yet? Do twice as many singles.',
        },
        {
            name: 'Single-unders',
            aliases: ['SU', 'Singles', 'Jump rope', 'Skipping', 'Rope skips'],
            paceSec: 0.45,
            maxSet: 300,
            roles: ['cardio'],
            range: [50, 100],
            maxTotal: 1000,
            frequency: 3,
        },
        {
            name: 'Crossovers',
            aliases: ['Crossover single-unders'],
            skill: 'elite',
            paceSec: 1,
            maxSet: 50,
            range: [20, 50],
            maxTotal: 250,
        },
    ]),
    ...defineMovements(DRILL, [
        {
            name: 'Jumping jacks',
            aliases: ['Star jumps'],
            patterns: ['cardio', 'jump'],
            paceSec: 0.85,
            frequency: 2,
        },
        {
            name: 'Mountain climbers',
            patterns: ['core', 'cardio'],
            paceSec: 0.55,
            maxSet: 100,
            frequency: 3,
            standard: 'Each knee is 1 mountain climber.',
        },
        {
            name: 'High knees',
            paceSec: 0.4,
            range: [40, 50],
            standard: 'Count high knees on both legs.',
        },
        {
            name: 'Skater jumps',
            aliases: ['Skaters', 'Speed skaters'],
            patterns: ['jump'],
            paceSec: 1,
            maxSet: 80,
            range: [20, 40],
            maxTotal: 300,
            frequency: 2,
        },
        {
            name: 'Lateral hops',
            aliases: ['Line hops', 'Bar hops'],
            patterns: ['jump'],
            paceSec: 0.5,
            range: [30, 50],
        },
        {
            name: 'Tuck jumps',
            patterns: ['jump'],
            paceSec: 1.3,
            maxSet: 30,
            range: [8, 15],
            maxTotal: 90,
        },
    ]),
];

export default cardioMovements;
