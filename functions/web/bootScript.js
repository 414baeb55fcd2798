import { createHash } from 'node:crypto';
import { JOIN_BUTTON_ID, PAGE_ID } from '../../frontend/components/2_duel/prerenderIds.js';

export const FIRST_FRAME_CLASS = 'first-frame';

// Starting the font downloads would delay the first frame.
export const FIRST_FRAME_CSS = `@media(scripting:enabled){.${FIRST_FRAME_CLASS} *{font-family:system-ui}}`;

/**
 * The inline script of a prerendered page. It answers and records an early tap on Join. After the
 * first paint, it enables the web fonts, parses the part of the page that is held in a `noscript`
 * element, and loads the scripts in its `data-urls`.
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
    const deferredPart = document.querySelector('#${PAGE_ID} noscript');
    if (deferredPart) deferredPart.outerHTML = deferredPart.textContent;
    for (const src of urls) document.body.append(Object.assign(document.createElement('script'), { src, async: false }));
}));
}`;

export const BOOT_SCRIPT_HASH = `'sha256-${createHash('sha256').update(BOOT_SCRIPT).digest('base64')}'`;
