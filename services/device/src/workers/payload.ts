import { crc32 } from 'node:zlib';
import { Tinypool } from 'tinypool';
import { encryptRun, type Run } from '../vault/payload';

export interface Task {
  key: Uint8Array;
  run: Run;
  /** The CRC-32 of all that comes before the run. */
  checksum: number;
}

export function encryptAndSum({ key, run, checksum }: Task) {
  const stored = encryptRun(key, run);
  return { stored, checksum: crc32(stored, checksum) };
}

/** Its bytes are handed back, and not copied. */
export default function inThread(task: Task) {
  const result = encryptAndSum(task);
  return Tinypool.move({
    [Tinypool.valueSymbol]: result,
    [Tinypool.transferableSymbol]: [result.stored.buffer],
  } as never);
}
