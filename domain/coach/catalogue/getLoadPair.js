const LOAD_PAIRS = [
    { kg: [9, 6], lb: [20, 14] },
    { kg: [15, 10], lb: [35, 20] },
    { kg: [20, 15], lb: [45, 35] },
    { kg: [22.5, 15], lb: [50, 35] },
    { kg: [24, 16], lb: [53, 35] },
    { kg: [32, 24], lb: [70, 53] },
    { kg: [34, 25], lb: [75, 55] },
    { kg: [43, 29], lb: [95, 65] },
    { kg: [45, 32], lb: [100, 70] },
    { kg: [52, 34], lb: [115, 75] },
    { kg: [61, 43], lb: [135, 95] },
    { kg: [84, 57], lb: [185, 125] },
    { kg: [102, 70], lb: [225, 155] },
    { kg: [103, 78], lb: [227, 172] },
    { kg: [152, 102], lb: [335, 225] },
];

/** Returns the standard pair `{ kg, lb }` whose heavier load is `loadKg`, or null. */
export default function getLoadPair(loadKg) {
    return LOAD_PAIRS.find(({ kg }) => kg[0] === loadKg) ?? null;
}
