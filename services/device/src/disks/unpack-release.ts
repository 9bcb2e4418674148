import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { extract, type ReadEntry } from 'tar';
import { SERVER_FOLDER } from '../updates/releases';
import { UpdateError } from '../updates/source';

/** Takes only plain files and folders, inside `folder` and within the signed size, and flushes. */
export async function unpackRelease(
  file: string,
  folder: string,
  version: string,
  maxBytes: number,
) {
  let bytes = 0;
  let isSound = true;
  await mkdir(folder);
  await extract({
    file,
    cwd: folder,
    // A path that leads outside is an error, not a warning.
    strict: true,
    preserveOwner: false,
    filter(_, entry) {
      bytes += entry.size;
      isSound &&= bytes <= maxBytes && ['File', 'Directory'].includes((entry as ReadEntry).type);
      return isSound;
    },
  });
  const built = await readFile(join(folder, SERVER_FOLDER, 'package.json'), 'utf8');
  if (!isSound || (JSON.parse(built) as { version: string }).version !== version) {
    throw new UpdateError('unpackFailed');
  }
  // One flush of the file system: a memory card takes minutes over thousands of single ones.
  await execa('sync', ['-f', folder]);
}
