import { extname } from 'node:path';
import { changesPicture, type Edit, MAX_FILE_NAME_CHARS, trimOf } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import type { Context, KeyHolder } from '../context';
import { paths } from '../disks/paths';
import { mendTwin } from '../files/mend-twin';
import { openFile, openStoredFile, picturePaths, type StoredFile } from '../files/stored-file';
import { writeFile } from '../files/write-file';
import type { MediaSource } from '../media';
import { createMediaEditor, type Look, type Trimmable } from '../media/editor';
import { isMadeFileId, madeFileId } from '../restore/made-files';
import type { FileKey } from '../vault/file-key';
import type { History, Version } from './queries';

/** Finding the keyframes of a video with no index takes a read of the whole file. */
const REMEMBERED_VIDEOS = 8;

/** An edited file that is on the disks with its pictures, but not yet in the library. */
export interface Rendered extends Pick<Version, 'details' | 'width' | 'height' | 'duration_ms'> {
  edit: Edit;
  fileId: string;
  fileKey: FileKey;
  checksum: number;
  thumbHash: string;
}

type Bytes = Parameters<typeof writeFile>[3];
export type OnProgress = (fraction: number) => void;

/** Named after the original, since iOS calls each of its own edits FullSizeRender. */
function editedName({ original, base }: History, mimeType: string): string {
  const subtype = mimeType.slice(mimeType.indexOf('/') + 1).replace('jpeg', 'jpg');
  const keepsFormat = mimeType === base.details.mimeType || !mimeType.startsWith('image/');
  const ending = `-edited${keepsFormat ? extname(base.details.fileName) : `.${subtype}`}`;
  const { fileName } = original.details;
  const stem = [...fileName.slice(0, fileName.length - extname(fileName).length)];
  return stem.slice(0, MAX_FILE_NAME_CHARS - ending.length).join('') + ending;
}

async function* reporting(bytes: Bytes, expectedBytes: number, onProgress: OnProgress) {
  let count = 0;
  for await (const piece of bytes) {
    onProgress((count += piece.length) / expectedBytes);
    yield piece;
  }
}

/** Undefined if a power cut has taken its pictures. */
async function storedLook(version: Version, file: StoredFile): Promise<Look | undefined> {
  const { details, width, height, shown } = version;
  const thumbnail = await file.readPicture('thumbnail');
  const preview = await file.readPicture('preview');
  if (!thumbnail || !preview || !shown) return undefined;
  const pictures = { thumbnail, preview, thumbHash: shown.thumbHash };
  return { mimeType: details.mimeType, width, height, pictures };
}

export type Renderer = ReturnType<typeof createRenderer>;

export function createRenderer(context: Context) {
  const { mirror, catalog } = context;
  const editor = createMediaEditor();
  const videos = new Map<string, Promise<Trimmable>>();
  const oneVideoAtATime = pLimit(1);

  const discard = (accountId: string, fileId: string) =>
    mirror.remove([
      paths.incoming(accountId, fileId),
      paths.original(accountId, fileId),
      ...picturePaths(accountId, fileId),
    ]);

  /** A new picture is read back and decoded, so that one which does not open replaces nothing. */
  async function store(
    holder: KeyHolder,
    history: History,
    bytes: Bytes,
    lookAt: (file: MediaSource) => Promise<Look> = editor.look,
  ) {
    const { accountId, key } = holder;
    const fileId = madeFileId();
    const path = paths.incoming(accountId, fileId);
    const { fileKey, size, sha256, checksum } = await writeFile(mirror, key, path, bytes);
    try {
      await mirror.move(path, paths.original(accountId, fileId));
      const file = openFile(context, { accountId, fileId, size, key: fileKey });
      const { pictures, mimeType, width, height } = await lookAt(file);
      await file.writePictures(pictures);
      await mendTwin(context, holder, sha256, file);
      const fileName = editedName(history, mimeType);
      const details = { contentHash: sha256, fileName, mimeType, byteSize: size };
      return { fileId, fileKey, checksum, details, thumbHash: pictures.thumbHash, width, height };
    } catch (error) {
      await Promise.allSettled([discard(accountId, fileId)]);
      throw error;
    }
  }

  function openVideo(holder: KeyHolder, { file }: Version): Promise<Trimmable> {
    const video = videos.get(file.id) ?? editor.openVideo(openStoredFile(context, holder, file));
    videos.set(file.id, video);
    video.catch(() => videos.delete(file.id));
    for (const id of [...videos.keys()].slice(0, -REMEMBERED_VIDEOS)) videos.delete(id);
    return video;
  }

  return {
    openVideo,
    discard,
    close: editor.close,

    async photo(holder: KeyHolder, history: History, edit: Edit): Promise<Rendered> {
      const { file, details } = history.base;
      const source = openStoredFile(context, holder, file);
      const { bytes, showsTheSame } = await editor.editPhoto(source, details.fileName, edit);
      await mirror.assertRoomFor(bytes.length);
      // Some RAW files are told from a TIFF by their name alone.
      const name = changesPicture(edit) ? '' : details.fileName;
      const known = showsTheSame ? await storedLook(history.base, source) : undefined;
      const lookAt = async (made: MediaSource) => known ?? editor.look(made, name);
      return { ...(await store(holder, history, [bytes], lookAt)), edit, duration_ms: null };
    },

    video: (holder: KeyHolder, history: History, edit: Edit, onProgress: OnProgress) =>
      oneVideoAtATime(async (): Promise<Rendered> => {
        const { file, duration_ms: wholeMs } = history.base;
        const trim = wholeMs && changesPicture(edit) ? trimOf(edit, wholeMs) : null;
        const duration_ms = trim ? trim.trimEndMs - trim.trimStartMs : wholeMs;
        const expectedBytes = (file.byte_size * (duration_ms ?? 1)) / (wholeMs ?? 1);
        await mirror.assertRoomFor(expectedBytes);
        const base = openStoredFile(context, holder, file);
        const source = edit.withoutLocation ? await editor.hideLocation(base) : base;
        const keep = (bytes: Bytes) =>
          store(holder, history, reporting(bytes, expectedBytes, onProgress));
        const stored = trim
          ? await (await openVideo(holder, history.base)).trim(source, trim, keep)
          : await keep(editor.readWhole(source));
        return { ...stored, edit, duration_ms };
      }),

    /** Removes what a power cut left half written. Only for when nothing is being rendered. */
    async clearUnfinished(): Promise<void> {
      for (const accountId of await catalog.accountIds()) {
        const ids = (await mirror.list(paths.incoming(accountId, ''))).filter(isMadeFileId);
        if (ids.length > 0) await mirror.remove(ids.map((id) => paths.incoming(accountId, id)));
      }
    },
  };
}
