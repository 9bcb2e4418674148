import { errorOfReply } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  stopDownload,
  unlink,
  type DownloadFileOptions,
  type DownloadResult,
} from 'react-native-fs';
import { callNative, untilAborted } from './faults';
import type { FileCache } from './types';

/** Downloads stay here until they are whole. */
export const INCOMING_FOLDER = 'incoming';

/** The tiles of the maps that are open. Their names tell roughly where a photo was taken. */
export const MAP_FOLDER = 'map';

/** Long enough for sleeping disks to spin up, and for a large picture to be rendered. */
const SILENCE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

const inTurn = pLimit(1);
let downloadCount = 0;

export const absolute = (path: string) => `${CachesDirectoryPath}/${path}`;

/** Android finds no file type in a URI with the marks that `encodeURIComponent` leaves. */
const encodeName = (name: string) =>
  encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** react-native-fs words "it is not there" differently on each system, so look. */
async function unlessGone<Result>(path: string, work: Promise<Result>, gone: Result) {
  try {
    return await work;
  } catch (error) {
    if (await exists(absolute(path))) throw error;
    return gone;
  }
}

const remove = (path: string) => unlessGone(path, unlink(absolute(path)), undefined);

function startDownload(options: DownloadFileOptions) {
  let jobId: number;
  const result = new Promise<DownloadResult>((resolve, reject) => {
    // When the connection drops, iOS offers to resume and otherwise never answers.
    const resumable = () => reject(new Error('The download was cut off.'));
    const job = downloadFile({ ...options, resumable });
    jobId = job.jobId;
    job.promise.then(resolve, reject);
  });
  return { result, stop: () => stopDownload(jobId) };
}

const folderOf = (file: string) => file.slice(0, file.lastIndexOf('/'));

/** `source` is a whole path, or on Android a content:// URI. */
export async function copyIn(source: string, path: string): Promise<void> {
  await mkdir(folderOf(absolute(path)));
  await copyFile(source, absolute(path));
}

async function putInPlace(partial: string, path: string): Promise<void> {
  const target = absolute(path);
  await mkdir(folderOf(target));
  // iOS refuses to move one file onto another.
  if (await exists(target)) await unlink(target);
  await moveFile(absolute(partial), target);
}

export const cache: FileCache = {
  async download({ url, headers }, path, signal, onProgress) {
    const partial = `${INCOMING_FOLDER}/${Date.now()}-${++downloadCount}.partial`;
    await callNative('FILE_UNREADABLE', () => mkdir(absolute(INCOMING_FOLDER)));
    try {
      const { statusCode, bytesWritten } = await callNative('DEVICE_UNREACHABLE', () =>
        untilAborted(signal, () =>
          startDownload({
            fromUrl: url,
            toFile: absolute(partial),
            headers,
            readTimeout: SILENCE_TIMEOUT_MS,
            ...(onProgress && {
              progressInterval: PROGRESS_INTERVAL_MS,
              // iOS reports progress only to those who also listen for the beginning.
              begin: () => onProgress(0),
              progress: (progress) => onProgress(progress.bytesWritten),
            }),
          }),
        ),
      );
      // react-native-fs drops a refusal's headers and body, so its status must do.
      if (statusCode === 404)
        throw new HearthrollError('NOT_FOUND', 'The device has no such file.');
      if (statusCode !== 200) throw errorOfReply({ status: statusCode, headers: {}, body: '' });
      await callNative('FILE_UNREADABLE', () => inTurn(putInPlace, partial, path));
      return bytesWritten;
    } catch (error) {
      await Promise.allSettled([remove(partial)]);
      throw error;
    }
  },

  locate: (path) =>
    callNative('FILE_UNREADABLE', async () =>
      (await exists(absolute(path)))
        ? `file://${absolute(path).split('/').map(encodeName).join('/')}`
        : null,
    ),

  list: (folder) =>
    callNative('FILE_UNREADABLE', async () =>
      (await unlessGone(folder, readDir(absolute(folder)), []))
        .filter((entry) => entry.isFile())
        .map(({ name, size, mtime }) => ({
          name,
          byteSize: size,
          modifiedMs: mtime?.getTime() ?? 0,
        })),
    ),

  remove: (path) => callNative('FILE_UNREADABLE', () => inTurn(remove, path)),
};
