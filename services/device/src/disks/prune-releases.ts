import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readRecord, RELEASES } from '../updates/releases';
import type { Folder } from './folder';

/** Removes every download and release but the last one that passed its trial. */
export async function pruneReleases(bootMedium: Folder): Promise<void> {
  const { kept } = await readRecord(bootMedium);
  for (const name of (await bootMedium.list(RELEASES)) ?? []) {
    if (name === kept) continue;
    await rm(join(bootMedium.root, RELEASES, name), { recursive: true, maxRetries: 3 });
  }
}
