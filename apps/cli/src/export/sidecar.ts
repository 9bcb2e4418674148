import { randomUUID } from 'node:crypto';
import { lstat, readFile, rename, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Asset } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { isAsWritten, writeXmp, type XmpFacts } from '../sidecars/xmp-write';
import { SIDECAR_ENDING } from './names';

export type Described = Pick<
  Asset,
  'takenAt' | 'lat' | 'lon' | 'caption' | 'favourite' | 'uncorrected' | 'pictureState'
>;

export const placeOf = ({ lat, lon }: Described) =>
  lat === null || lon === null ? undefined : { lat, lon };

/** Until the device has read a file its date is a guess, which must not overrule the file's own. */
export const hasGuessedDate = ({ pictureState, uncorrected }: Described) =>
  pictureState === 'pending' && !uncorrected.takenAt;

export function factsOf(asset: Described, fileName: string, albumTitles: string[]): XmpFacts {
  return {
    takenAt: hasGuessedDate(asset) ? undefined : asset.takenAt,
    location: placeOf(asset) ?? (asset.uncorrected.place === undefined ? undefined : null),
    caption: asset.caption ?? undefined,
    favourite: asset.favourite,
    fileName,
    albumTitles,
  };
}

/** Writes the XMP beside files under `root`. It replaces only its own, unchanged work. */
export function createSidecars(root: string, stagingDir: string) {
  const counts = { 'with new details': 0 };
  const notices: string[] = [];

  const leave = (path: string) =>
    void notices.push(`Left as it is: ${path}: Another program has written it.`);

  async function replace(path: string, text: string): Promise<void> {
    const partial = join(stagingDir, randomUUID());
    await writeFile(partial, text);
    await rename(partial, path);
  }

  return {
    counts,
    notices,
    leave,

    /** `path` is the photo's. Sidecars are not flushed, as the next run mends an empty one. */
    async save(path: string, facts: XmpFacts, { isLink = false } = {}): Promise<void> {
      const target = join(root, path + SIDECAR_ENDING);
      const text = writeXmp(facts);
      const stats = await lstat(target).catch(noop);
      if (!stats) return writeFile(target, text, { flag: 'wx' });

      const found = stats.isFile() ? await readFile(target, 'utf8') : undefined;
      if (found === text) return;
      if (found === undefined || !(isAsWritten(found) || /^\0*$/.test(found))) {
        return leave(path + SIDECAR_ENDING);
      }
      if (facts.takenAt)
        await utimes(join(root, path), new Date(), new Date(facts.takenAt)).catch(noop);
      await replace(target, text);
      if (!isLink) counts['with new details'] += 1;
    },
  };
}
