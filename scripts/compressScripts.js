import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const COMPRESSOR_BY_EXTENSION = { br: promisify(zlib.brotliCompress), gz: promisify(zlib.gzip) };

async function compressFile(filePath) {
    const content = await readFile(filePath);
    for (const [extension, compress] of Object.entries(COMPRESSOR_BY_EXTENSION)) {
        await writeFile(`${filePath}.${extension}`, await compress(content));
    }
}

/** Writes a Brotli and a gzip copy of each script under `directory`. */
export default async function compressScripts(directory) {
    const names = await readdir(directory, { recursive: true });
    await Promise.all(
        names
            .filter((name) => name.endsWith('.js'))
            .map((name) => compressFile(path.join(directory, name))),
    );
}
