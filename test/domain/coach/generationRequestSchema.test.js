import generationRequestSchema from '../../../domain/coach/generationRequestSchema.js';

const request = { equipment: ['ski erg'], emphasis: 'heavy', format: 'FOR_TIME', durationSec: 600 };

test.each([
    { durationSec: 300 },
    { durationSec: 2400 },
    { equipment: [] },
    { equipment: ['none'] },
])('%j is accepted', (fields) => {
    expect(generationRequestSchema.parse({ ...request, ...fields })).toEqual({
        ...request,
        ...fields,
    });
});

test.each([
    [{ durationSec: 299 }, 'Choose 5 to 40 minutes.'],
    [{ durationSec: 2401 }, 'Choose 5 to 40 minutes.'],
    [{ durationSec: '600' }, 'Choose 5 to 40 minutes.'],
    [{ equipment: ['rings'] }, 'Choose equipment from the list.'],
    [{ equipment: undefined }, 'Choose equipment from the list.'],
    [{ emphasis: 'yoga' }, 'Choose cardio, heavy or bodyweight.'],
    [{ format: 'EMOM' }, 'Choose AMRAP or For Time.'],
])('%p is rejected with %j', (fields, expected) => {
    const { error } = generationRequestSchema.safeParse({ ...request, ...fields });
    expect(error.issues.map(({ message }) => message)).toEqual([expected]);
});
