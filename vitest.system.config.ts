import { defineConfig } from 'vitest/config';
import { projects, shared } from './vitest.config.ts';

/** Checks that need more than the README's prerequisites: `age`, libraw, or `CORPUS_DIR`. */
export default defineConfig({
  test: { ...shared, maxWorkers: 2, projects: projects('.system.test.ts', []) },
});
