import { readSnapshot } from '../database.js';
import endSessionIfOver from './endSessionIfOver.js';

/** Only finishing or leaving can end a session, so a counted round costs the server no read. */
export default async function handlePresenceWritten({ shareCode, data, now }) {
    const presence = readSnapshot(data.after);
    if (presence === null || presence.done) await endSessionIfOver(shareCode, now);
}
