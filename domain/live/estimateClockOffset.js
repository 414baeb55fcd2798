export const CLOCK_SAMPLE_COUNT = 5;

const getRoundTripMs = ({ sentAt, acknowledgedAt }) => acknowledgedAt - sentAt;

/** Returns server time minus device time. The error is at most half of the shortest round trip. */
export default function estimateClockOffset(samples) {
    const fastest = samples.reduce((best, sample) =>
        getRoundTripMs(sample) < getRoundTripMs(best) ? sample : best,
    );
    return Math.round(fastest.serverTime - (fastest.sentAt + fastest.acknowledgedAt) / 2);
}
