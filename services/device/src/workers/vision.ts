import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { lowerOwnPriority } from '../low-priority';

// This process prints into the server's log, and libraries' complaints can quote what they read.
Object.assign(console, { log: noop, warn: noop, error: noop });
globalThis.fetch = () => Promise.reject(new Error('Models never use the network'));
sharp.cache(false);
sharp.concurrency(1);

const siglip = () => import('../vision/engines/siglip');
const LOADERS = {
  findObjects: async () => (await import('../vision/engines/objects')).findObjects,
  readText: async () => (await import('../vision/engines/text')).readText,
  findFaces: async () => (await import('../vision/engines/faces')).findFaces,
  embedPicture: async (folder: string) => (await siglip()).loadPictureHalf(folder),
  embedWords: async (folder: string) => (await siglip()).loadWordsHalf(folder),
};

export type Engines = {
  [Name in keyof typeof LOADERS]: Awaited<ReturnType<(typeof LOADERS)[Name]>>;
};

const loaded = new Map<keyof Engines, (input: never) => Promise<unknown>>();

/** Apart from `run`, so that a model's own failure is never blamed on a picture. */
export async function load({ name, folder }: { name: keyof Engines; folder: string }) {
  if (loaded.has(name)) return;
  // Someone is waiting for a search.
  if (name !== 'embedWords') await lowerOwnPriority();
  loaded.set(name, await LOADERS[name](folder));
}

export async function run(task: { name: keyof Engines; folder: string; input: never }) {
  await load(task);
  const result = await loaded.get(task.name)?.(task.input);
  return { result, memoryBytes: process.memoryUsage.rss() };
}
