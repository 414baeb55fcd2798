import { CUE_TONES, SAMPLE_RATE_HZ, synthesizeTone } from '../theme/cueTones';

// Web Audio mixes with other apps' music, whereas an <audio> element pauses it on a phone.
let audioContext;
const bufferByCue = new Map();

function createBuffer(tone) {
    const samples = synthesizeTone(tone);
    const buffer = audioContext.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
    buffer.copyToChannel(samples, 0);
    return buffer;
}

/** Call from a tap handler: a browser allows sound only after a user gesture. */
export function prepareSounds() {
    if (!audioContext) {
        audioContext = new AudioContext();
        for (const [cue, tone] of Object.entries(CUE_TONES)) {
            bufferByCue.set(cue, createBuffer(tone));
        }
    }
    audioContext.resume();
}

export function playSound(cue) {
    // A suspended context would queue the cue and play it late.
    if (audioContext?.state !== 'running') return;
    const source = new AudioBufferSourceNode(audioContext, { buffer: bufferByCue.get(cue) });
    source.connect(audioContext.destination);
    source.start();
}
