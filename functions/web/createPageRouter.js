import { Router } from 'express';
import * as logger from 'firebase-functions/logger';
import { APP_SHELL_PATH, DUEL_PATHS, STACK_PATHS, TAB_PATHS } from '../../domain/appPaths.js';
import parseShareCode from '../../domain/input/parseShareCode.js';
import readPreviewBoard from './readPreviewBoard.js';
import { renderDuelPage, renderShellPage, renderUnavailablePage } from './renderPages.js';

const SCREEN_PATHS = Object.values({ ...TAB_PATHS, ...STACK_PATHS, ...DUEL_PATHS }).map(
    (screenPath) => `/${screenPath}`,
);

// No cache may keep a duel's page, because the duel can be deleted.
function setPageHeaders(request, response, next) {
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
    next();
}

export default function createPageRouter(manifest) {
    const shellPage = renderShellPage(manifest);
    const unavailablePage = renderUnavailablePage(manifest);

    async function sendDuelPage(request, response) {
        const shareCode = parseShareCode(request.params.shareCode);
        const board = shareCode && (await readPreviewBoard(shareCode));
        if (!board) return response.status(404).send(unavailablePage);

        const origin = `${request.protocol}://${request.get('host')}`;
        return response.send(renderDuelPage(manifest, { board, origin, now: Date.now() }));
    }

    function sendErrorPage(error, request, response, next) {
        if (response.headersSent) return next(error);

        // The app reads the duel by itself, and offers a retry if that fails too.
        logger.error('Duel page failed to render.', error);
        return response.status(503).send(shellPage);
    }

    return Router()
        .use(setPageHeaders)
        .get(`/${DUEL_PATHS.Duel}`, sendDuelPage)
        .get([APP_SHELL_PATH, ...SCREEN_PATHS], (request, response) => response.send(shellPage))
        .use((request, response) => response.status(404).send(shellPage))
        .use(sendErrorPage);
}
