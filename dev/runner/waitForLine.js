import { createInterface } from 'node:readline';

export default function waitForLine(stream, text) {
    return new Promise((resolve) => {
        createInterface({ input: stream }).on('line', (line) => line.includes(text) && resolve());
    });
}
