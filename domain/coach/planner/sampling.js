export function pickItem(items, random) {
    return items[Math.floor(random() * items.length)];
}

/** Picks one of `items` with a probability proportional to its `weight`; undefined if empty. */
export function pickWeightedItem(items, random) {
    let remainingWeight = random() * items.reduce((sum, { weight }) => sum + weight, 0);
    return items.find(({ weight }) => {
        remainingWeight -= weight;
        return remainingWeight < 0;
    });
}

export function pickNumber([min, max], random) {
    return min + random() * (max - min);
}
