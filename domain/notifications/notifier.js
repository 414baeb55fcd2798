/**
 * The interface to a push service. An entry point may hand one to the app and to createFunctions.
 *
 * @typedef {object} Notifier
 * @property {() => Promise<string | null>} register Runs on the device. Resolves to its push
 *     token, or to null when permission is denied. The app stores either as `pushToken`.
 * @property {(profileId: string, event: NotificationEvent) => Promise<void>} send Runs on the
 *     server, at most once per recipient and event. A rejection is logged and not retried.
 */

/**
 * @typedef {object} NotificationEvent
 * @property {string} id Identifies the occurrence; the same for every recipient.
 * @property {'joined' | 'scored' | 'lobbyOpened' | 'reminder'} type
 * @property {string} duelId The share code of the duel that a tap opens.
 * @property {string} title
 * @property {string} body
 */

/** Returns whether `profile`, which may be null, accepts notifications. */
export function canNotify(profile) {
    return (
        profile !== null && !profile.deleting && profile.notifyEnabled && profile.pushToken !== null
    );
}
