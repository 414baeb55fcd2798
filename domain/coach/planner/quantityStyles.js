// One workout draws from one series, so that it reads as 5-10-15 or 6-9-12 and not as 7-12-25.
export const ROUND_STYLES = [
    { weight: 5, maxFactor: 1, repCounts: [3, 5, 10, 15, 20, 25, 30, 40, 50] },
    { weight: 3, maxFactor: 1, repCounts: [3, 6, 9, 12, 15, 21, 30, 50] },
    { weight: 3, maxFactor: 1, repCounts: [3, 6, 8, 10, 12, 16, 20, 30, 40, 50] },
    { weight: 1, maxFactor: 1, repCounts: [3, 5, 7, 10, 14, 21, 30, 40, 50] },
];

/** For lines that are done only once or twice. */
export const CHIPPER_STYLE = {
    maxFactor: 2.5,
    repCounts: [5, 10, 15, 20, 25, 30, 40, 50, 100],
};
