export default function omitKey(record, omittedKey) {
    return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
