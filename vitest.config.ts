import { defineConfig } from 'vitest/config';

export const shared = {
  // The device's worker threads and processes are TypeScript too, and inherit this.
  execArgv: ['--import', 'tsx'],
  env: { METADATA_SERVER_DETECTION: 'none', TZ: 'UTC' },
  testTimeout: 120_000,
  hookTimeout: 240_000,
};

const exclude = ['**/node_modules/**', '**/*.system.test.ts', 'apps/mobile/**'];

export default defineConfig({
  test: {
    ...shared,
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/__tests__/**/*.test.ts'],
          exclude: [...exclude, '**/*.firebase.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'firebase',
          include: ['**/__tests__/**/*.firebase.test.ts', 'e2e/**/*.test.ts'],
          exclude,
        },
      },
    ],
  },
});
