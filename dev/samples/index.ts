import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Tinypool } from 'tinypool';
import type { CameraRoll, NewRollItem } from '../preview/server/camera-roll';
import { drawScreenshot } from './screenshot';
import { planShots } from './trips';

const MAX_PAINTERS = 4;
const SCREENSHOT_AGE_MS = 14 * 24 * 3_600_000;

/** Paints the sample pictures and clips into `dir`, and adds all of them to the roll, or none. */
export async function addSamples(roll: CameraRoll, dir: string, signal?: AbortSignal) {
  signal?.throwIfAborted();
  await mkdir(dir, { recursive: true });
  const nowMs = Date.now();
  const painters = new Tinypool({
    filename: new URL('encode.ts', import.meta.url).href,
    name: 'encode',
    runtime: 'child_process',
    execArgv: ['--import', 'tsx'],
    minThreads: 1,
    maxThreads: Math.min(MAX_PAINTERS, availableParallelism()),
  });
  signal?.addEventListener('abort', () => painters.cancelPendingTasks());
  try {
    const shots = await Promise.all(
      planShots(nowMs).map((shot) => painters.run({ shot, dir }) as Promise<NewRollItem>),
    );
    const screenshot = {
      fileName: 'IMG_4201.PNG',
      content: await drawScreenshot(),
      libraryTimeMs: nowMs - SCREENSHOT_AGE_MS,
      album: 'Screenshots',
    };
    await roll.add([...shots, screenshot]);
  } finally {
    await painters.destroy();
  }
}
