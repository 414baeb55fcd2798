export const IRON_TUESDAY = {
    title: 'Iron Tuesday',
    format: 'AMRAP',
    durationSec: 720,
    emphasis: 'cardio',
    equipment: ['kettlebell'],
    lines: [
        { name: 'Kettlebell swings', quantity: 15, unit: 'reps', loadKg: 24, altLoadKg: 16 },
        { name: 'Burpees', quantity: 10, unit: 'reps' },
        { name: 'Run', quantity: 200, unit: 'm' },
    ],
};

export const HOTEL_ROOM = {
    title: 'Hotel Room 20',
    format: 'AMRAP',
    durationSec: 1200,
    emphasis: 'bodyweight',
    note: 'Chest to the floor on every push-up.',
    lines: [
        { name: 'Push-ups', quantity: 10, unit: 'reps' },
        { name: 'Air squats', quantity: 20, unit: 'reps' },
        { name: 'Plank', quantity: 45, unit: 'sec' },
    ],
};
