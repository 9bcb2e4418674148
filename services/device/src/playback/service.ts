import { hasErrorCode, HearthrollError, type PlaybackStatus } from '@hearthroll/contracts';
import type { Context } from '../context';
import type { Erasure } from '../family/erasure';
import { type FileAccess, openFile } from '../files/stored-file';
import type { MediaSource } from '../media';
import { openCopy } from './copy';
import { deleteFailures, deletePlayback } from './queries';
import type { Copy } from './tables';
import { createWorkshop } from './workshop';

const ASK_AGAIN_SECONDS = 2;

export type Playback = ReturnType<typeof createPlayback>;

export function noPlayback(): never {
  throw new HearthrollError('NO_PLAYBACK', 'No playable copy can be made of this file.');
}

/** Gives each video in a form that any browser plays. It needs the file's key and no other. */
export function createPlayback(context: Context, { activity }: { activity: Erasure['activity'] }) {
  const { db } = context;
  const workshop = createWorkshop(context, activity);

  /** A copy that both disks have lost is made again when it is next asked for. */
  function forgottenIfLost(original: FileAccess, copy: Copy): MediaSource {
    const source = openCopy(context, original, copy);
    return {
      size: source.size,
      async *read(start, end) {
        try {
          yield* source.read(start, end);
        } catch (error) {
          if (hasErrorCode(error, 'FILE_DAMAGED')) await deletePlayback(db, original.fileId);
          throw error;
        }
      },
    };
  }

  return {
    prepare: (originals: FileAccess[]) => workshop.prepare(originals),

    /** Asking has the copy made, if one is needed. */
    async status(original: FileAccess): Promise<PlaybackStatus> {
      const answer = await workshop.askFor(original);
      if (typeof answer === 'number') return { state: 'making', progress: answer };
      return { state: answer.state === 'failed' ? 'impossible' : 'ready', progress: 100 };
    },

    async open(original: FileAccess) {
      const answer = await workshop.askFor(original);
      if (typeof answer === 'number') {
        const params = { progress: answer, retryAfterSeconds: ASK_AGAIN_SECONDS };
        throw new HearthrollError('PLAYBACK_NOT_READY', 'The copy is still being made.', params);
      }
      if (answer.state === 'failed') noPlayback();
      const { copy } = answer;
      const source: MediaSource = copy
        ? forgottenIfLost(original, copy)
        : openFile(context, original);
      return { fileName: 'video.mp4', mimeType: 'video/mp4', source };
    },

    /** What failed gets another try each day: memory may have been short, or ffmpeg older. */
    tidy: () => deleteFailures(db),
    close: () => workshop.close(),
  };
}
