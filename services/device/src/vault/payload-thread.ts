import { createRequire } from 'node:module';
import { noop, once } from 'es-toolkit';
import { Tinypool } from 'tinypool';
import { encryptAndSum } from '../workers/payload';
import { type FileKey, PAYLOAD_KEY } from './file-key';
import { CHUNK_BYTES, type Run } from './payload';

/** A smaller file takes no longer to encrypt than to hand over. */
const MIN_THREAD_BYTES = 4 * CHUNK_BYTES;

/** Once started it stays, as it holds the hashes of paused uploads. */
const thread = once(() => {
  const pool = new Tinypool({
    filename: createRequire(import.meta.url).resolve('#workers/payload'),
    // Named here, it is loaded before the first run, so no later one can overtake that.
    name: 'encryptAndHandBack',
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 16,
  });
  // A thread that cannot start fails the runs that wait for it. The next run starts another.
  return pool.on('error', () => pool.cancelPendingTasks());
});

let fileCount = 0;
const begun = new FinalizationRegistry<number>(
  (fileNumber) => void thread().run(fileNumber, { name: 'forget' }).catch(noop),
);

/**
 * Encrypts one file's runs, in order, off the serving thread, which is busy enough with TLS. Each
 * run's room is used up.
 */
export function createRunEncrypter(fileKey: FileKey, headerChecksum: number) {
  const file = { fileNumber: fileCount++, key: fileKey[PAYLOAD_KEY], headerChecksum };
  return async (run: Run): Promise<ReturnType<typeof encryptAndSum>> => {
    const task = { ...file, run };
    if (run.length === run.fileSize && run.length < MIN_THREAD_BYTES) return encryptAndSum(task);
    if (run.firstIndex === 0) begun.register(file, file.fileNumber);
    return thread().run(task, { transferList: [run.room.buffer] }) as never;
  };
}
