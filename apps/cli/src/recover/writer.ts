import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { DiskAsset, DiskFile, OfflineAccount } from '@hearthroll/device/recovery';
import { noop } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';
import { isOutOfRoom, repeatFile, saveFile } from '../export/save';
import { createSidecars, factsOf } from '../export/sidecar';
import { reasonOf } from '../platform/files';
import type { Place } from './places';

const DAMAGED = 'Damaged';
const UNNAMED = 'Unnamed';

export type Writer = ReturnType<typeof createWriter>;
type Source = Awaited<ReturnType<OfflineAccount['open']>>;

/** Writes files from the disk under `root`, and keeps account of how each one fared. */
export function createWriter(account: OfflineAccount, root: string, stagingDir: string) {
  const counts = { recovered: 0, 'already there': 0, damaged: 0, 'not recovered': 0 };
  const problems: string[] = [];
  const sidecars = createSidecars(root, stagingDir);

  async function prepare(path: string): Promise<string> {
    await mkdir(dirname(join(root, path)), { recursive: true });
    return join(root, path);
  }

  function note(problem: string, error: unknown): false {
    if (isOutOfRoom(error)) {
      throw new Error(
        `Cannot write to ${root}: ${reasonOf(error)} Run this again to get the rest.`,
      );
    }
    problems.push(`${problem}: ${reasonOf(error)}`);
    return false;
  }

  function fail(path: string, error: unknown): false {
    counts['not recovered'] += 1;
    return note(`Not recovered: ${path}`, error);
  }

  /** Resolves to whether it is whole. One with gaps is set apart, so that it passes for nothing more. */
  async function save(source: Source, path: string, timeMs = source.writtenAtMs, hash?: string) {
    let lostBytes = 0;
    const apart = join(DAMAGED, path);
    await saveFile(stagingDir, new Date(timeMs), async (receive) => {
      const found = await receive(source.read((byteCount) => (lostBytes += byteCount)));
      if (lostBytes > 0) return prepare(apart);
      if (found === (hash ?? found)) return prepare(path);
      throw new Error("It does not have the original's SHA-256.");
    }).catch((error: NodeJS.ErrnoException) => {
      if (lostBytes === 0 || error.code !== 'EEXIST') throw error;
    });
    counts[lostBytes > 0 ? 'damaged' : 'recovered'] += 1;
    if (lostBytes > 0) problems.push(`Saved with ${prettyBytes(lostBytes)} missing: ${apart}`);
    return lostBytes === 0;
  }

  async function saveUnnamed(id: string): Promise<void> {
    const source = await account.open(id);
    for await (const firstBytes of source.read(noop)) {
      const path = join(UNNAMED, await account.nameFor(id, firstBytes));
      if (existsSync(join(root, path))) counts['already there'] += 1;
      else await save(source, path);
      return;
    }
  }

  return {
    counts,
    problems,
    notices: sidecars.notices,

    /** Resolves to whether the file is now whole in its place. */
    async named({ file, path, isPresent }: Place<DiskFile>, takenAtMs?: number): Promise<boolean> {
      if (isPresent) counts['already there'] += 1;
      if (isPresent) return true;
      return account
        .open(file.id, file.row)
        .then((source) => save(source, path, takenAtMs, file.contentHash))
        .catch((error) => fail(path, error));
    },

    unnamed: (id: string) => saveUnnamed(id).catch((error) => fail(`${id}.age`, error)),

    /** Resolves to whether it is now there too. */
    repeat: (from: string, to: string): Promise<boolean> =>
      repeatFile(stagingDir, join(root, from), join(root, to)).then(
        () => true,
        (error) => note(`Not put in its album: ${to}`, error),
      ),

    async describe({ file, path }: Place<DiskFile>, asset: DiskAsset, albumTitles: string[]) {
      try {
        if (!asset.describe) return;
        await sidecars.save(path, factsOf(asset.describe(), file.fileName, albumTitles));
      } catch (error) {
        note(`No sidecar for ${path}`, error);
      }
    },
  };
}
