import { posix } from 'node:path';
import { memoize } from 'es-toolkit';
import type { ZipFile } from 'yauzl';
import { isManifestName } from '../export/manifest';
import { SYSTEM_FOLDER } from './classify';
import { ENTRIES_AT_ONCE, type Folder, pathOf } from './entry';
import type { Sorter } from './sorter';
import { filesIn } from './zip';

export async function scanZip(
  zip: ZipFile,
  zipPath: string,
  { leftOut, unreadable, visitFile }: Sorter,
): Promise<void> {
  const folderIn = memoize((path: string): Folder => ({
    prefix: `${zipPath}/${path}`,
    name: posix.basename(path),
  }));
  const visits: Promise<void>[] = [];
  try {
    for await (const { path, size, modifiedMs, locate } of filesIn(zip)) {
      const name = posix.basename(path);
      const folder = folderIn(path.slice(0, -name.length));
      const visit = async () => {
        const zipped = await locate();
        await visitFile({ folder, name, size, modifiedMs, found: 'inside', zipped });
      };
      const label = pathOf({ folder, name });
      if (path.split('/').some((each) => SYSTEM_FOLDER.test(each))) {
        leftOut.push({ path: label, reason: 'It is in a system folder.', isFailure: false });
      } else if (isManifestName(name)) {
        const reason = "To get this export's albums and versions, unpack it and import the folder.";
        leftOut.push({ path: label, reason, isFailure: false });
      } else {
        visits.push(visit().catch((error) => unreadable(label, error)));
      }
      if (visits.length === ENTRIES_AT_ONCE) await Promise.all(visits.splice(0));
    }
  } finally {
    await Promise.all(visits);
  }
}
