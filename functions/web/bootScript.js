import { createHash } from 'node:crypto';
import { JOIN_BUTTON_ID, PAGE_ID } from '../../frontend/components/2_duel/prerenderIds.js';

/**
 * The inline script of a prerendered page. It answers and records an early tap on Join, and loads
 * the scripts in its `data-urls` only after the first paint, so that they cannot delay the workout.
 */
export const BOOT_SCRIPT = `{
document.getElementById('${JOIN_BUTTON_ID}')?.addEventListener('click', ({ currentTarget }) => {
    document.getElementById('${PAGE_ID}').dataset.joinTapped = '';
    currentTarget.ariaBusy = 'true';
    currentTarget.firstChild.textContent = 'Getting you in…';
});
const urls = document.currentScript.dataset.urls.split(' ');
requestAnimationFrame(() => setTimeout(() => {
    for (const src of urls) document.body.append(Object.assign(document.createElement('script'), { src, async: false }));
}));
}`;

export const BOOT_SCRIPT_HASH = `'sha256-${createHash('sha256').update(BOOT_SCRIPT).digest('base64')}'`;
