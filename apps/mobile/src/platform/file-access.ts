import type { FileAccess, LocalPart } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { Platform } from 'react-native';
import { NativeHearthroll, type ItemFile } from '../../specs/NativeHearthroll';
import { callNative } from './faults';
import { cache } from './file-cache';
import { runJob } from './native-job';
import { requireAccess } from './photo-access';

/** Where the module keeps its copies on iOS. Android reads the library's own files. */
export const STAGING_FOLDER = 'staging';

const EXTENSION = /\.[^.]*$/;

export async function requireOriginals(): Promise<void> {
  if ((await requireAccess()).keepsLocation) return;
  throw new HearthrollError(
    'LOCATION_ACCESS_MISSING',
    'Without access to photo locations, Android hands over altered files.',
  );
}

function partsOf(found: ItemFile[]): LocalPart[] {
  const ofType = (type: string) => found.find((file) => file.type === type);
  const original = ofType('video') ?? ofType('photo');
  if (!original) throw new HearthrollError('FILE_MISSING', 'The library holds no original of it.');

  const parts: LocalPart[] = [];
  const add = (role: LocalPart['role'], file: ItemFile | undefined) =>
    file && parts.push({ role, ref: file.ref, fileName: file.fileName });
  add('original', original);
  add('motion', ofType('pairedVideo'));
  add('alternate', ofType('alternatePhoto'));

  // An edited video has a `fullSizePhoto` too, which is only its poster.
  const edit = ofType(original.type === 'video' ? 'fullSizeVideo' : 'fullSizePhoto');
  if (edit) {
    // iOS calls every edit "FullSizeRender".
    const extension = EXTENSION.exec(edit.fileName)?.[0] ?? '';
    add('edit', {
      ...edit,
      fileName: `${original.fileName.replace(EXTENSION, '')}_edited${extension}`,
    });
  }
  return parts;
}

/**
 * A picked file is not read through the photo library. On Android it still needs access to photo
 * locations, which the picker asks for and the module checks at each read.
 */
const isPicked = (handle: string) => /^(bookmark:|content:\/\/(?!media\/))/.test(handle);

export const prepareFile: FileAccess['prepare'] = (ref, options) =>
  runJob(
    options.signal,
    (job) => NativeHearthroll.prepare(job, ref, options.allowNetwork),
    ({ step, fraction }) => options.onProgress(step === 'downloading' ? step : 'hashing', fraction),
  );

export const files: FileAccess = {
  async listParts(localId) {
    await requireOriginals();
    return partsOf(await callNative('FILE_UNREADABLE', () => NativeHearthroll.listFiles(localId)));
  },

  async prepare(...args) {
    await requireOriginals();
    return prepareFile(...args);
  },

  async sendRange({ handle, offset, length }, { url, headers }, options) {
    if (!isPicked(handle)) await requireOriginals();
    return runJob(
      options.signal,
      (job) => NativeHearthroll.sendRange(job, handle, offset, length, url, headers),
      ({ fraction }) => options.onProgress?.(Math.round(fraction * length)),
    );
  },

  async discard(handle) {
    if (Platform.OS === 'ios') await cache.remove(`${STAGING_FOLDER}/${handle}`);
  },
};
