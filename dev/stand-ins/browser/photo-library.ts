import { HearthrollError, MAX_REMOVALS_PER_PROMPT } from '@hearthroll/contracts';
import type { PhotoLibrary } from '@hearthroll/mobile/src/platform/types';
import { isEqual } from 'es-toolkit';
import { PHONE_API, SAVED_ALBUM } from '../../preview/protocol';
import { files } from './file-access';
import { cachedFileAt, keepInCache } from './file-cache';
import {
  askPhone,
  assertPhotoAccess,
  failingAs,
  phoneState,
  setConditions,
  tellPhone,
} from './phone-state';

const ANSWERS = {
  full: 'Allow full access',
  limited: 'Limit access',
  denied: 'Don’t allow',
};

/** Stands in for a prompt of the system's. Escape answers with nothing. */
async function prompt<Answer extends string>(question: string, labels: Record<Answer, string>) {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-prompt';
  dialog.ariaLabel = question;
  dialog.appendChild(document.createElement('p')).textContent = question;
  for (const [answer, label] of Object.entries<string>(labels)) {
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = label;
    button.onclick = () => dialog.close(answer);
  }
  dialog.showModal();
  await new Promise((resolve) => (dialog.onclose = resolve));
  dialog.remove();
  return dialog.returnValue as Answer | '';
}

/** Also stands in for the app's page in the system's settings. */
async function askForAccess(question: string): Promise<void> {
  const level = await prompt(question, ANSWERS);
  if (level) await setConditions({ access: { level, keepsLocation: true } });
}

async function handOver(file: File) {
  const receipt = await askPhone<number>('/files', 'FILE_UNREADABLE', {
    method: 'POST',
    body: file,
  });
  return { fileName: file.name, receipt };
}

export async function addToRoll(album: string, file: File, motion?: File): Promise<void> {
  await tellPhone('POST', '/roll', {
    album,
    modifiedMs: file.lastModified,
    original: await handOver(file),
    motion: motion && (await handOver(motion)),
  });
}

// Access is changed in the system's settings, so on a phone the app then comes to the front again.
phoneState.subscribe((now, before) => {
  if (!isEqual(now.access, before.access)) document.dispatchEvent(new Event('visibilitychange'));
});

export const photos: PhotoLibrary = {
  access: async () => phoneState.getState().access,

  async requestAccess() {
    const { level, keepsLocation } = phoneState.getState().access;
    if (level === 'unasked' || !keepsLocation) {
      await askForAccess('“Hearthroll” would like to access your photos');
    }
    return phoneState.getState().access;
  },

  openSystemSettings: () => askForAccess('Settings › Hearthroll › Photos'),

  async albums() {
    assertPhotoAccess();
    return askPhone('/albums', 'FILE_UNREADABLE');
  },

  async list({ albumId = '', cursor = '0' }) {
    assertPhotoAccess();
    return askPhone(`/roll?${new URLSearchParams({ albumId, cursor })}`, 'FILE_UNREADABLE');
  },

  async inspect(localIds) {
    assertPhotoAccess();
    return tellPhone('POST', '/roll/standings', { localIds });
  },

  measure: (ref, options) => files.prepare(ref, { ...options, allowNetwork: false }),

  async remove(localIds) {
    if (localIds.length > MAX_REMOVALS_PER_PROMPT) {
      throw new HearthrollError('REMOVAL_FAILED', 'Too many items for one prompt.');
    }
    const these = localIds.length === 1 ? 'this item' : `${localIds.length} items`;
    const answer = await prompt(`Allow “Hearthroll” to delete ${these}?`, {
      decline: 'Don’t allow',
      remove: 'Delete',
    });
    if (answer === 'remove') await tellPhone('DELETE', '/roll', { localIds });
    return answer === 'remove';
  },

  pictureUri: (localId) => `${location.origin}${PHONE_API}/roll/${localId}/picture`,
  videoUri: (localId) => `${location.origin}${PHONE_API}/roll/${localId}/parts/0`,

  onChange: (listener) =>
    phoneState.subscribe((now, before) => {
      if (now.rollRevision !== before.rollRevision) listener();
    }),

  copyToCache: (ref, path, signal) =>
    failingAs('FILE_MISSING', signal, async () => {
      const response = await fetch(`${PHONE_API}/roll/${ref}`, { signal });
      if (!response.ok) throw new Error('The file is no longer there.');
      await keepInCache(await response.blob(), path, signal);
    }),

  save: async ({ uri, motionUri }) =>
    addToRoll(SAVED_ALBUM, cachedFileAt(uri), motionUri ? cachedFileAt(motionUri) : undefined),
};
