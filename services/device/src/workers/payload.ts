import { createHash, type Hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { Tinypool } from 'tinypool';
import { CHUNK_BYTES, encryptRun, type Run } from '../vault/payload';

/** One file's runs must come in order, and none may be left out. */
export interface Task {
  fileNumber: number;
  key: Uint8Array;
  headerChecksum: number;
  run: Run;
}

/** Of the files that have begun and not ended. A hash cannot pass between threads. */
const sums = new Map<number, { offset: number; hash: Hash; checksum: number }>();

export const forget = (fileNumber: number) => void sums.delete(fileNumber);

/** Also gives the SHA-256 of the plaintext, and the CRC-32 of the age file, so far. */
export function encryptAndSum({ fileNumber, key, headerChecksum, run }: Task) {
  const sum = sums.get(fileNumber) ?? {
    offset: 0,
    hash: createHash('sha256'),
    checksum: headerChecksum,
  };
  forget(fileNumber);
  if (sum.offset !== run.firstIndex * CHUNK_BYTES) throw new Error('An earlier run is missing');
  const hash = sum.hash.update(run.room.subarray(0, run.length));
  const stored = encryptRun(key, run);
  const [offset, checksum] = [sum.offset + run.length, crc32(stored, sum.checksum)];
  if (offset < run.fileSize) sums.set(fileNumber, { offset, hash, checksum });
  return { stored, checksum, sha256: hash.copy().digest('hex') };
}

/** Its bytes are handed back, and not copied. */
export function encryptAndHandBack(task: Task) {
  const result = encryptAndSum(task);
  return Tinypool.move({
    [Tinypool.valueSymbol]: result,
    [Tinypool.transferableSymbol]: [result.stored.buffer],
  } as never);
}
