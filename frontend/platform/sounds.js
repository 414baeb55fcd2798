import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import countdown from '../../assets/sounds/countdown.wav';
import end from '../../assets/sounds/end.wav';
import halfway from '../../assets/sounds/halfway.wav';
import lastMinute from '../../assets/sounds/lastMinute.wav';
import start from '../../assets/sounds/start.wav';

const SOURCE_BY_CUE = { countdown, start, halfway, lastMinute, end };

// The players outlive the clock screen, so that the end signal finishes over Score Entry.
let playersPromise;

async function createPlayers() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    return new Map(
        Object.entries(SOURCE_BY_CUE).map(([cue, source]) => [
            cue,
            createAudioPlayer(source, { keepAudioSessionActive: true }),
        ]),
    );
}

export function prepareSounds() {
    playersPromise ??= createPlayers();
    return playersPromise;
}

export async function playSound(cue) {
    const player = (await prepareSounds()).get(cue);
    await player.seekTo(0);
    player.play();
}
