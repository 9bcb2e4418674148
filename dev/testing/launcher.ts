import { readFile, symlink, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { execaNode } from 'execa';
import { bundle } from '../../services/device/scripts/bundle';
import { pack } from '../../services/device/scripts/pack';
import { SERVER_FOLDER } from '../../services/device/src/updates/releases';
import { LOOPBACK } from '../loopback';
import { REPO_ROOT } from '../stack-info';
import { DEMO_PROJECT_ID } from '../stand-ins/emulator-token-verifier';
import type { TestDevice } from './device';
import { startUpdateSource } from './update-source';

const DEVICE_ROOT = join(REPO_ROOT, 'services/device');

/** Changes to the server's source files, by their paths in `src/`. */
type Edits = Record<string, (source: string) => string>;

/** The real server, as it would be built with this version number and these changes. */
async function buildVersion(release: string, version: string, edits: Edits = {}): Promise<void> {
  const all: Edits = { ...edits, 'version.ts': () => `export const SERVER_VERSION = '${version}'` };
  const folder = join(release, SERVER_FOLDER);
  await bundle(folder, [
    // They would be most of the time that a release takes to build, pack and unpack.
    { name: 'no source maps', setup: (build) => void (build.initialOptions.sourcemap = false) },
    {
      name: 'edits',
      setup: (build) =>
        build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
          const edit = all[relative(join(DEVICE_ROOT, 'src'), path)];
          return edit && { contents: edit(await readFile(path, 'utf8')), loader: 'ts' };
        }),
    },
  ]);
  const file = join(folder, 'package.json');
  await writeFile(file, JSON.stringify({ ...JSON.parse(await readFile(file, 'utf8')), version }));
}

/**
 * Installs version 1.0.0 of the built server over a test device's data, with an update source.
 * Its releases stay small by finding the checkout's libraries in the folders above them.
 */
export async function installOver(device: TestDevice) {
  const { stateDir, databaseUrl, diskDirs, address } = device;
  const source = await startUpdateSource();
  await symlink(join(REPO_ROOT, 'node_modules'), join(dirname(stateDir), 'node_modules'));
  await symlink(join(DEVICE_ROOT, 'node_modules'), join(stateDir, 'node_modules'));
  const installed = join(stateDir, 'installed');
  await buildVersion(installed, '1.0.0');

  return {
    source,

    /** Builds a version and offers it. `alter` may change its files before they are packed. */
    async release(
      version: string,
      options: { notes?: string; edits?: Edits; alter?: (folder: string) => Promise<void> } = {},
    ) {
      const { notes = `Notes on ${version}`, edits, alter } = options;
      const stage = join(dirname(stateDir), 'stage');
      await buildVersion(stage, version, edits);
      await alter?.(join(stage, SERVER_FOLDER));
      const file = join(source.folder, `${version}.tar.gz`);
      const archive = await pack(stage, [SERVER_FOLDER], file);
      await source.publish({
        version,
        notes,
        archives: { [`${process.platform}-${process.arch}`]: archive },
      });
      return { file, archive };
    },

    /** The test device must be stopped. The server takes only tokens that it has verified before. */
    launch(settings: Record<string, string> = {}, release = installed) {
      const launcher = execaNode(join(release, SERVER_FOLDER, 'launcher.js'), {
        cwd: release,
        nodeOptions: [],
        ipc: false,
        extendEnv: false,
        env: {
          PATH: process.env.PATH,
          HOST: LOOPBACK,
          PORT: String(address.port),
          DATABASE_URL: databaseUrl,
          STATE_DIR: stateDir,
          DISK_A: diskDirs[0],
          DISK_B: diskDirs[1],
          FIREBASE_PROJECT_ID: DEMO_PROJECT_ID,
          UPDATE_URL: source.setting.url,
          UPDATE_PUBLIC_KEY: source.setting.publicKey,
          ...settings,
        },
        forceKillAfterDelay: false,
        reject: false,
      });
      return {
        /** Resolves once the launcher and its server have both ended. */
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
          launcher.kill(signal);
          const { exitCode, stderr } = await launcher;
          return { exitCode, stderr };
        },
      };
    },
  };
}
