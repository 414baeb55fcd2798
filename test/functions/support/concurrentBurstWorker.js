import './isolatedProject.js';
import { parentPort } from 'node:worker_threads';
import { database } from '../../../functions/database.js';
import handleScoreWritten from '../../../functions/scores/handleScoreWritten.js';
import countReads from './countReads.js';
import { checkBurst, SCORE_COUNT, seedBurst, sendBurst } from './scoreBurst.js';

// Runs the score handlers concurrently, as production does and the emulator does not. It is a
// worker thread because the Admin SDK is bound to one project, and this needs one with no triggers.

async function measureBurst(label, sendAndHandle) {
    const burst = await seedBurst();
    const scoresRef = database.collection(`${burst.duel.path}/scores`);
    const before = await scoresRef.doc('missing').get();
    let readCount = 0;

    await sendAndHandle(burst, async (profileId) => {
        const data = { before, after: await scoresRef.doc(profileId).get() };
        const event = { shareCode: burst.duel.id, data, now: Date.now() };
        const handlerReadCount = await countReads(() => handleScoreWritten(event));
        readCount += handlerReadCount;
    });
    return [
        ...(await checkBurst(label, burst)),
        { name: `${label}: server reads`, value: readCount / SCORE_COUNT, unit: 'a score', max: 8 },
    ];
}

async function sendThenHandle(burst, handleScore) {
    await sendBurst(burst);
    await Promise.all(burst.writers.map(({ profileId }) => handleScore(profileId)));
}

parentPort.postMessage([
    ...(await measureBurst('Handlers on arrival', sendBurst)),
    ...(await measureBurst('Handlers all at once', sendThenHandle)),
]);
