import sumBy from './sumBy.js';

export function pickItem(items, random) {
    return items[Math.floor(random() * items.length)];
}

/** Picks one of `items` with a probability proportional to its `weight`. */
export function pickWeightedItem(items, random) {
    const threshold = random() * sumBy(items, ({ weight }) => weight);
    let cumulativeWeight = 0;
    return items.find(({ weight }) => {
        cumulativeWeight += weight;
        return cumulativeWeight >= threshold;
    });
}

export function pickNumber([min, max], random) {
    return min + random() * (max - min);
}
