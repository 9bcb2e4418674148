import { DAY_MS, type Asset } from '@hearthroll/contracts';
import { createMemoryMediaStore } from '@hearthroll/dev/stand-ins/memory-media-store';
import { range } from 'es-toolkit';
import { vi } from 'vitest';
import type { UploadJob } from '../../backup/types';
import type { MediaStore } from '../../media-store/types';
import type { KeyValueStore } from '../../ports';
import { createLibrary } from '../library';
import type { Library, LibraryOptions } from '../types';

export const NOON_MS = Date.parse('2024-06-15T12:00:00Z');

export const at = (timeMs: number) => new Date(timeMs).toISOString();

/** Newest first, `perDay` to a day, a second apart. */
export function spread(count: number, perDay: number): Partial<Asset>[] {
  return range(count).map((position) => ({
    takenAt: at(NOON_MS - Math.floor(position / perDay) * DAY_MS - (position % perDay) * 1000),
  }));
}

/** Runs the fake clock until the promise has settled. */
export async function settle<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  void promise.finally(() => (isSettled = true));
  while (!isSettled) await vi.advanceTimersByTimeAsync(50);
  return promise;
}

export function itemsOf(library: Library) {
  return range(library.state.getState().count).map((index) => library.itemAt(index));
}

export async function loadAll(library: Library) {
  await settle(library.load(0, library.state.getState().count - 1));
  return itemsOf(library);
}

/** A device, a phone's storage and a scripted backup queue, which outlast any one library. */
export function createWorld() {
  const media = createMemoryMediaStore({ readRange: async () => new Uint8Array() });
  const jobs = new Map<string, UploadJob>();
  const unannounced = new Set<string>();
  const listeners = new Set<(localIds: string[]) => void>();
  const rows = new Map<string, string>();
  const writes: [key: string, value: string][] = [];
  const storage: KeyValueStore = {
    getAllKeys: async () => [...rows.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, rows.get(key) ?? null])),
    removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
    async setMany(entries) {
      writes.push(...Object.entries(entries));
      for (const [key, value] of Object.entries(entries)) rows.set(key, value);
    },
  };

  function announce() {
    const localIds = [...unannounced];
    unannounced.clear();
    for (const listener of listeners) listener(localIds);
  }

  /** Null removes the job. */
  function changeJob(localId: string, change: Partial<UploadJob> | null) {
    unannounced.add(localId);
    if (!change) return void jobs.delete(localId);
    jobs.set(localId, {
      localId,
      kind: 'photo',
      fileName: `${localId}.jpg`,
      byteSize: 100,
      libraryTimeMs: NOON_MS,
      modifiedMs: NOON_MS,
      durationMs: null,
      assetId: null,
      contentHash: null,
      bytesSent: 0,
      total: 100,
      state: 'queued',
      attempts: 0,
      outcome: null,
      fault: null,
      retryAtMs: null,
      ...jobs.get(localId),
      doneAtMs: change.state === 'done' ? Date.now() : null,
      ...change,
    });
  }

  function start(through: MediaStore = media, options: Partial<LibraryOptions> = {}): Library {
    const onJobsChanged = (listener: (localIds: string[]) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    };
    const backup = { jobs: () => jobs, onJobsChanged };
    return createLibrary({ media: through, storage, backup, ...options });
  }

  return {
    media,
    jobs,
    storage,
    rows,
    writes,
    announce,
    changeJob,
    start,
    setJob(localId: string, change: Partial<UploadJob> | null = {}) {
      changeJob(localId, change);
      announce();
    },
    async open(): Promise<Library> {
      const library = start();
      await settle(library.refresh());
      return library;
    },
  };
}
