// Each cue is `count` beeps. scripts/generateSounds.js renders these to assets/sounds/.
export const CUE_TONES = {
    countdown: { frequencyHz: 880, beepSec: 0.18, count: 1 },
    start: { frequencyHz: 1760, beepSec: 0.75, count: 1 },
    halfway: { frequencyHz: 1175, beepSec: 0.14, count: 2 },
    lastMinute: { frequencyHz: 1397, beepSec: 0.14, count: 3 },
    end: { frequencyHz: 1760, beepSec: 0.45, count: 3 },
};

export const SAMPLE_RATE_HZ = 22050;
const GAP_SEC = 0.09;
// Fading each edge prevents a click.
const FADE_SEC = 0.006;

/** Returns the samples of one of CUE_TONES, in the range -1 to 1. */
export function synthesizeTone({ frequencyHz, beepSec, count }) {
    const periodSec = beepSec + GAP_SEC;
    return Float32Array.from(
        { length: Math.round(count * periodSec * SAMPLE_RATE_HZ) },
        (_, index) => {
            const timeSec = (index / SAMPLE_RATE_HZ) % periodSec;
            const gain = Math.max(
                0,
                Math.min(1, timeSec / FADE_SEC, (beepSec - timeSec) / FADE_SEC),
            );
            const angle = 2 * Math.PI * frequencyHz * timeSec;
            // The third harmonic makes the beep audible over music on a phone speaker.
            return gain * (0.9 * Math.sin(angle) + 0.25 * Math.sin(3 * angle));
        },
    );
}
