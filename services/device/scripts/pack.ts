import { createHash } from 'node:crypto';
import { createReadStream, existsSync, type Stats } from 'node:fs';
import { cp, mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { execa } from 'execa';
import { create } from 'tar';
import { deviceLibraries, licencesText } from '../../../scripts/licences';
import type { Archive } from '../src/updates/manifest';
import { SERVER_FOLDER } from '../src/updates/releases';
import { bundle } from './bundle';
import { isUnusedModelFile } from './model-files';

export const REPO_ROOT = join(import.meta.dirname, '../../..');
/** The most that a file or folder takes on a disk beyond its bytes. */
const BLOCK_BYTES = 4096;
const DEPLOY_FOLDER = 'services/device/deploy';
const NOTICES = ['LICENSE', 'THIRD-PARTY-NOTICES.md'];
const LICENCES = 'THIRD-PARTY-LICENCES.txt';

/** The server reads none, and they name the folder in which it was built. */
const isOwnSourceMap = (path: string) => path.startsWith(SERVER_FOLDER) && path.endsWith('.map');

/** Writes `paths` of `folder` to `file`, and describes it for the manifest. */
export async function pack(
  folder: string,
  paths: string[],
  file: string,
  isLeftOut: (path: string) => boolean = () => false,
): Promise<Archive> {
  let unpackedBytes = 0;
  await create(
    {
      cwd: folder,
      file,
      gzip: true,
      portable: true,
      filter: (path, entry) => (entry as Stats).isDirectory() || !isLeftOut(path),
      onWriteEntry: (entry) => (unpackedBytes += (entry.stat?.size ?? 0) + BLOCK_BYTES),
    },
    paths,
  );
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  const { size: byteSize } = await stat(file);
  return { fileName: basename(file), byteSize, unpackedBytes, sha256: hash.digest('hex') };
}

/** The built server, with the lock file's production libraries for Linux on that processor. */
export async function packServer(cpu: string, file: string): Promise<Archive> {
  const stage = await mkdtemp(join(tmpdir(), 'hearthroll-release-'));
  try {
    const lock = await readFile(join(REPO_ROOT, 'package-lock.json'), 'utf8');
    const manifests = Object.keys((JSON.parse(lock) as { packages: object }).packages)
      .filter((path) => !path.includes('node_modules'))
      .map((path) => join(path, 'package.json'));
    for (const path of ['package-lock.json', '.npmrc', ...NOTICES, DEPLOY_FOLDER, ...manifests]) {
      await cp(join(REPO_ROOT, path), join(stage, path), { recursive: true });
    }
    await execa({ cwd: stage })`npm ci --workspace @hearthroll/device --omit dev
      --os linux --cpu ${cpu} --libc glibc --ignore-scripts --no-bin-links --prefer-offline`;
    const installed = await deviceLibraries(stage);
    await writeFile(join(stage, LICENCES), licencesText(installed));
    // Links to our own packages, which are in the bundle.
    await rm(join(stage, 'node_modules/@hearthroll'), { recursive: true });
    await bundle(join(stage, SERVER_FOLDER));

    const libraries = ['node_modules', 'services/device/node_modules'].filter((path) =>
      existsSync(join(stage, path)),
    );
    return await pack(
      stage,
      [...NOTICES, LICENCES, DEPLOY_FOLDER, SERVER_FOLDER, ...libraries],
      file,
      (path) => isOwnSourceMap(path) || isUnusedModelFile(path, cpu),
    );
  } finally {
    await rm(stage, { recursive: true, force: true });
  }
}
