import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { appUrl } from './dev/runner/environment.js';
import chromiumOptions from './scripts/chromiumOptions.js';

export default defineConfig({
    projects: [
        { name: 'e2e', testDir: 'test/e2e' },
        {
            name: 'gallery',
            testDir: 'test/gallery',
            use: { contextOptions: { reducedMotion: 'reduce' } },
        },
        { name: 'release', testDir: 'test/release' },
    ],
    fullyParallel: true,
    // One more than the cores, because tests also wait. Beyond five, the emulators are the limit.
    workers: Math.min(availableParallelism() + 1, 5),
    // The Firestore emulator never delivers a write that commits while a listener is being added.
    retries: 1,
    timeout: 150000,
    expect: { timeout: 30000 },
    reporter: 'list',
    use: {
        baseURL: appUrl,
        launchOptions: chromiumOptions,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30000,
        serviceWorkers: 'block',
        screenshot: 'only-on-failure',
    },
});
