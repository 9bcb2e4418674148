import type { FileAccess, PreparedFile } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { delay } from 'es-toolkit';
import { PHONE_API, SLOW_BYTES_PER_MS, type RollItemDetails } from '../../preview/protocol';
import { exchange, headersOf } from './exchange';
import { PICKED_PREFIX, pickedFile } from './file-picker';
import { askPhone, assertPhotoAccess, failingAs, phoneState } from './phone-state';

const FILE_GONE = 'The file is no longer there.';
const SLOW_PROGRESS_MS = 250;
const CLOUD_STEPS = 10;
const CLOUD_STEP_MS = 100;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

function detailsOf(localId: string, signal?: AbortSignal): Promise<RollItemDetails> {
  assertPhotoAccess();
  return askPhone(`/roll/${localId}`, 'FILE_MISSING', { signal });
}

/** Loopback's buffers take megabytes at once, so on a slow link progress keeps the link's pace. */
function watchUpload(request: XMLHttpRequest, onProgress: (bytes: number) => void) {
  let handedOver = 0;
  let told = 0;
  const tell = (bytes: number) => bytes > told && onProgress((told = bytes));
  request.upload.onprogress = ({ loaded }) => {
    handedOver = loaded;
    if (!phoneState.getState().slowLink) tell(loaded);
  };
  const pace = setInterval(
    () => tell(Math.min(handedOver, told + SLOW_BYTES_PER_MS * SLOW_PROGRESS_MS)),
    SLOW_PROGRESS_MS,
  );
  request.addEventListener('loadend', () => clearInterval(pace));
}

/** A part's `ref` and `handle` are both its path under the roll: `<localId>/parts/<index>`. */
export const files: FileAccess = {
  async listParts(localId) {
    const { parts } = await detailsOf(localId);
    return parts.map(({ role, fileName }, index) => ({
      ref: `${localId}/parts/${index}`,
      role,
      fileName,
    }));
  },

  prepare: (ref, options) =>
    failingAs('FILE_UNREADABLE', options.signal, async () => {
      const { signal } = options;
      const { behaviour } = await detailsOf(ref.slice(0, ref.indexOf('/')), signal);
      if (!phoneState.getState().access.keepsLocation) {
        throw new HearthrollError('LOCATION_ACCESS_MISSING', 'Its location would be removed.');
      }
      if (behaviour === 'hanging') await delay(LONGEST_TIMER_MS, { signal });
      if (behaviour === 'inCloud') {
        if (!options.allowNetwork)
          throw new HearthrollError('FILE_IN_CLOUD', 'It is only in iCloud.');
        for (let step = 1; step <= CLOUD_STEPS; step++) {
          await delay(CLOUD_STEP_MS, { signal });
          options.onProgress('downloading', step / CLOUD_STEPS);
        }
      }

      const { status, responseText } = await exchange({
        method: 'POST',
        url: `${PHONE_API}/roll/${ref}/hash`,
        headers: {},
        signal,
        watch(request) {
          request.onprogress = ({ loaded }) =>
            options.onProgress('hashing', Math.min(1, loaded / 100));
        },
      });
      if (status !== 200) throw new HearthrollError('FILE_MISSING', FILE_GONE);
      return { ...(JSON.parse(responseText) as Omit<PreparedFile, 'handle'>), handle: ref };
    }),

  async sendRange({ handle, offset, length }, to, options) {
    const { signal } = options;
    const body = await failingAs('FILE_MISSING', signal, async () => {
      if (handle.startsWith(PICKED_PREFIX)) {
        return new Blob([
          await (await pickedFile(handle)).slice(offset, offset + length).arrayBuffer(),
        ]);
      }
      const range = `bytes=${offset}-${offset + length - 1}`;
      const response = await fetch(`${PHONE_API}/roll/${handle}`, { headers: { range }, signal });
      if (!response.ok) throw new Error(FILE_GONE);
      const bytes = await response.blob();
      return response.status === 206 ? bytes : bytes.slice(offset, offset + length);
    });
    return failingAs('DEVICE_UNREACHABLE', signal, async () => {
      const reply = await exchange({
        ...to,
        method: 'PATCH',
        body,
        signal,
        watch: (request) => watchUpload(request, (bytes) => options.onProgress?.(bytes)),
      });
      return { status: reply.status, headers: headersOf(reply), body: reply.responseText };
    });
  },

  // Files are read where they lie, so there is no copy to remove.
  async discard() {},
};
