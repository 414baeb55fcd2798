import defineMovements from './defineMovements.js';

const BALL = { equipment: ['wall ball'], standardKg: 9, oneRepMaxKg: 45, range: [10, 20] };
const SLED = { equipment: ['sled'], unit: 'm', maxSet: 60, range: [15, 50], maxTotal: 200 };
const SANDBAG = { equipment: ['sandbag'], standardKg: 20, oneRepMaxKg: 90 };

const oddObjectMovements = [
    ...defineMovements(BALL, [
        {
            name: 'Wall balls',
            aliases: ['Wall-ball shots', 'WB', 'WBS'],
            family: 'thruster',
            patterns: ['squat', 'push'],
            paceSec: 2.1,
            maxSet: 55,
            lightKg: [9],
            range: [10, 30],
            maxTotal: 150,
            frequency: 10,
            standard: 'Wall-ball target: 3/2.7 m (10/9 ft).',
        },
        {
            name: 'Medicine-ball cleans',
            aliases: ['Wall-ball cleans'],
            family: 'clean',
            patterns: ['squat', 'hinge'],
            paceSec: 2.4,
            lightKg: [9],
        },
        {
            name: 'Medicine-ball sit-ups',
            aliases: ['Wall-ball sit-ups'],
            family: 'sit-up',
            patterns: ['core'],
            paceSec: 2.3,
            maxSet: 50,
            lightKg: [9],
            maxTotal: 150,
        },
        {
            name: 'Medicine-ball lunges',
            aliases: ['Wall-ball lunges'],
            family: 'lunge',
            patterns: ['squat'],
            isAlternating: true,
            paceSec: 1.7,
            lightKg: [9],
            maxTotal: 180,
        },
        {
            name: 'Ball slams',
            aliases: ['Medicine-ball slams'],
            equipment: ['slam ball'],
            patterns: ['hinge'],
            paceSec: 2,
            maxTotal: 150,
        },
    ]),
    ...defineMovements(SLED, [
        {
            name: 'Sled push',
            aliases: ['Prowler push'],
            patterns: ['squat'],
            paceSec: 1.5,
            oneRepMaxKg: 320,
            standardKg: 152,
            frequency: 2,
        },
        {
            name: 'Sled pull',
            aliases: ['Sled drag'],
            patterns: ['pull', 'hinge'],
            paceSec: 3,
            oneRepMaxKg: 220,
            standardKg: 103,
            frequency: 2,
        },
    ]),
    ...defineMovements(SANDBAG, [
        {
            name: 'Sandbag lunges',
            patterns: ['squat'],
            unit: 'm',
            paceSec: 1.7,
            range: [20, 100],
            maxTotal: 200,
            frequency: 2,
        },
        {
            name: 'Sandbag carry',
            aliases: ['Bear-hug carry', 'Sandbag run'],
            patterns: ['carry'],
            unit: 'm',
            paceSec: 0.4,
            maxSet: 600,
            range: [50, 200],
            maxTotal: 1000,
        },
        {
            name: 'Sandbag cleans',
            aliases: ['Sandbag over shoulder', 'D-ball cleans', 'D-ball over shoulder'],
            patterns: ['hinge'],
            paceSec: 4,
            maxSet: 40,
            standardKg: 45,
            maxTotal: 60,
        },
        {
            name: 'Tyre flips',
            aliases: ['Tire flips'],
            equipment: ['tyre'],
            patterns: ['hinge'],
            paceSec: 5,
            maxSet: 15,
            standardKg: null,
            oneRepMaxKg: null,
            maxTotal: 50,
        },
    ]),
];

export default oddObjectMovements;
