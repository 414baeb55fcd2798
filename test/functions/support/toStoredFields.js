const TIMESTAMP_FIELD = /At$|^deadline$/;

/** Returns a copy of the fixture `fields` with each epoch-millisecond time as a Date. */
export default function toStoredFields(fields) {
    return Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [
            name,
            TIMESTAMP_FIELD.test(name) && typeof value === 'number' ? new Date(value) : value,
        ]),
    );
}
