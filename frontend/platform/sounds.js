import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import countdown from '../../assets/sounds/countdown.wav';
import end from '../../assets/sounds/end.wav';
import halfway from '../../assets/sounds/halfway.wav';
import lastMinute from '../../assets/sounds/lastMinute.wav';
import start from '../../assets/sounds/start.wav';

const SOURCE_BY_CUE = { countdown, start, halfway, lastMinute, end };
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

// The players outlive the clock screen, so that the end signal finishes over Score Entry.
let playerByCue;
let audioModePromise;

// The system refuses audio during a phone call. The flash and vibration still signal each cue.
const reportAudioError = (error) => console.warn('Audio playback is unavailable.', error);

export async function prepareSounds() {
    // Android resets the audio route on each call, so the mode is set until it succeeds once.
    audioModePromise ??= setAudioModeAsync(AUDIO_MODE).catch((error) => {
        audioModePromise = undefined;
        reportAudioError(error);
    });
    await audioModePromise;
    playerByCue ??= new Map(
        Object.entries(SOURCE_BY_CUE).map(([cue, source]) => [
            cue,
            createAudioPlayer(source, { keepAudioSessionActive: true }),
        ]),
    );
}

export async function playSound(cue) {
    try {
        if (!playerByCue) await prepareSounds();
        const player = playerByCue.get(cue);
        await player.seekTo(0);
        player.play();
    } catch (error) {
        reportAudioError(error);
    }
}
