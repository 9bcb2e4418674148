import {
  assetSchema,
  hasErrorCode,
  HearthrollError,
  keyframesSchema,
  locationResultSchema,
  MAX_BATCH_SIZE,
  versionListSchema,
} from '@hearthroll/contracts';
import { chunk } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import type { DeviceLink } from '../connection/link';
import { readReply } from '../connection/replies';
import type { MediaStore } from './types';

const STILL_WORKING = 202;

const routeOf = (assetId: string, rest: string) => `/assets/${encodeURIComponent(assetId)}/${rest}`;

export const newRequestId = (): string => uuid();

export function createEdits(
  link: DeviceLink,
  describe: MediaStore['describe'],
): Pick<MediaStore, 'edit' | 'revert' | 'setWithoutLocation' | 'listVersions' | 'keyframes'> {
  /** The device holds each call for some seconds, so there is no need to wait between them. */
  async function untilDone(...request: Parameters<DeviceLink['call']>) {
    for (;;) {
      const reply = await link.call(...request);
      if (reply.status !== STILL_WORKING || reply.body) return reply;
    }
  }

  return {
    async edit(assetId, { requestId = newRequestId(), ...request }) {
      try {
        const reply = await untilDone('POST', routeOf(assetId, 'edits'), { ...request, requestId });
        return readReply(assetSchema, reply);
      } catch (error) {
        if (!hasErrorCode(error, 'NOT_FOUND') || (await describe()).editingSupported) throw error;
        throw new HearthrollError('DEVICE_TOO_OLD_TO_EDIT', 'Update your device to edit');
      }
    },
    revert: async (assetId, versionId) =>
      readReply(assetSchema, await untilDone('POST', routeOf(assetId, 'revert'), { versionId })),
    async setWithoutLocation(all, withoutLocation) {
      const failed = [];
      for (const assetIds of chunk(all, MAX_BATCH_SIZE)) {
        const reply = await untilDone('POST', '/assets/location', { assetIds, withoutLocation });
        failed.push(...readReply(locationResultSchema, reply).failed);
      }
      return { failed };
    },
    listVersions: async (assetId) =>
      readReply(versionListSchema, await link.call('GET', routeOf(assetId, 'versions'))),
    async keyframes(assetId, versionId) {
      const route = routeOf(assetId, `versions/${encodeURIComponent(versionId)}/keyframes`);
      return readReply(keyframesSchema, await untilDone('GET', route)).keyframesMs;
    },
  };
}
