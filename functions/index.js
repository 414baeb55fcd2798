import { readFileSync } from 'node:fs';
import path from 'node:path';
import createFunctions from './createFunctions.js';
import createWebFunction from './web/createWebFunction.js';

// `npm run build` writes the settings and the web build beside this module's bundle.
const settings = JSON.parse(readFileSync(path.join(import.meta.dirname, 'settings.json')));

export const web = createWebFunction({
    ...settings,
    buildDirectory: path.join(import.meta.dirname, 'web'),
});

export const {
    createProfile,
    createDuel,
    generateWorkout,
    deleteAccount,
    onDuelUpdated,
    onParticipantCreated,
    onScoreWritten,
    onPresenceWritten,
    scheduledSweep,
} = createFunctions();
