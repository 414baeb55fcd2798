// Element ids shared by the server-rendered duel page and the app that replaces it.
export const PAGE_ID = 'prerendered-page';
export const BOARD_DATA_ID = 'prerendered-board';
export const JOIN_BUTTON_ID = 'join-button';
export const PREVIEW_SCROLL_ID = 'preview-scroll';
