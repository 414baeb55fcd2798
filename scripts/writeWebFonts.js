import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { fontNames } from '../frontend/theme/tokens.js';
import { resolveFromRoot } from './paths.js';

export const SOURCE_BY_FAMILY = {
    [fontNames.medium]: '@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf',
    [fontNames.semiBold]: '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf',
    [fontNames.bold]: '@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf',
    [fontNames.extraBold]: '@expo-google-fonts/outfit/800ExtraBold/Outfit_800ExtraBold.ttf',
    [fontNames.display]: '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
    [fontNames.led]: 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.woff2',
};

const LICENSE_SOURCES = [
    '@expo-google-fonts/outfit/LICENSE_FONT',
    '@expo-google-fonts/poppins/LICENSE_FONT',
    'dseg/DSEG-LICENSE.txt',
];

// Inclusive code point ranges. A browser downloads the second subset only when a text needs it.
const SUBSETS = [
    [
        [0x20, 0xff],
        [0x2000, 0x2212],
    ],
    [
        [0x100, 0x36f],
        [0x1e00, 0x1eff],
    ],
];

const listCharacters = ([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
const formatRange = ([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`;

const readPackageFile = (source) => readFile(resolveFromRoot('node_modules', source));

async function createFaces(family, source) {
    const font = await readPackageFile(source);
    // DSEG is already small, and its licence reserves its name for unmodified copies.
    if (family === fontNames.led) return [{ data: font, ranges: SUBSETS[0] }];
    return Promise.all(
        SUBSETS.map(async (ranges) => ({
            ranges,
            data: await subsetFont(font, ranges.map(listCharacters).join(''), {
                targetFormat: 'woff2',
            }),
        })),
    );
}

/** Writes content-hashed WOFF2 files under `publicDirectory`, and returns their @font-face rules. */
export default async function writeWebFonts(publicDirectory) {
    await mkdir(path.join(publicDirectory, 'fonts'));
    const licenses = await Promise.all(LICENSE_SOURCES.map(readPackageFile));
    await writeFile(path.join(publicDirectory, 'fonts/licenses.txt'), licenses.join('\n\n'));

    const rules = [];
    for (const [family, source] of Object.entries(SOURCE_BY_FAMILY)) {
        for (const { data, ranges } of await createFaces(family, source)) {
            const url = `/fonts/${family}-${createHash('md5').update(data).digest('hex')}.woff2`;
            await writeFile(path.join(publicDirectory, url), data);
            rules.push(
                `@font-face{font-family:${family};src:url(${url});font-display:swap;unicode-range:${ranges.map(formatRange)}}`,
            );
        }
    }
    return rules.join('');
}
