import { createRequire } from 'node:module';
import { once } from 'es-toolkit';
import { Tinypool } from 'tinypool';
import { encryptAndSum, type Task } from '../workers/payload';
import { CHUNK_BYTES } from './payload';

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

/** Off the serving thread, which is busy enough with TLS. The run's room is used up. */
export async function encryptInThread(task: Task): Promise<ReturnType<typeof encryptAndSum>> {
  if (task.run.length < MIN_THREAD_BYTES) return encryptAndSum(task);
  return threads().run(task, { transferList: [task.run.room.buffer] }) as never;
}
