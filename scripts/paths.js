import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const resolveFromRoot = (...segments) => path.join(ROOT_DIRECTORY, ...segments);
