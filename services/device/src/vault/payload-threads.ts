import { createRequire } from 'node:module';
import { once } from 'es-toolkit';
import { Tinypool } from 'tinypool';
import { encryptAndSum } from '../workers/payload';
import { type FileKey, PAYLOAD_KEY } from './file-key';
import { CHUNK_BYTES, type Run } from './payload';

/** Less than this takes no longer to encrypt than to hand over. */
const MIN_THREAD_BYTES = 4 * CHUNK_BYTES;
const IDLE_MS = 30_000;

const threads = once(() => {
  const pool = new Tinypool({
    filename: createRequire(import.meta.url).resolve('#workers/payload'),
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: 8,
    idleTimeout: IDLE_MS,
  });
  // A thread that cannot start fails the runs that wait for it. The next run starts another.
  return pool.on('error', () => pool.cancelPendingTasks());
});

/**
 * Off the serving thread, which is busy enough with TLS. The run's room is used up, and `checksum`
 * is carried on. An index must never be encrypted twice under one key.
 */
export async function encryptInThread(
  fileKey: FileKey,
  run: Run,
  checksum: number,
): Promise<ReturnType<typeof encryptAndSum>> {
  const task = { key: fileKey[PAYLOAD_KEY], run, checksum };
  if (run.length < MIN_THREAD_BYTES) return encryptAndSum(task);
  return threads().run(task, { transferList: [run.room.buffer] }) as never;
}
