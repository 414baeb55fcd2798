import { expect, test } from '@playwright/test';
import { webBuildDirectory } from '../../dev/runner/startEmulators.js';
import findDevMarkers, { DEV_MARKERS } from '../support/findDevMarkers.js';

// Proves that the release suite's search for these markers can fail.
test('the dev build holds every dev marker', async () => {
    expect(await findDevMarkers(webBuildDirectory)).toEqual(DEV_MARKERS);
});
