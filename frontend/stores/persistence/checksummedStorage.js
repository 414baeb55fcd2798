import AsyncStorage from '@react-native-async-storage/async-storage';
import CRC32 from 'crc-32';
import { showToast } from '../toastStore';

const CHECKSUM_LENGTH = 8;

const computeChecksum = (json) =>
    (CRC32.str(json) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');

async function readVerifiedItem(key) {
    const storedValue = await AsyncStorage.getItem(key);
    if (storedValue === null) return null;

    const json = storedValue.slice(CHECKSUM_LENGTH);
    if (storedValue.startsWith(computeChecksum(json))) return json;

    await AsyncStorage.removeItem(key);
    throw new Error(`Checksum mismatch for storage key "${key}".`);
}

/**
 * AsyncStorage with a checksum in front of each value. A corrupt value is reported and dropped, so
 * it cannot crash a screen on every launch.
 */
const checksummedStorage = {
    getItem: (key) =>
        readVerifiedItem(key).catch(() => {
            showToast({
                title: 'Some saved data couldn’t be read',
                message: 'Check that your latest score is on its leaderboard.',
            });
            return null;
        }),
    setItem: (key, json) =>
        AsyncStorage.setItem(key, computeChecksum(json) + json).catch(() => {
            showToast({
                title: 'Couldn’t save on this device',
                message: 'Free up some space, and keep Chalkoff open until your score is in.',
                isUrgent: true,
            });
        }),
    removeItem: (key) => AsyncStorage.removeItem(key),
};

export default checksummedStorage;
