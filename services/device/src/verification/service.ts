import {
  type FilePresence,
  type FileReading,
  HearthrollError,
  MAX_VERIFY_BYTES,
  MAX_VERIFY_MS,
  UPLOAD_BLOCK_BYTES,
  type VerifyRequest,
} from '@hearthroll/contracts';
import { compact, keyBy, uniq } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Caller, Context } from '../context';
import { paths } from '../disks/paths';
import { findFilesWithProgress, findPurgedHashes } from '../files/queries';
import { authenticate, type Original, stampOf } from './copies';
import { findFileRows } from './queries';

/** How much is read between two looks at the clock. */
const STEP_BYTES = 64 * UPLOAD_BLOCK_BYTES;
const FILES_LOOKED_AT_TOGETHER = 2;

type Found = { presence: FilePresence; original?: Original };

const hex = (bytes: Buffer) => bytes.toString('hex');

export type VerificationService = ReturnType<typeof createVerificationService>;

/** Vouches for files to a phone that is about to delete its own copies. It remembers nothing. */
export function createVerificationService({ db, mirror, catalog, log }: Context) {
  async function assertBothSound(): Promise<void> {
    if ((await mirror.states()).every((state) => state === 'ok')) return;
    throw new HearthrollError('NEEDS_BOTH_DISKS', 'This needs both disks to be healthy.');
  }

  /** An answer counts only if the rows behind it are journalled, and no disk dropped out. */
  async function onBothDisks<Answer>({ accountId }: Caller, work: () => Promise<Answer>) {
    await assertBothSound();
    const answer = await work();
    await catalog.settle(accountId);
    await assertBothSound();
    return answer;
  }

  function sendToHealing(contentHash: string, { id, path }: Original, error: unknown) {
    log.fault('A copy failed verification', error, { fileId: id });
    mirror.doubt(path);
    return { contentHash, state: 'unsound' } as const;
  }

  /** In the order asked. */
  async function find({ accountId, key }: Caller, contentHashes: string[]): Promise<Found[]> {
    const asked = uniq(contentHashes).map((contentHash) => ({
      contentHash,
      hashKey: key.keyedHash('content', contentHash),
    }));
    const hashKeys = asked.map(({ hashKey }) => hashKey);
    const held = await findFilesWithProgress(db, accountId, hashKeys);
    const keptIds = held.filter((file) => !file.deleted_at && !file.is_passing).map(({ id }) => id);
    const rows = keyBy(await findFileRows(db, keptIds), (row) => hex(row.hash_key));
    const unshownIds = new Set(held.filter((file) => file.picture_problem).map(({ id }) => id));
    const deleted = new Set([
      ...held.filter((file) => file.deleted_at).map((file) => hex(file.hash_key)),
      ...(await findPurgedHashes(db, accountId, hashKeys)).map(hex),
    ]);

    const found = await pLimit(FILES_LOOKED_AT_TOGETHER).map(
      asked,
      async ({ contentHash, hashKey }): Promise<Found | false> => {
        const row = rows[hex(hashKey)];
        if (!row)
          return deleted.has(hex(hashKey)) && { presence: { contentHash, state: 'deleted' } };
        if (row.damage_id) return { presence: { contentHash, state: 'unsound' } };

        const { id, byte_size: size } = row;
        const original = {
          id,
          size,
          path: paths.original(accountId, id),
          key: key.openFileKey(row),
        };
        try {
          const stamp = await stampOf(mirror.pair.disks, original);
          const facts = { byteSize: size, lacksPicture: unshownIds.has(id), stamp };
          return { presence: { contentHash, state: 'present', ...facts }, original };
        } catch (error) {
          return { presence: sendToHealing(contentHash, original, error) };
        }
      },
    );
    return compact(found);
  }

  async function read(caller: Caller, { contentHashes, offset }: VerifyRequest) {
    const endsAtMs = performance.now() + MAX_VERIFY_MS;
    let spentBytes = 0;
    // Each call takes at least one step, however slow the disks are.
    const mayGoOn = () =>
      spentBytes === 0 || (spentBytes < MAX_VERIFY_BYTES && performance.now() < endsAtMs);

    async function readOn(original: Original, from: number): Promise<number> {
      let start = from;
      while (start < original.size && mayGoOn()) {
        const length = Math.min(STEP_BYTES, original.size - start, MAX_VERIFY_BYTES - spentBytes);
        const range = { start, end: start + length };
        spentBytes += length;
        await Promise.all(
          mirror.pair.disks.map(({ folder }) => authenticate(folder, caller.key, original, range)),
        );
        start = range.end;
      }
      return start;
    }

    const files: FileReading[] = [];
    for (const { presence, original } of await find(caller, contentHashes)) {
      if (presence.state !== 'present') files.push(presence);
      else if (original) {
        const from = presence.contentHash === contentHashes[0] ? offset : 0;
        if (from >= original.size) {
          throw new HearthrollError('BAD_REQUEST', 'offset: It is not inside the first file.');
        }
        files.push(
          await readOn(original, from).then(
            (readBytes) => ({ ...presence, readBytes }),
            (error) => sendToHealing(presence.contentHash, original, error),
          ),
        );
      }
    }
    return files;
  }

  return {
    presence: (caller: Caller, contentHashes: string[]): Promise<FilePresence[]> =>
      onBothDisks(caller, async () =>
        (await find(caller, contentHashes)).map(({ presence }) => presence),
      ),

    verify: (caller: Caller, request: VerifyRequest): Promise<FileReading[]> =>
      onBothDisks(caller, () => read(caller, request)),
  };
}
