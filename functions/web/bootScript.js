import { createHash } from 'node:crypto';
import {
    BELOW_WORKOUT_ID,
    JOIN_BUTTON_ID,
    PAGE_ID,
} from '../../frontend/components/2_duel/prerenderIds.js';

export const FIRST_FRAME_CLASS = 'first-frame';

// Starting the font downloads and laying out the leaderboard would double the first frame's cost.
export const FIRST_FRAME_CSS = `@media(scripting:enabled){.${FIRST_FRAME_CLASS} *{font-family:system-ui}
.${FIRST_FRAME_CLASS} #${BELOW_WORKOUT_ID}{display:none}}`;

/**
 * The inline script of a prerendered page. It answers and records an early tap on Join. After the
 * first paint, it reveals the rest of the page and loads the scripts in its `data-urls`.
 */
export const BOOT_SCRIPT = `{
document.getElementById('${JOIN_BUTTON_ID}')?.addEventListener('click', ({ currentTarget }) => {
    document.getElementById('${PAGE_ID}').dataset.joinTapped = '';
    currentTarget.ariaBusy = 'true';
    currentTarget.firstChild.textContent = 'Getting you in…';
});
const urls = document.currentScript.dataset.urls.split(' ');
requestAnimationFrame(() => setTimeout(() => {
    document.body.classList.remove('${FIRST_FRAME_CLASS}');
    for (const src of urls) document.body.append(Object.assign(document.createElement('script'), { src, async: false }));
}));
}`;

export const BOOT_SCRIPT_HASH = `'sha256-${createHash('sha256').update(BOOT_SCRIPT).digest('base64')}'`;
