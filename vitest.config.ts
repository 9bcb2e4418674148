import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
// Reads .env, which the tests' processes inherit.
import './dev/stack-info.ts';

export const shared = {
  // Has the device start the workers that this setup builds.
  execArgv: ['--conditions', 'hearthroll-test'],
  globalSetup: ['dev/testing/global-setup.ts'],
  env: { METADATA_SERVER_DETECTION: 'none', ORT_DISABLE_TELEMETRY: '1', TZ: 'UTC' },
  testTimeout: 300_000,
  hookTimeout: 240_000,
  expect: { poll: { timeout: 60_000, interval: 200 } },
};

const EMULATORS = 'dev/firebase/global-setup.ts';
const PREVIEW_BUILD = 'e2e/support/global-setup.ts';

/** Sorts the tests whose names end in `suffix` by what has to be started for them. */
export function projects(suffix: string, leftOut: string[]): TestProjectInlineConfiguration[] {
  const exclude = ['**/node_modules/**', 'apps/mobile/**', ...leftOut];
  const withFirebase = `**/__tests__/**/*.firebase${suffix}`;
  return [
    { name: 'unit', include: [`**/__tests__/**/*${suffix}`], exclude: [...exclude, withFirebase] },
    { name: 'firebase', include: [withFirebase], exclude, globalSetup: [EMULATORS] },
    {
      name: 'e2e',
      include: [`e2e/**/*${suffix}`],
      exclude,
      globalSetup: [EMULATORS, PREVIEW_BUILD],
    },
  ].map((test) => ({ extends: true, test }));
}

export default defineConfig({
  test: {
    ...shared,
    maxWorkers: Math.min(3, availableParallelism()),
    projects: projects('.test.ts', ['**/*.system.test.ts']),
  },
});
