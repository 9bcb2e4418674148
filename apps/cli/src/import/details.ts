/** What an import's sidecars say. Each is read when its photo's turn comes, and is not kept. */
import {
  albumTitleSchema,
  kindOfName,
  MAX_ALBUM_TITLE_CHARS,
  MAX_CAPTION_CHARS,
  MAX_SIDECAR_BYTES,
} from '@hearthroll/contracts';
import { fold } from '@hearthroll/contracts/file-names';
import { chunk, compact, uniq } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';
import { reasonOf } from '../platform/files';
import { readTakeoutJson, type TakeoutSidecar } from '../sidecars/takeout';
import { readXmp } from '../sidecars/xmp';
import { ENTRIES_AT_ONCE, type Entry, pathOf, readStart } from './entry';
import { isJson } from './match';
import type { Photo } from './photo';
import { type Plan, shelfOf } from './plan';
import type { Report } from './report';
import { isAlbumFileName, isYearFolder } from './takeout-names';

export type Details = TakeoutSidecar & { albums: string[] };
export type DetailReader = Awaited<ReturnType<typeof createDetailReader>>;

const NO_PHOTO = 'It is a sidecar whose photo or video is not in this import.';
const NO_SIDECAR = 'It is JSON that describes no photo or album.';

/** One whose bytes are `alreadyKnown` says nothing. */
export async function readSidecar(
  entry: Entry,
  alreadyKnown?: (bytes: Buffer) => boolean,
): Promise<TakeoutSidecar> {
  if (entry.size === 0) throw new Error('It is empty.');
  if (entry.size > MAX_SIDECAR_BYTES) {
    throw new Error(`It has more than ${prettyBytes(MAX_SIDECAR_BYTES, { binary: true })}.`);
  }
  const bytes = await readStart(entry, entry.size);
  if (alreadyKnown?.(bytes)) return {};
  return (isJson(entry) ? readTakeoutJson : readXmp)(bytes);
}

/** The same in each of a Takeout's sidecars for one photo. */
const identityOf = ({ fileName, time }: TakeoutSidecar) =>
  fileName && time?.kind === 'instant' ? `${time.epochMs}/${fold(fileName)}` : undefined;

export async function createDetailReader({ photos, strays }: Plan, report: Report) {
  const counted = new Set<Entry>();
  const albumsByShelf = new Map<string, string>();
  /** An album's folder can hold a photo's sidecar, and leave the photo to its year's folder. */
  const straysByIdentity = new Map<string, Entry[]>();
  const unrelated = new Set<Entry>();
  const takeoutShelves = new Set(
    uniq(photos.flatMap(({ file, isFromTakeout }) => (isFromTakeout ? file.folder : []))).map(
      shelfOf,
    ),
  );

  function count(sidecar: Entry, error?: unknown) {
    if (counted.has(sidecar)) return;
    counted.add(sidecar);
    if (error) report.noteBroken(pathOf(sidecar), reasonOf(error));
    else report.files.sidecars += 1;
  }

  function shortened(entry: Entry, what: string, whole: string, maxChars: number): string {
    const text = whole.normalize('NFC');
    if (text.length <= maxChars) return text;
    report.note('Shortened', pathOf(entry), `Its ${what} has more than ${maxChars} characters.`);
    return `${text.slice(0, maxChars - 1).replace(/\p{Surrogate}$/u, '')}…`;
  }

  /** An album's file has another name in each language, so it is known by what it holds. */
  async function readStray(entry: Entry): Promise<void> {
    const shelf = shelfOf(entry.folder);
    const sidecar = await readSidecar(entry).catch((error: unknown): TakeoutSidecar => {
      if (takeoutShelves.has(shelf)) count(entry, error);
      return {};
    });
    const { albumTitle } = sidecar;
    const identity = identityOf(sidecar);
    const isAlbum =
      albumTitle !== undefined &&
      (isAlbumFileName(entry.name) || (takeoutShelves.has(shelf) && !kindOfName(albumTitle)));
    if (isAlbum) {
      count(entry);
      const title = shortened(entry, 'title', albumTitle, MAX_ALBUM_TITLE_CHARS);
      const { data } = albumTitleSchema.safeParse(title);
      if (data && !isYearFolder(data)) albumsByShelf.set(shelf, data);
    } else if (identity) {
      straysByIdentity.set(identity, [...(straysByIdentity.get(identity) ?? []), entry]);
    } else {
      unrelated.add(entry);
    }
  }

  for (const some of chunk(strays.filter(isJson), ENTRIES_AT_ONCE)) {
    await Promise.all(some.filter((entry) => entry.found !== 'beside').map(readStray));
  }

  const albumOf = (entry: Entry) => albumsByShelf.get(shelfOf(entry.folder));

  return {
    albumOf,

    async read({ file, sidecars, isFromTakeout }: Photo): Promise<Details> {
      const said: TakeoutSidecar = {};
      for (const sidecar of sidecars) {
        try {
          Object.assign(said, await readSidecar(sidecar));
          count(sidecar);
        } catch (error) {
          count(sidecar, error);
        }
      }
      if (isFromTakeout && sidecars.length === 0) {
        report.note('No sidecar', pathOf(file), 'Only what the file itself says is known.');
      }
      said.caption &&= shortened(file, 'caption', said.caption, MAX_CAPTION_CHARS);
      const elsewhere = straysByIdentity.get(identityOf(said) ?? '') ?? [];
      for (const sidecar of elsewhere) count(sidecar);
      const albums = [file, ...sidecars.filter(isJson), ...elsewhere].map(albumOf);
      return { ...said, albums: uniq(compact(albums)) };
    },

    /** For when every photo has been read. */
    leaveOutTheRest() {
      for (const entry of strays) {
        if (counted.has(entry) || entry.found === 'beside') continue;
        const reason = unrelated.has(entry) ? NO_SIDECAR : NO_PHOTO;
        report.leaveOut({ path: pathOf(entry), reason, isFailure: entry.found === 'named' });
      }
    },
  };
}
