export const CLOCK_SAMPLE_COUNT = 5;

/**
 * Returns server time minus device time. Each sample bounds the offset on both sides, and the
 * tightest bounds can come from different samples. The error is at most half of the shortest round trip.
 */
export default function estimateClockOffset(samples) {
    const upperBound = Math.min(...samples.map(({ serverTime, sentAt }) => serverTime - sentAt));
    const lowerBound = Math.max(
        ...samples.map(({ serverTime, acknowledgedAt }) => serverTime - acknowledgedAt),
    );
    return Math.round((lowerBound + upperBound) / 2);
}
