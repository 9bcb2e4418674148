import { randomUUID } from 'node:crypto';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- dcraw_emu reads only a file that it can seek in; this one is in memory, never on a disk.
import { open, statfs, unlink } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { ProblemError } from './problem';
import { runTool } from './tool';

const MEMORY_FOLDER = '/dev/shm';
const TMPFS_MAGIC = 0x01021994;

/** The file loses its name before it gets its content, so a crash leaves nothing behind. */
async function withMemoryFile<Result>(bytes: Buffer, use: (path: string) => Promise<Result>) {
  const system = await statfs(MEMORY_FOLDER).catch(() => null);
  if (system?.type !== TMPFS_MAGIC) throw new ProblemError('DECODER_MISSING');
  const path = `${MEMORY_FOLDER}/${randomUUID()}`;
  const file = await open(path, 'wx', 0o600);
  try {
    await unlink(path);
    if (system.bavail * system.bsize < bytes.length) throw new ProblemError('TOO_LARGE');
    await file.writeFile(bytes);
    return await use(`/proc/${process.pid}/fd/${file.fd}`);
  } finally {
    await file.close();
  }
}

/** Makes an upright sRGB picture from the sensor's data, with the camera's white balance. */
export async function develop(bytes: Buffer, halfSize: boolean): Promise<Sharp> {
  const options = [...(halfSize ? ['-h'] : ['-q', '2']), '-w', '-g', '2.4', '12.92', '-Z', '-'];
  const output = await withMemoryFile(bytes, (path) => runTool('dcraw_emu', [...options, path]));
  const header = /^P([56])\n(\d+) (\d+)\n255\n/.exec(output.toString('latin1', 0, 32));
  if (!header) throw new ProblemError('DAMAGED');
  const [{ length }, type, width, height] = header;
  return sharp(output.subarray(length), {
    raw: { width: Number(width), height: Number(height), channels: type === '6' ? 3 : 1 },
  });
}
