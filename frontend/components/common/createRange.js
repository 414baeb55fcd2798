/** Returns the integers from `first` to `last`, inclusive. */
export default function createRange(first, last) {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
