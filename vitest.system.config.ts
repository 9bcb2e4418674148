import { configFor } from './vitest.config.ts';

/** Checks that need more than the README's prerequisites: `age`, libraw, or `CORPUS_DIR`. */
export default configFor('.system.test.ts');
