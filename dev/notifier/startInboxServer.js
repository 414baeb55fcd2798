import express from 'express';
import { once } from 'node:events';

/** Serves the in-memory inbox shared by the emulated functions and the app, which are separate processes. */
export default async function startInboxServer({ host, port }) {
    const eventsByProfileId = new Map();
    const readEvents = new WeakSet();
    const getEvents = (request) => eventsByProfileId.get(request.params.profileId) ?? [];

    const server = express()
        .post('/inboxes/:profileId', express.json(), (request, response) => {
            eventsByProfileId.set(request.params.profileId, [...getEvents(request), request.body]);
            response.sendStatus(204);
        })
        .get('/inboxes/:profileId', (request, response) => {
            response.json(getEvents(request));
        })
        .post('/inboxes/:profileId/take-unread', (request, response) => {
            const unreadEvents = getEvents(request).filter((event) => !readEvents.has(event));
            unreadEvents.forEach((event) => readEvents.add(event));
            response.set('Access-Control-Allow-Origin', '*').json(unreadEvents);
        })
        .listen(port, host);
    await once(server, 'listening');
}
