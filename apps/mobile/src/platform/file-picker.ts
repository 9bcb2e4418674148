import type { FilePicker, PickedFile } from '@hearthroll/client';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseLongTermAccess,
  releaseSecureAccess,
  type DocumentPickerResponseOpenLongTerm,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { callNative } from './faults';
import { prepareFile, requireOriginals } from './file-access';
import { askForAccess, readAccess } from './photo-access';

/** iOS opens a file again only by its bookmark. One that got none fails by name when it is read. */
function toPicked(file: DocumentPickerResponseOpenLongTerm): PickedFile {
  const bookmark = file.bookmarkStatus === 'success' ? file.bookmark : '';
  return {
    ref: Platform.OS === 'ios' && bookmark ? `bookmark:${bookmark}` : file.uri,
    fileName: file.name ?? decodeURIComponent(file.uri).replace(/^.*\//, ''),
    byteSize: file.size,
  };
}

/** Android blanks the coordinates in picked files too, and allows them through its photo prompt. */
async function askForLocations(): Promise<void> {
  if ((await readAccess()).keepsLocation) return;
  await askForAccess();
  await requireOriginals();
}

export const picker: FilePicker = {
  prepare: prepareFile,

  pick: () =>
    callNative('FILE_UNREADABLE', async () => {
      await askForLocations();
      try {
        // Any type, since a system knows no type for the RAW files of a camera newer than itself.
        const found = await pick({
          mode: 'open',
          requestLongTermAccess: true,
          allowMultiSelection: true,
        });
        if (Platform.OS === 'ios') await releaseSecureAccess(found.map((file) => file.uri));
        return found.map(toPicked);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
        throw error;
      }
    }),

  async release(refs) {
    if (Platform.OS === 'android') await callNative('INTERNAL', () => releaseLongTermAccess(refs));
  },
};
