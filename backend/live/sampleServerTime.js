import { getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';
import { getProfileRef, readSnapshot } from '../firestore/database';

/** Returns a server timestamp with the `getDeviceTime` readings taken before and after its write. */
export default async function sampleServerTime(profileId, getDeviceTime) {
    const clockRef = getProfileRef(profileId, 'clock', 'now');
    const sentAt = getDeviceTime();
    await setDoc(clockRef, { serverTime: serverTimestamp() });
    const acknowledgedAt = getDeviceTime();
    const { serverTime } = readSnapshot(await getDocFromServer(clockRef));
    return { sentAt, serverTime, acknowledgedAt };
}
