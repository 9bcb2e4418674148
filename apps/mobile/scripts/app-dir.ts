import path from 'node:path';

/** An absolute path, from one that starts at apps/mobile. */
export const inApp = (...parts: string[]) => path.resolve(import.meta.dirname, '..', ...parts);
