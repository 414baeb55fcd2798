export default function createIds(prefix, length) {
    return Array.from({ length }, (_, index) => `${prefix}-${index}`);
}
