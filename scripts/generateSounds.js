import { mkdir, writeFile } from 'node:fs/promises';
import wavefile from 'wavefile';
import { CUE_TONES, SAMPLE_RATE_HZ, synthesizeTone } from '../frontend/theme/cueTones.js';
import { resolveFromRoot } from './paths.js';

await mkdir(resolveFromRoot('assets/sounds'), { recursive: true });
for (const [cue, tone] of Object.entries(CUE_TONES)) {
    const wave = new wavefile.WaveFile();
    wave.fromScratch(1, SAMPLE_RATE_HZ, '32f', synthesizeTone(tone));
    wave.toBitDepth('16');
    await writeFile(resolveFromRoot(`assets/sounds/${cue}.wav`), wave.toBuffer());
}
