import Clipboard from '@react-native-clipboard/clipboard';
import { uniq } from 'es-toolkit';
import Share from 'react-native-share';
import { callNative } from './faults';
import type { Sharing } from './types';

/** Android offers the apps that take this one type, so it must cover every file. */
function commonType(mimeTypes: string[]): string {
  const kinds = mimeTypes.map((type) => type.replace(/\/.*/, '/*'));
  return [uniq(mimeTypes), uniq(kinds)].find((types) => types.length === 1)?.[0] ?? '*/*';
}

export const sharing: Sharing = {
  shareFiles: (files) =>
    callNative('FILE_UNREADABLE', async () => {
      await Share.open({
        urls: files.map(({ uri }) => uri),
        type: commonType(files.map(({ mimeType }) => mimeType)),
        failOnCancel: false,
      });
    }),

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  copyText: (text) => Clipboard.setString(text),
  pasteText: () => Clipboard.getString(),
};
