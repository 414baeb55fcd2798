import { createHash } from 'node:crypto';
import { JOIN_BUTTON_ID, PAGE_ID } from '../../frontend/components/2_duel/prerenderIds.js';

/** Answers a tap on Join before the app has loaded, and records it for the app to carry out. */
export const JOIN_SCRIPT = `document.getElementById('${JOIN_BUTTON_ID}')?.addEventListener('click', ({ currentTarget }) => {
    document.getElementById('${PAGE_ID}').dataset.joinTapped = '';
    currentTarget.ariaBusy = 'true';
    currentTarget.firstChild.textContent = 'Getting you in…';
});`;

export const JOIN_SCRIPT_HASH = `'sha256-${createHash('sha256').update(JOIN_SCRIPT).digest('base64')}'`;
