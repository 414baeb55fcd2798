/** Returns a copy of the document `fields` with each Firestore timestamp as epoch milliseconds. */
export default function convertTimestamps(fields) {
    const converted = { ...fields };
    for (const [key, value] of Object.entries(fields)) {
        // The client SDK keeps fractions of a millisecond and the Admin SDK does not.
        if (typeof value?.toMillis === 'function') converted[key] = Math.floor(value.toMillis());
    }
    return converted;
}
