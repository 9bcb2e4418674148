import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { DAY_MS } from '@hearthroll/contracts';
import { DateTime } from 'luxon';
import { Tinypool } from 'tinypool';
import type { CameraRoll, NewRollItem } from '../preview/server/camera-roll';
import { planMemories } from './memories';
import { drawScreenshot } from './screenshot';
import { planShots, type Shot } from './trips';

const MAX_PAINTERS = 4;
const SCREENSHOT_NAME = 'IMG_4201.PNG';
const SCREENSHOT_AGE_MS = 14 * DAY_MS;

async function paint(shots: Shot[], dir: string, signal?: AbortSignal): Promise<NewRollItem[]> {
  signal?.throwIfAborted();
  await mkdir(dir, { recursive: true });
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
    return await Promise.all(
      shots.map((shot) => painters.run({ shot, dir }) as Promise<NewRollItem>),
    );
  } finally {
    await painters.destroy();
  }
}

/**
 * Paints the sample pictures and clips into `dir`, and adds all of them to an empty roll, or none.
 * A roll that got them on an earlier day gets only today's memories.
 */
export async function addSamples(roll: CameraRoll, dir: string, signal?: AbortSignal) {
  const nowMs = Date.now();
  const has = (name: string) => roll.items().some(({ fileName }) => fileName.startsWith(name));
  const memories = planMemories(DateTime.now().toISODate()).filter(({ name }) => !has(name));

  if (roll.items().length === 0) {
    const shots = await paint([...planShots(nowMs), ...memories], dir, signal);
    const screenshot = {
      fileName: SCREENSHOT_NAME,
      content: await drawScreenshot(),
      libraryTimeMs: nowMs - SCREENSHOT_AGE_MS,
      album: 'Screenshots',
    };
    await roll.add([...shots, screenshot]);
  } else if (has(SCREENSHOT_NAME) && memories.length > 0) {
    await roll.add(await paint(memories, dir, signal));
  }
}
