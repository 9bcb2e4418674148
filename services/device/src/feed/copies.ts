import { randomUUID } from 'node:crypto';
import { FEED_COPY_LIMITS, hasErrorCode } from '@hearthroll/contracts';
import { sum } from 'es-toolkit';
import type { Context, KeyHolder } from '../context';
import type { Owned } from '../database/owned';
import { paths } from '../disks/paths';
import { openFile } from '../files/stored-file';
import { writeFile } from '../files/write-file';
import * as queries from './received-queries';
import type { KeptRendition } from './tables';

const TRIM_AFTER_SHARE = 0.01;

export interface CopyOptions {
  /** How much of friends' pictures the disks hold. No setting changes it. */
  feedCopyLimits?: typeof FEED_COPY_LIMITS;
}

interface Content {
  size: number;
  read(): AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  sha256?: string;
}

export type Copies = ReturnType<typeof createCopies>;

const pathOf = ({ id, account_id }: Owned) => paths.feedCopy(account_id, `${id}.age`);

/** Friends' pictures on the disks, sealed for the account that they were posted to. */
export function createCopies(context: Context, options: CopyOptions) {
  const { db, mirror } = context;
  const { feedCopyLimits: limits = FEED_COPY_LIMITS } = options;
  /** The size of each, by file id. */
  const beingWritten = new Map<string, number>();
  const untrimmed = { bytes: Infinity, friendIds: new Set<string>() };

  async function erase(files: Owned[]): Promise<void> {
    if (files.length > 0) await mirror.remove(files.map(pathOf));
  }

  /** The family's own backups still have room when this has none. */
  function hasRoom(): Promise<boolean> {
    return mirror.assertRoomFor(sum([...beingWritten.values()]), limits.leftFreeBytes).then(
      () => true,
      (error) => {
        if (hasErrorCode(error, 'DEVICE_FULL', 'NO_SOUND_DISK')) return false;
        throw error;
      },
    );
  }

  /** Trimming counts every copy, so it waits until enough has been added to matter. */
  async function trimAfter(friendId: string, size: number): Promise<void> {
    untrimmed.friendIds.add(friendId);
    untrimmed.bytes += Math.max(size, queries.LEAST_COUNTED_BYTES);
    if (untrimmed.bytes < limits.friendBytes * TRIM_AFTER_SHARE) return;
    const friendIds = [...untrimmed.friendIds];
    untrimmed.friendIds.clear();
    untrimmed.bytes = 0;
    for (const id of friendIds) {
      await erase(await queries.deleteFilesBeyond(db, limits.friendBytes, id));
    }
    await erase(await queries.deleteFilesBeyond(db, limits.deviceBytes));
  }

  return {
    erase,

    async open({ accountId, key }: KeyHolder, item: queries.ItemRow, rendition: KeptRendition) {
      const row = await queries.findFile(db, item.id, rendition);
      if (!row) return undefined;
      const access = { accountId, fileId: row.id, size: row.byte_size, key: key.openFileKey(row) };
      const file = openFile(context, { ...access, path: pathOf(row) });
      return {
        size: file.size,
        async *read(start: number, end: number): AsyncGenerator<Buffer> {
          try {
            yield* file.read(start, end);
          } catch (error) {
            // Without its row it is fetched again.
            const isLost = hasErrorCode(error, 'FILE_DAMAGED');
            if (isLost) await erase(await queries.deleteFile(db, row.id));
            throw error;
          }
        },
      };
    },

    /** Keeps nothing that is too large, that there is no room for, or that fails its hash. */
    async keep(
      holder: KeyHolder,
      item: queries.ItemRow,
      rendition: KeptRendition,
      content: Content,
    ) {
      const file = { id: randomUUID(), account_id: holder.accountId };
      if (content.size > limits.fileBytes) return;
      beingWritten.set(file.id, content.size);
      try {
        if (!(await hasRoom())) return;
        const written = await writeFile(mirror, holder.key, pathOf(file), content.read());
        const isKept =
          (content.sha256 ?? written.sha256) === written.sha256 &&
          (await queries.insertFile(db, {
            ...file,
            friend_id: item.friend_id,
            item_id: item.id,
            rendition,
            posted_at: item.posted_at,
            byte_size: written.size,
            sealed: holder.key.sealFileKey(file.id, written.fileKey),
          }));
        if (!isKept) await erase([file]);
      } finally {
        beingWritten.delete(file.id);
      }
      await trimAfter(item.friend_id, content.size);
    },

    async dropPosts(posts: Pick<queries.PostRow, 'id'>[]): Promise<void> {
      if (posts.length > 0) await erase(await queries.deletePosts(db, posts));
    },

    /** Removes what a crash or a restore has left with no row. */
    async sweep(accountId: string): Promise<void> {
      const names = await mirror.list(paths.feedCopy(accountId));
      const known = new Set([
        ...beingWritten.keys(),
        ...(await queries.listFileIds(db, accountId)),
      ]);
      const ids = names.map((name) => name.replace(/\..*/, ''));
      await erase(ids.filter((id) => !known.has(id)).map((id) => ({ id, account_id: accountId })));
    },
  };
}
