/** Reads an export back, as the library that it was made from. */
import { stat } from 'node:fs/promises';
import { dirname, relative, sep } from 'node:path';
import { fold } from '@hearthroll/contracts/file-names';
import { sortBy } from 'es-toolkit';
import type { CommandContext } from '../../context';
import { systemPath } from '../../platform/paths';
import type { ShowProgress } from '../../progress';
import { readManifest } from '../manifest';
import { SIDECAR_ENDING } from '../names';
import { restoreLibrary } from './library';
import { createTally } from './tally';

export { isManifestName } from '../manifest';

const FORMER = 'It had left the library before the last export. Name it to import it anyway.';

/** Takes the manifests of one folder, and throws if one of them is damaged. */
export async function openExport(manifestPaths: string[]) {
  const folder = dirname(manifestPaths[0] ?? '');
  const keyOf = (path: string) => fold(relative(folder, path).replaceAll(sep, '/'));
  const claimed = new Set(manifestPaths.map(keyOf));
  const formerNames = new Set<string>();
  const manifests: { path: string; assetCount: number; writtenAtMs: number }[] = [];
  let fileCount = 0;

  for (const path of manifestPaths) {
    const manifest = { path, assetCount: 0, writtenAtMs: (await stat(systemPath(path))).mtimeMs };
    manifests.push(manifest);
    for await (const line of readManifest(path)) {
      if (line.type === 'former') formerNames.add(line.name);
      if (line.type !== 'asset') continue;
      manifest.assetCount += 1;
      for (const { name, role, links = [] } of line.files) {
        if (role !== 'rendered' && !claimed.has(fold(name))) fileCount += 1;
        for (const each of [name, ...links]) claimed.add(fold(each));
      }
    }
  }
  const skippedNames = [...formerNames].filter((name) => !claimed.has(fold(name)));
  for (const name of skippedNames) claimed.add(fold(name));

  return {
    /** How many files `restore` offers the device. */
    fileCount,

    /** Whether `restore` accounts for this file. */
    claims(path: string): boolean {
      const key = keyOf(path);
      const described = key.endsWith(SIDECAR_ENDING) ? key.slice(0, -SIDECAR_ENDING.length) : key;
      return claimed.has(key) || claimed.has(described);
    },

    /** It can be stopped and run again. What has been set in the library meanwhile stays. */
    async restore(context: CommandContext, show: ShowProgress) {
      const tally = createTally(folder);
      for (const name of skippedNames) tally.skip(name, FORMER);
      for (const manifest of sortBy(manifests, ['writtenAtMs']).reverse()) {
        await restoreLibrary(context, manifest, tally, show);
      }
      return tally.result();
    },
  };
}
