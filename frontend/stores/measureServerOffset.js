import { sampleServerTime } from '../../backend/data';
import estimateClockOffset, { CLOCK_SAMPLE_COUNT } from '../../domain/live/estimateClockOffset';
import { getSteadyNow, useServerOffsetStore } from './timeSource';

let measuringProfileId = null;

/** Measures the server clock offset. A call during a measurement, or a failure, changes nothing. */
export default async function measureServerOffset(profileId) {
    if (measuringProfileId === profileId) return;
    measuringProfileId = profileId;
    try {
        const samples = [];
        while (samples.length < CLOCK_SAMPLE_COUNT) {
            samples.push(await sampleServerTime(profileId, getSteadyNow));
        }
        useServerOffsetStore.setState({ offsetMs: estimateClockOffset(samples) });
    } catch (error) {
        console.warn('Server clock measurement failed.', error);
    }
    measuringProfileId = null;
}
