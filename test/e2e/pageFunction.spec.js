import { createTestDuel, updateStoredDuel } from '../support/emulatorData.js';
import fc from 'fast-check';
import { FAVICON_PATH, STACK_PATHS, TAB_PATHS } from '../../domain/appPaths.js';
import { waitForOfflineSupport } from './support/clockActions.js';
import { expect, test } from './support/test.js';

test('a duel page is private to caches, search engines and referrers', async ({ request }) => {
    const response = await request.get((await createTestDuel()).path);
    expect(response.headers()).toMatchObject({
        'cache-control': 'no-store',
        'x-robots-tag': 'noindex',
        'referrer-policy': 'no-referrer',
        'content-security-policy': expect.stringContaining("script-src 'self' 'sha256-"),
    });
});

test('the link card states the workout and has a picture', async ({ page, request }) => {
    await page.goto((await createTestDuel()).path);
    const readProperty = (name) =>
        page.locator(`meta[property="og:${name}"]`).getAttribute('content');
    expect(await readProperty('description')).toContain(
        'AMRAP 12 min: 15 Kettlebell swings 24/16 kg, 10 Burpees, 200 m Run',
    );
    expect((await request.get(await readProperty('image'))).headers()['content-type']).toBe(
        'image/png',
    );
});

test('a duel is gone on the first request after its deletion', async ({ request }) => {
    const duel = await createTestDuel();
    expect((await request.get(duel.path)).status()).toBe(200);
    await updateStoredDuel(duel, { status: 'deleted' });
    expect((await request.get(duel.path)).status()).toBe(404);
});

test('hashed scripts are precompressed and immutable', async ({ request }) => {
    const [, scriptUrl] = (await (await request.get('/')).text()).match(/<script src="([^"]+)"/);
    const response = await request.get(scriptUrl, { headers: { 'Accept-Encoding': 'gzip, br' } });
    expect(response.headers()).toMatchObject({
        'content-encoding': 'br',
        'cache-control': 'public, max-age=31536000, immutable',
    });
});

test('the service worker is revalidated on every load', async ({ request }) => {
    expect((await request.get('/service-worker.js')).headers()['cache-control']).toBe('no-cache');
});

test('every app route answers a reload', async ({ request }) => {
    for (const path of [...Object.values({ ...TAB_PATHS, ...STACK_PATHS }), 'd/K7M2QX4P/clock']) {
        expect((await request.get(`/${path}`)).status(), path).toBe(200);
    }
});

test('the .well-known files come from the settings', async ({ request }) => {
    const readJson = async (name) => (await request.get(`/.well-known/${name}`)).json();
    expect((await readJson('apple-app-site-association')).applinks.details[0].appIDs).toEqual([
        'SAMPLETEAM.app.chalkoff',
    ]);
    expect((await readJson('assetlinks.json'))[0].target.sha256_cert_fingerprints).toEqual([
        '00:11:22:33',
    ]);
});

test('an undecodable path gets a 400', async ({ request }) => {
    expect((await request.get('/d/%IK')).status()).toBe(400);
});

test('1,000 seeded bad codes each get a 404', async ({ request }) => {
    const badCodes = fc.oneof(
        fc.string({ unit: 'grapheme', minLength: 3, maxLength: 200 }).map(encodeURIComponent),
        fc.stringMatching(/^[A-Z\d]{1,12}$/),
        fc.constantFrom('__proto__', '%00', '..%2Fmanifest.json', '%3Cscript%3E', 'A'.repeat(6000)),
    );
    for (const code of fc.sample(badCodes, { seed: 321, numRuns: 1000 })) {
        expect((await request.get(`/d/${code}`)).status(), code).toBe(404);
    }
});

test.describe('with the service worker active', () => {
    test.use({ serviceWorkers: 'allow' });

    test('a deleted duel is not served from a cache', async ({ page }) => {
        const duel = await createTestDuel();
        await page.goto(duel.path);
        await waitForOfflineSupport(page);
        await page.reload();
        await updateStoredDuel(duel, { status: 'deleted' });
        expect((await page.reload()).status()).toBe(404);
    });

    test('a new release deletes the previous release’s files', async ({ page }) => {
        const oldScriptUrl = '/_expo/static/js/web/previous-release.js';
        await page.goto(FAVICON_PATH);
        await page.evaluate(async (url) => {
            const cache = await caches.open(`workbox-precache-v2-${location.origin}/`);
            await cache.put(url, new Response(''));
        }, oldScriptUrl);

        await page.goto('/');
        await waitForOfflineSupport(page);
        await expect
            .poll(() => page.evaluate((url) => caches.match(url).then(Boolean), oldScriptUrl))
            .toBe(false);
    });
});
