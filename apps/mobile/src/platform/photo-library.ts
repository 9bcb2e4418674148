import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { noop } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { NativeHearthroll } from '../../specs/NativeHearthroll';
import { callNative } from './faults';
import { files, requireOriginals, STAGING_FOLDER } from './file-access';
import { absolute, copyIn } from './file-cache';
import { runJob } from './native-job';
import {
  askForAccess,
  readAccess,
  requireAccess,
  requireAdding,
  savesToSharedFolder,
} from './photo-access';
import { inspectItems, listAlbums, listPage } from './photo-listing';
import { removeItems } from './photo-removal';
import type { PhotoLibrary } from './types';

async function readLibrary<Result>(read: () => Promise<Result>): Promise<Result> {
  await requireAccess();
  // Only what has been read can be out of date, and by now watching raises no prompt.
  NativeHearthroll.watchLibrary();
  return callNative('FILE_UNREADABLE', read);
}

export const photos: PhotoLibrary = {
  access: readAccess,
  requestAccess: () => askForAccess().then(readAccess),
  openSystemSettings: () => callNative('INTERNAL', () => Linking.openSettings()),

  list: (query) => readLibrary(() => listPage(query)),
  albums: () => readLibrary(listAlbums),
  inspect: (localIds) => readLibrary(() => inspectItems(localIds)),
  remove: (...args) => callNative('REMOVAL_FAILED', () => removeItems(...args)),

  async measure(ref, options) {
    await requireOriginals();
    return runJob(
      options.signal,
      (job) => NativeHearthroll.measure(job, ref),
      ({ fraction }) => options.onProgress('hashing', fraction),
    );
  },

  // `<Image>` and the player both open ph:// and content:// URIs, and show a video's first frame.
  pictureUri: (localId) => localId,
  videoUri: (localId) => localId,

  onChange(listener) {
    const subscription = NativeHearthroll.onLibraryChange(() => listener());
    return () => subscription.remove();
  },

  async copyToCache(ref, path, signal) {
    let source = ref;
    if (Platform.OS === 'ios') {
      // The staged copy stays, as backup may be sending from it. Backup or the sweep removes it.
      const { handle } = await files.prepare(ref, { allowNetwork: true, signal, onProgress: noop });
      source = absolute(`${STAGING_FOLDER}/${handle}`);
    }
    await callNative('FILE_UNREADABLE', () => copyIn(source, path));
  },

  save: ({ uri, kind, motionUri }) =>
    callNative('FILE_UNREADABLE', async () => {
      await requireAdding();
      if (!savesToSharedFolder()) {
        return NativeHearthroll.saveToLibrary(uri, kind === 'video', motionUri ?? null);
      }
      await CameraRoll.saveAsset(uri, { type: kind });
      if (motionUri) await CameraRoll.saveAsset(motionUri, { type: 'video' });
    }),
};
