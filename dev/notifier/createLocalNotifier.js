/** Implements the Notifier interface over the dev runner's inbox at `inboxUrl`. */
export default function createLocalNotifier(inboxUrl) {
    return {
        async register() {
            return 'local-device';
        },
        async send(profileId, event) {
            await fetch(`${inboxUrl}/inboxes/${profileId}`, {
                method: 'POST',
                headers: { 'Content-Type': 'application/json' },
                body: JSON.stringify(event),
            });
        },
    };
}
