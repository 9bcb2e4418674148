import { HearthrollError } from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import type { Context, KeyHolder } from '../context';
import { withChecksum, withoutChecksum } from '../disks/checksums';
import { JOURNAL_RESERVE_BYTES } from '../disks/mirror';
import { paths, type PictureName } from '../disks/paths';
import { openUncached } from '../disks/uncached';
import type { FileKey } from '../vault/file-key';
import { decryptRange } from './chunks';

export const PICTURE_NAMES: PictureName[] = ['thumbnail', 'preview'];

export interface FileRow {
  id: string;
  byte_size: number;
  sealed: Buffer;
}

export function picturePaths(accountId: string, fileId: string): string[] {
  return PICTURE_NAMES.map((name) => paths.picture(accountId, fileId, name));
}

/** All that it takes to read a file. A grant holds this too, so it needs no account key. */
export interface FileAccess {
  accountId: string;
  fileId: string;
  size: number;
  key: FileKey;
  /** Where it lies, unless it is an original. */
  path?: string;
}

export type StoredFile = ReturnType<typeof openFile>;

export function openStoredFile(context: Context, { accountId, key }: KeyHolder, row: FileRow) {
  return openFile(context, {
    accountId,
    fileId: row.id,
    size: row.byte_size,
    key: key.openFileKey(row),
  });
}

/** One original on the mirror, with the pictures that were made from it. */
export function openFile({ mirror, log }: Pick<Context, 'mirror' | 'log'>, access: FileAccess) {
  const { accountId, fileId, size, key, path = paths.original(accountId, fileId) } = access;
  const pathOf = (name: PictureName) => paths.picture(accountId, fileId, name);

  return {
    size,

    /**
     * Changes disks at each bad chunk, so it fails only where the same chunk is bad on both. A bad
     * copy is then mended in the background, unless the caller sees to that.
     */
    async *read(
      start: number,
      end: number,
      { doubts = true, isCached = true } = {},
    ): AsyncGenerator<Buffer> {
      let position = start;
      while (position < end) {
        const before = position;
        for (const folder of mirror.readable()) {
          let file;
          try {
            file = await (isCached ? folder.open(path, 'r') : openUncached(folder, path));
            for await (const plain of decryptRange(file, key, size, position, end)) {
              position += plain.length;
              yield plain;
            }
            return;
          } catch (error) {
            log.fault('A copy could not be read', error, { disk: folder.root, fileId });
            if (doubts) mirror.doubt(path);
          } finally {
            await file?.close();
          }
        }
        if (position === before) {
          throw new HearthrollError('FILE_DAMAGED', 'Neither disk has a sound copy of this file.');
        }
      }
    },

    async readPicture(name: PictureName): Promise<Buffer | undefined> {
      for await (const sealed of mirror.copies(pathOf(name))) {
        const [, picture] = attempt(() => key.openPicture(name, withoutChecksum(sealed)));
        if (picture) return picture;
      }
      return undefined;
    },

    /** Not flushed: one that a power cut takes is made again when it is next asked for. */
    async writePictures(pictures: Record<PictureName, Uint8Array>): Promise<void> {
      await mirror.assertRoomFor(pictures.preview.length, JOURNAL_RESERVE_BYTES);
      for (const name of PICTURE_NAMES) {
        const sealed = withChecksum(key.sealPicture(name, pictures[name]));
        await mirror.write(pathOf(name), sealed, { flush: false });
      }
    },
  };
}
