import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS, kindOfName, type PartRole } from '@hearthroll/contracts';
import { orderBy } from 'es-toolkit';
import writeFileAtomic from 'write-file-atomic';
import type { RollBehaviour, RollItemDetails } from '../protocol';
import { syntheticPhotos } from './synthetic-photos';

/** Bytes, a stream of them, or the path of a file, which is then read where it lies. */
type Content = Uint8Array | Readable | string;

export interface NewRollItem {
  fileName: string;
  content: Content;
  /** The date that the phone's library gives it; by default it gives none. */
  libraryTimeMs?: number | null;
  modifiedMs?: number;
  durationMs?: number | null;
  album?: string;
  behaviour?: RollBehaviour;
  parts?: { role: PartRole; fileName: string; content: Content }[];
}

/** A file, relative to the roll's folder; or the number of a synthetic photo. */
type Source = string | number;

export interface RollItem extends RollItemDetails {
  album: string;
  parts: (RollItemDetails['parts'][number] & { source: Source })[];
}

const DEFAULT_ALBUM = 'Camera';

export type CameraRoll = Awaited<ReturnType<typeof openCameraRoll>>;

/** The stand-in phone's photo library, kept in `dir`. */
export async function openCameraRoll(
  dir: string,
  onChange: (count: number, notify: boolean) => void,
) {
  const indexFile = path.join(dir, 'index.json');
  const synthetic = await syntheticPhotos();
  let items: RollItem[] = [];
  let byId = new Map<string, RollItem>();
  let syntheticCount = 0;

  function hold(next: RollItem[], notify: boolean) {
    items = orderBy(next, [(item) => item.libraryTimeMs ?? item.modifiedMs], ['desc']);
    byId = new Map(items.map((item) => [item.localId, item]));
    onChange(items.length, notify);
  }

  async function replace(next: RollItem[], notify: boolean) {
    hold(next, notify);
    await writeFileAtomic(indexFile, JSON.stringify(items));
  }

  async function keep(content: Content): Promise<string> {
    if (typeof content === 'string') return path.relative(dir, content);
    const name = randomUUID();
    const bytes = content instanceof Readable ? content : Readable.from([content]);
    await pipeline(bytes, createWriteStream(path.join(dir, name)));
    return name;
  }

  async function makeItem(given: NewRollItem): Promise<RollItem> {
    const { fileName } = given;
    const source = await keep(given.content);
    const parts: RollItem['parts'] = [{ role: 'original', fileName, source }];
    for (const { content, ...part } of given.parts ?? []) {
      parts.push({ ...part, source: await keep(content) });
    }
    return {
      localId: randomUUID(),
      kind: kindOfName(fileName) === 'video' ? 'video' : 'photo',
      fileName,
      byteSize: (await stat(path.resolve(dir, source))).size,
      libraryTimeMs: given.libraryTimeMs ?? null,
      modifiedMs: given.modifiedMs ?? Date.now(),
      durationMs: given.durationMs ?? null,
      album: given.album ?? DEFAULT_ALBUM,
      behaviour: given.behaviour ?? 'normal',
      parts,
    };
  }

  /** A file's path, or a synthetic photo's bytes. */
  function locate(source: Source): string | Buffer {
    return typeof source === 'string' ? path.resolve(dir, source) : synthetic(source);
  }

  await mkdir(dir, { recursive: true });
  if (existsSync(indexFile))
    hold(JSON.parse(await readFile(indexFile, 'utf8')) as RollItem[], false);

  return {
    /** Newest first. */
    items: (): readonly RollItem[] => items,
    find: (localId: string) => byId.get(localId),
    locate,

    async read(source: Source): Promise<{ bytes: Readable; size: number }> {
      const found = locate(source);
      return typeof found === 'string'
        ? { size: (await stat(found)).size, bytes: createReadStream(found) }
        : { size: found.length, bytes: Readable.from([found]) };
    },

    /** Writes a stream into the roll's folder and gives its path, to be added later. */
    receive: async (bytes: Readable) => path.join(dir, await keep(bytes)),

    /** With `notify: false` the app is not told, as when it is not running. */
    async add(given: NewRollItem[], { notify = true } = {}): Promise<RollItem[]> {
      const added: RollItem[] = [];
      for (const item of given) added.push(await makeItem(item));
      await replace([...items, ...added], notify);
      return added;
    },

    /** Adds small, distinct JPEGs that take no room on disk, dated back from `newestMs`. */
    async addSynthetic(count: number, { newestMs = Date.now(), stepMs = HOUR_MS } = {}) {
      const added = Array.from({ length: count }, (_, index): RollItem => {
        const source = syntheticCount++;
        const fileName = `synthetic-${source}.jpg`;
        const timeMs = newestMs - index * stepMs;
        return {
          localId: randomUUID(),
          kind: 'photo',
          fileName,
          byteSize: synthetic(source).length,
          libraryTimeMs: timeMs,
          modifiedMs: timeMs,
          durationMs: null,
          album: DEFAULT_ALBUM,
          behaviour: 'normal',
          parts: [{ role: 'original', fileName, source }],
        };
      });
      await replace([...items, ...added], true);
    },

    setBehaviour: (localId: string, behaviour: RollBehaviour) =>
      replace(
        items.map((item) => (item.localId === localId ? { ...item, behaviour } : item)),
        false,
      ),

    remove: (localIds: string[]) =>
      replace(
        items.filter((item) => !localIds.includes(item.localId)),
        true,
      ),

    /** As after a move to a new phone. */
    changeLocalIds: () =>
      replace(
        items.map((item) => ({ ...item, localId: randomUUID() })),
        true,
      ),
  };
}
