import parseShareCode from '../../domain/input/parseShareCode';
import { BOARD_DATA_ID, PAGE_ID, PREVIEW_SCROLL_ID } from '../components/2_duel/prerenderIds';

const pageShareCode = document.getElementById(PAGE_ID) && parseShareCode(window.location.pathname);
const board = JSON.parse(document.getElementById(BOARD_DATA_ID)?.textContent ?? 'null');

/** Returns the server-rendered board of `shareCode`, null if it was unavailable, or else undefined. */
export function getPrerenderedBoard(shareCode) {
    return shareCode === pageShareCode ? board : undefined;
}

/** Uncovers the app, which has rendered the same screen beneath the server-rendered page. */
export function removePrerenderedPage() {
    const page = document.getElementById(PAGE_ID);
    if (!page) return { wasJoinTapped: false };

    const scrollTop = page.querySelector(`#${PREVIEW_SCROLL_ID}`)?.scrollTop ?? 0;
    page.remove();
    const appScrollView = document.getElementById(PREVIEW_SCROLL_ID);
    if (appScrollView) appScrollView.scrollTop = scrollTop;
    return { wasJoinTapped: 'joinTapped' in page.dataset };
}
