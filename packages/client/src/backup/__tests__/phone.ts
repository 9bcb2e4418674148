import { createHash } from 'node:crypto';
import { HearthrollError, KIB } from '@hearthroll/contracts';
import { createMemoryMediaStore } from '@hearthroll/dev/stand-ins/memory-media-store';
import { afterEach, beforeEach, vi } from 'vitest';
import { createBackupEngine } from '../engine';

export const START_MS = Date.UTC(2026, 5, 1);

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const fault = (code) => new HearthrollError(code, `The test made this ${code}.`);
export const never = () => new Promise(() => {});
export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
export const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

export function useFakeClock() {
  beforeEach(() => void vi.useFakeTimers({ now: START_MS }));
  afterEach(() => void vi.useRealTimers());
}

/** Moves the fake clock on, one timer at a time, until the condition holds. */
export async function until(condition) {
  await pass(0);
  for (let step = 0; !condition(); step++) {
    if (step > 20_000) throw new Error(`It never came to hold: ${condition}`);
    await vi.advanceTimersToNextTimerAsync();
  }
}

export async function finish(promise) {
  let isSettled = false;
  const settle = () => (isSettled = true);
  promise.then(settle, settle);
  await until(() => isSettled);
  return promise;
}

export function createStorage() {
  const values = new Map();
  return {
    values,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach((entry) => values.set(...entry)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** A phone that stages a copy of each file, as an iPhone does, and a device in memory. */
export function createPhone({ pageSize = 50 } = {}) {
  const roll = [];
  const contents = new Map();
  const partsById = new Map();
  const copies = new Map();
  const hashed = [];
  const chunks = [];

  const device = createMemoryMediaStore({
    async readRange({ handle, offset, length }) {
      if (!copies.has(handle)) throw fault('FILE_MISSING');
      return contents.get(copies.get(handle)).subarray(offset, offset + length);
    },
  });

  const phone = {
    roll,
    contents,
    copies,
    /** The ref of each file that was hashed. */
    hashed,
    /** Each chunk that was handed to the network. */
    chunks,
    device,
    storage: createStorage(),
    /** Tests replace these two to slow a step down, or make it fail. */
    beforePrepare: async () => {},
    beforeChunk: async () => {},

    /** Each item is newer than the one before. */
    add(name, { size = 2 * KIB, content = name, parts = {}, ...fields } = {}) {
      const takenMs = START_MS - 1e9 + roll.length * 1000;
      const item = {
        localId: name,
        kind: /\.(mp4|mov)$/i.test(name) ? 'video' : 'photo',
        fileName: name,
        byteSize: size,
        libraryTimeMs: takenMs,
        modifiedMs: takenMs + 1,
        durationMs: null,
        ...fields,
      };
      roll.unshift(item);
      contents.set(name, Buffer.alloc(size, `${content};`));
      for (const ref of Object.values(parts)) contents.set(ref, Buffer.alloc(size, `${ref};`));
      const all = Object.entries({ original: name, ...parts });
      partsById.set(
        item.localId,
        all.map(([role, ref]) => ({ role, ref, fileName: ref })),
      );
      return item;
    },

    addPhotos: (count, fieldsOf = () => ({})) =>
      Array.from({ length: count }, (_, index) => phone.add(`IMG_${index}.jpg`, fieldsOf(index))),

    remove(localId) {
      const index = roll.findIndex((item) => item.localId === localId);
      roll.splice(index, 1);
    },

    source: {
      async list({ albumId, cursor = '0' }) {
        const items = albumId ? roll.filter((item) => item.album === albumId) : roll;
        const end = Number(cursor) + pageSize;
        return {
          items: items.slice(Number(cursor), end),
          nextCursor: end < items.length ? String(end) : null,
        };
      },
    },

    files: {
      listParts: async (localId) => partsById.get(localId),
      async prepare(ref, options) {
        await phone.beforePrepare(ref, options);
        const bytes = contents.get(ref);
        if (!bytes) throw fault('FILE_MISSING');
        const handle = `copy-${hashed.push(ref)}`;
        copies.set(handle, ref);
        return { handle, size: bytes.length, sha256: sha256(bytes) };
      },
      discard: async (handle) => void copies.delete(handle),
    },

    media: {
      ...device,
      async putChunk(id, offset, range, options) {
        const chunk = { ref: copies.get(range.handle), offset, length: range.length };
        chunks.push(chunk);
        await phone.beforeChunk(chunk, options);
        return device.putChunk(id, offset, range, options);
      },
    },

    /** A launch of the app. `network: null` leaves the engine untold. */
    launch({ network = 'wifi', ...options } = {}) {
      const { media, files, source, storage } = phone;
      const engine = createBackupEngine({
        ...{ media, files, source, storage },
        intent: 'backup',
        timeZone: () => 'America/Los_Angeles',
        ...options,
      });
      if (network) engine.setNetwork(network);
      return Object.assign(engine, {
        now: () => engine.status.getState(),
        job: (localId) => engine.jobs().get(localId),
      });
    },

    /** Launches, and runs once. */
    async backUp(options) {
      const engine = phone.launch(options);
      await finish(engine.run());
      return engine;
    },

    assets: async () => (await device.listAssets({ limit: 1000 })).assets,
    storedNames: async () => (await phone.assets()).map(({ fileName }) => fileName).sort(),
  };
  return phone;
}
