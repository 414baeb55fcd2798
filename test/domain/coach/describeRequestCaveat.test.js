import describeRequestCaveat from '../../../domain/coach/describeRequestCaveat.js';

test.each([
    ['heavy', [], /bodyweight strength work/],
    ['heavy', ['barbell', 'none'], /bodyweight strength work/],
    ['heavy', ['rower', 'wall ball'], /bodyweight strength work/],
    ['bodyweight', ['box'], /no external load\.$/],
    ['bodyweight', ['kettlebell'], /weights and machines are left out/],
])('%s with %j has the caveat %s', (emphasis, equipment, expected) => {
    expect(describeRequestCaveat({ emphasis, equipment })).toMatch(expected);
});

test.each([
    ['heavy', ['dumbbells']],
    ['cardio', []],
])('%s with %j has no caveat', (emphasis, equipment) => {
    expect(describeRequestCaveat({ emphasis, equipment })).toBeNull();
});
