import { hasErrorCode } from '@hearthroll/contracts';
import type { KeyHolder } from '../context';
import { whileRoomLasts } from '../disks/append';
import type { Mirror } from '../disks/mirror';
import { paths } from '../disks/paths';
import { decryptRange } from '../files/chunks';
import { readHeader } from '../files/header';
import { IncomingFile } from './incoming-file';

/**
 * What survives of an upload. Each copy is opened by its own header, since a crash can leave the
 * disks under different keys, or the file already among the originals but not yet committed.
 */
async function* soundPrefix(mirror: Mirror, holder: KeyHolder, uploadId: string, size: number) {
  let position = 0;
  for (const pathOf of [paths.incoming, paths.original]) {
    for (const folder of mirror.readable()) {
      let file;
      try {
        file = await folder.open(pathOf(holder.accountId, uploadId), 'r');
        const buffer = await readHeader(file);
        const key = await holder.key.readFileKey(buffer);
        for await (const plain of decryptRange(file, key, size, position, size)) {
          position += plain.length;
          yield plain;
        }
      } catch {
        // An unfinished copy always ends like this. The next may reach further.
      } finally {
        await file?.close();
      }
    }
  }
}

/**
 * Takes an upload up again after a restart or a failed write. Its sound prefix is encrypted
 * anew under a fresh file key, so that no nonce of the old one is used twice.
 */
export async function reopenUpload(
  mirror: Mirror,
  holder: KeyHolder,
  uploadId: string,
  size: number,
): Promise<IncomingFile> {
  const draft = paths.rekeyed(holder.accountId, uploadId);
  const path = paths.incoming(holder.accountId, uploadId);
  const file = IncomingFile.begin(holder.key, size);
  try {
    await file.append(
      mirror,
      draft,
      whileRoomLasts(mirror, soundPrefix(mirror, holder, uploadId, size)),
    );
  } catch (error) {
    // A prefix that cannot be copied would block its upload for good, so that starts over.
    await mirror.remove(hasErrorCode(error, 'DEVICE_FULL') ? [draft, path] : [draft]);
    throw error;
  }
  // Disks that have been unmounted seem to hold none of it.
  await mirror.pair.checkLabels();
  mirror.pair.assertSound();
  if (file.offset > 0) await mirror.move(draft, path);
  return file;
}
