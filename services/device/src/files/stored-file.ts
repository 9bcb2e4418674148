import { HearthrollError } from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import type { Context, KeyHolder } from '../context';
import { JOURNAL_RESERVE_BYTES } from '../disks/mirror';
import { paths, type PictureName } from '../disks/paths';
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

/** One original on the mirror, with the pictures that were made from it. */
export function openStoredFile({ mirror, log }: Context, holder: KeyHolder, row: FileRow) {
  const key = holder.key.openFileKey(row);
  const size = row.byte_size;
  const pathOf = (name: PictureName) => paths.picture(holder.accountId, row.id, name);

  return {
    size,

    /** Changes disks at each bad chunk, so it fails only where the same chunk is bad on both. */
    async *read(start: number, end: number): AsyncGenerator<Buffer> {
      let position = start;
      while (position < end) {
        const before = position;
        for (const folder of mirror.readable()) {
          let file;
          try {
            file = await folder.open(paths.original(holder.accountId, row.id), 'r');
            for await (const plain of decryptRange(file, key, size, position, end)) {
              position += plain.length;
              yield plain;
            }
            return;
          } catch (error) {
            log.fault('A copy could not be read', error, { disk: folder.root, fileId: row.id });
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
        const [, picture] = attempt(() => key.openPicture(name, sealed));
        if (picture) return picture;
      }
      return undefined;
    },

    /** Not flushed: one that a power cut takes is made again when it is next asked for. */
    async writePictures(pictures: Record<PictureName, Uint8Array>): Promise<void> {
      await mirror.assertRoomFor(pictures.preview.length, JOURNAL_RESERVE_BYTES);
      for (const name of PICTURE_NAMES) {
        await mirror.write(pathOf(name), key.sealPicture(name, pictures[name]), { flush: false });
      }
    },
  };
}
