import type { OpenSourceLibrary } from './types';

/** `scripts/list-libraries.ts` writes this module. */
export const libraries: OpenSourceLibrary[];
