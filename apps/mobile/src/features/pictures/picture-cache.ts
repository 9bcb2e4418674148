import type { MediaStore } from '@hearthroll/client';
import { MIB, type Rendition } from '@hearthroll/contracts';
import { compact, mapValues, minBy } from 'es-toolkit';
import type { FileCache, Unsubscribe } from '../../platform/types';
import { accountFolder } from './cache-folders';
import { createShelf } from './shelf';

/** Each rendition has a bound of its own, so an evening in the viewer evicts no thumbnail. */
export const CACHE_LIMIT_BYTES: Record<Rendition, number> = {
  thumbnail: 256 * MIB,
  preview: 256 * MIB,
  full: 64 * MIB,
  large: 64 * MIB,
  file: 64 * MIB,
  filmstrip: 4 * MIB,
  playback: 64 * MIB,
};
export const MAX_DOWNLOADS = 6;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

interface Picture {
  assetId: string;
  versionId: string;
  rendition: Rendition;
  /** The account whose picture it is, if that is another one. */
  ownerId?: string;
}

/** The most urgent first: the open photo, the ones beside it, then the tiles of a grid. */
const URGENCIES = ['open', 'beside', 'tile'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** `failed` lasts, through any retries, until the picture arrives. */
export type PictureStep = 'looking' | 'found' | 'downloading' | 'downloaded' | 'failed';

export interface PictureCache {
  /** Finds or downloads the picture, and keeps trying for as long as anyone watches it. */
  watch(picture: Picture, urgency: Urgency, onChange: () => void): Unsubscribe;
  uriOf(picture: Picture): string | null;
  stepOf(picture: Picture): PictureStep;
  /** For a file that would not show, as when the system has emptied the cache. */
  replace(picture: Picture): Promise<void>;
  /** Of other accounts' pictures that it may hold. Only the first call lists the cache. */
  othersVersions(): Promise<string[]>;
  /** Removes what is no longer this person's to see. It lists the whole cache, which is slow. */
  forget(isGone: (versionId: string) => boolean): Promise<void>;
  /** Tries what has failed again now: the device is back. */
  retry(): void;
  /** Stops every download and removes all of the account's cached files. */
  clear(): Promise<void>;
}

interface Want {
  picture: Picture;
  watchers: Set<{ urgency: Urgency; onChange(): void }>;
  step: PictureStep;
  failures: number;
  abort: AbortController;
  retryTimer?: ReturnType<typeof setTimeout>;
}

interface PictureCacheOptions {
  cache: FileCache;
  media: Pick<MediaStore, 'get'>;
  accountId: string;
}

const keyOf = ({ rendition, versionId }: Picture) => `${rendition}/${versionId}`;
// iOS appends ".png" to a name with no extension. Both systems tell the format by content.
const fileNameOf = ({ versionId, ownerId }: Picture) =>
  compact([versionId, ownerId, 'picture']).map(encodeURIComponent).join('.');
const idsIn = (fileName: string) =>
  fileName.split('.').slice(0, -1).map(decodeURIComponent) as [string, string?];
const rankOf = ({ watchers }: Want) =>
  Math.min(...[...watchers].map(({ urgency }) => URGENCIES.indexOf(urgency)));

export function createPictureCache({ cache, media, accountId }: PictureCacheOptions): PictureCache {
  const folder = accountFolder(accountId);
  const shelves = mapValues(CACHE_LIMIT_BYTES, (limit, rendition) =>
    createShelf(cache, `${folder}/${rendition}`, limit),
  );
  const wants = new Map<string, Want>();
  const queue = new Set<Want>();
  const changed = new Set<Want>();
  const downloads = new Map<Want, Promise<void>>();
  const othersVersions = new Set<string>();
  let hasListedOthers = false;

  function tellWatchers() {
    const watchers = [...changed].flatMap((want) => [...want.watchers]);
    changed.clear();
    for (const watcher of watchers) watcher.onChange();
  }

  function advance(want: Want, step: PictureStep) {
    want.step = step;
    // Told together, a screenful of tiles is one render rather than one for each.
    if (changed.size === 0) setTimeout(tellWatchers);
    changed.add(want);
  }

  function fail(want: Want) {
    if (want.abort.signal.aborted) return;
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** want.failures++, LONGEST_RETRY_MS);
    clearTimeout(want.retryTimer);
    want.retryTimer = setTimeout(() => enqueue(want), delayMs);
    advance(want, 'failed');
  }

  async function look(want: Want) {
    const { picture, abort } = want;
    const uri = await shelves[picture.rendition].find(fileNameOf(picture)).catch(() => null);
    if (abort.signal.aborted) return;
    advance(want, uri ? 'found' : 'downloading');
    if (!uri) enqueue(want);
  }

  async function download(want: Want) {
    const { picture, abort } = want;
    if (picture.ownerId) othersVersions.add(picture.versionId);
    try {
      const from = await media.get(picture.assetId, picture.versionId, picture.rendition);
      await shelves[picture.rendition].download(fileNameOf(picture), from, abort.signal);
      advance(want, 'downloaded');
    } catch {
      fail(want);
    }
  }

  function enqueue(want: Want) {
    clearTimeout(want.retryTimer);
    if (!downloads.has(want)) queue.add(want);
    startDownloads();
  }

  function startDownloads() {
    while (downloads.size < MAX_DOWNLOADS) {
      const want = minBy([...queue], rankOf);
      if (!want) return;
      queue.delete(want);
      const done = download(want).then(() => {
        downloads.delete(want);
        dropIfUnwatched(want);
        startDownloads();
      });
      downloads.set(want, done);
    }
  }

  function drop(want: Want) {
    if (want.abort.signal.aborted) return;
    want.abort.abort();
    clearTimeout(want.retryTimer);
    queue.delete(want);
    wants.delete(keyOf(want.picture));
  }

  function dropIfUnwatched(want: Want) {
    // Finishing a thumbnail costs less than the new connection that cutting it off would need.
    const finishing = want.picture.rendition === 'thumbnail' && downloads.has(want);
    if (want.watchers.size === 0 && !finishing) drop(want);
  }

  function addWant(picture: Picture): Want {
    const abort = new AbortController();
    const want: Want = { picture, watchers: new Set(), step: 'looking', failures: 0, abort };
    wants.set(keyOf(picture), want);
    void look(want);
    return want;
  }

  const uriOf = (picture: Picture) => shelves[picture.rendition].peek(fileNameOf(picture));

  return {
    watch(picture, urgency, onChange) {
      const want = wants.get(keyOf(picture)) ?? addWant(picture);
      const watcher = { urgency, onChange };
      want.watchers.add(watcher);
      return () => {
        want.watchers.delete(watcher);
        // A watcher that only changes its urgency is back before this runs.
        void Promise.resolve(want).then(dropIfUnwatched);
      };
    },

    uriOf,

    stepOf(picture) {
      const step = wants.get(keyOf(picture))?.step ?? 'looking';
      return step === 'looking' && uriOf(picture) ? 'found' : step;
    },

    async replace(picture) {
      await shelves[picture.rendition].remove(fileNameOf(picture));
      const want = wants.get(keyOf(picture));
      if (want) fail(want);
    },

    async othersVersions() {
      for (const shelf of hasListedOthers ? [] : Object.values(shelves)) {
        for (const [versionId, ownerId] of (await shelf.names()).map(idsIn)) {
          if (ownerId) othersVersions.add(versionId);
        }
      }
      hasListedOthers = true;
      return [...othersVersions];
    },

    async forget(isGone) {
      const wanted = [...wants.values()].filter(({ picture }) => isGone(picture.versionId));
      for (const want of wanted) await downloads.get(want);
      for (const shelf of Object.values(shelves)) {
        for (const name of await shelf.names())
          if (isGone(idsIn(name)[0])) await shelf.remove(name);
      }
      for (const versionId of othersVersions)
        if (isGone(versionId)) othersVersions.delete(versionId);
      wanted.forEach(fail);
    },

    retry() {
      for (const want of wants.values()) if (want.step === 'failed') enqueue(want);
    },

    async clear() {
      for (const want of wants.values()) drop(want);
      await Promise.all(downloads.values());
      await cache.remove(folder);
      for (const shelf of Object.values(shelves)) shelf.forgetAll();
    },
  };
}
