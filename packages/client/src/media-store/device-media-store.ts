import {
  assetPageSchema,
  assetSchema,
  deltaSchema,
  followTimeline,
  hasErrorCode,
  homeDeviceSchema,
  lookupReplySchema,
  MAX_BATCH_SIZE,
  motionPath,
  partPath,
  renditionPath,
  timelineSchema,
  type KnownFile,
} from '@hearthroll/contracts';
import { chunk, uniq } from 'es-toolkit';
import { callsOf } from '../connection/calls';
import type { DeviceLink } from '../connection/link';
import type { FileAccess } from '../ports';
import { createEdits } from './edits';
import type { MediaStore } from './types';
import { createUploads } from './uploads';

/** The real store: the home device. */
export function createDeviceMediaStore(link: DeviceLink, files: FileAccess): MediaStore {
  const { ask, read, tell } = callsOf(link);

  /** Like the device, refuses a selection only when none of it is left. */
  async function change(action: string, allIds: string[], fields?: object): Promise<void> {
    const batches = chunk(uniq(allIds), MAX_BATCH_SIZE);
    let goneCount = 0;
    for (const assetIds of batches) {
      try {
        await tell('POST', `/assets/${action}`, { assetIds, ...fields });
      } catch (error) {
        if (!hasErrorCode(error, 'NOT_FOUND') || ++goneCount === batches.length) throw error;
      }
    }
  }

  const describe = () => read(homeDeviceSchema, '/device');

  return {
    ...createUploads(link, files),
    ...createEdits(link, describe),
    describe,

    async lookUp(allHashes) {
      const known: KnownFile[] = [];
      for (const contentHashes of chunk(uniq(allHashes), MAX_BATCH_SIZE)) {
        const reply = await ask(lookupReplySchema, 'POST', '/files/lookup', { contentHashes });
        known.push(...reply.files);
      }
      return known;
    },

    get: (assetId, versionId, rendition = 'file') =>
      link.locate(renditionPath(assetId, versionId, rendition)),
    getPart: (assetId, partId) => link.locate(partPath(assetId, partId)),
    getMotion: (assetId) => link.locate(motionPath(assetId)),

    getAsset: (assetId) => read(assetSchema, `/assets/${encodeURIComponent(assetId)}`),
    listAssets: (query) => read(assetPageSchema, '/assets', query),
    listDeleted: (query) => read(assetPageSchema, '/assets/deleted', query),
    timeline: followTimeline((since) => read(timelineSchema, '/timeline', { since })),
    changes: (since) => read(deltaSchema, '/changes', { since }),

    setFavourite: (assetIds, favourite) => change('favourite', assetIds, { favourite }),
    delete: (assetIds) => change('delete', assetIds),
    restore: (assetIds) => change('restore', assetIds),
    purge: (assetIds) => change('purge', assetIds),
  };
}
