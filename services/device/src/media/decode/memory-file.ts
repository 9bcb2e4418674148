import { randomUUID } from 'node:crypto';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- this file is in memory, never on a disk.
import { type FileHandle, open, statfs, unlink } from 'node:fs/promises';
import { ProblemError } from './problem';

const MEMORY_FOLDER = '/dev/shm';
const TMPFS_MAGIC = 0x01021994;

/** How many bytes a memory file can hold: none, where the system has no such files. */
export async function memoryFileRoom(): Promise<number> {
  const system = await statfs(MEMORY_FOLDER).catch(() => null);
  return system?.type === TMPFS_MAGIC ? system.bavail * system.bsize : 0;
}

/**
 * For tools that need a file to seek in; Linux only. The file loses its name before it gets its
 * content, so a crash leaves nothing behind.
 */
export async function withMemoryFile<Result>(
  bytes: Buffer,
  use: (path: string, file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const room = await memoryFileRoom();
  if (room === 0) throw new ProblemError('DECODER_MISSING');
  if (room < bytes.length) throw new ProblemError('TOO_LARGE');
  const path = `${MEMORY_FOLDER}/${randomUUID()}`;
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await file.writeFile(bytes);
    return await use(`/proc/${process.pid}/fd/${file.fd}`, file);
  } finally {
    await file.close();
  }
}
