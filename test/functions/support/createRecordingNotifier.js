/** Implements Notifier.send by appending `{ profileId, ...event }` to `deliveries`. */
export default function createRecordingNotifier() {
    const deliveries = [];
    return {
        deliveries,
        getRecipientIds: () => deliveries.map(({ profileId }) => profileId).sort(),
        async send(profileId, event) {
            deliveries.push({ profileId, ...event });
        },
    };
}
