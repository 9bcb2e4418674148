import { defineConfig } from 'vitest/config';
// Reads .env, which the tests' processes inherit.
import './dev/stack-info.ts';

const EMULATORS = 'dev/firebase/global-setup.ts';
const PREVIEW_BUILD = 'e2e/support/global-setup.ts';

const shared = {
  // Has the device start the workers that the run's own setup builds.
  execArgv: ['--conditions', 'hearthroll-test'],
  env: { METADATA_SERVER_DETECTION: 'none', ORT_DISABLE_TELEMETRY: '1', TZ: 'UTC' },
  // Loading the server anew for each file would take longer than most files' tests.
  isolate: false,
  setupFiles: ['dev/testing/file-setup.ts'],
  experimental: { fsModuleCache: true },
  testTimeout: 300_000,
  hookTimeout: 240_000,
  expect: { poll: { timeout: 60_000, interval: 100 } },
};

/** Sorts the tests whose names end in `suffix` by what has to be started for them. */
export function configFor(suffix: string, { leftOut = [] as string[], plain = {} }) {
  const exclude = ['**/node_modules/**', 'apps/mobile/**', ...leftOut];
  const named = (kind = '') => `**/__tests__/**/*${kind}${suffix}`;
  const [mocked, withFirebase] = [named('.mocked'), named('.firebase')];
  const projects = [
    { name: 'unit', include: [named()], exclude: [...exclude, mocked, withFirebase], ...plain },
    { name: 'mocked', include: [mocked], isolate: true },
    {
      name: 'firebase',
      include: [withFirebase],
      isolate: true,
      globalSetup: [EMULATORS],
      setupFiles: [...shared.setupFiles, 'dev/testing/patient-cloud.ts'],
      // What is waited for may take a function's start, or two.
      expect: { poll: { ...shared.expect.poll, timeout: 200_000 } },
    },
    {
      name: 'e2e',
      include: [`e2e/**/*${suffix}`],
      globalSetup: [EMULATORS, PREVIEW_BUILD],
      retry: Number(process.env.BROWSER_RETRIES ?? 0),
    },
  ];
  return defineConfig({
    test: {
      globalSetup: ['dev/testing/global-setup.ts'],
      // Also on two cores, since a test spends much of its time waiting for a disk or a process.
      maxWorkers: 3,
      teardownTimeout: 60_000,
      projects: projects.map((own) => ({ test: { ...shared, exclude, ...own } })),
    },
  });
}

export default configFor('.test.ts', { leftOut: ['**/*.system.test.ts'] });
