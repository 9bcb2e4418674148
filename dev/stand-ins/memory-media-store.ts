import type { FileRange, MediaStore, Resource, UploadDetails } from '@hearthroll/client';
import {
  deviceIdOfPin,
  kindOfName,
  MAX_FILE_BYTES,
  UPLOAD_BLOCK_BYTES,
  type Asset,
  type AssetKind,
  type ErrorCode,
  type KnownFile,
  type UploadStatus,
} from '@hearthroll/contracts';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { createMemoryCatalog } from './memory-media-store-catalog';
import { createMemoryEdits, fail } from './memory-media-store-edits';

interface FaultScope {
  /** The calls that fail; all of them by default. */
  only?: (keyof MediaStore)[];
  /** How many calls fail; by default every one, until `recover`. */
  times?: number;
}

export interface MemoryMediaStore extends MediaStore {
  /** Every byte that `putChunk` has read, acknowledged or not. */
  readonly bytesReceived: number;
  /** Fails calls as the real store does when the device stays silent, after `afterMs`. */
  timeOut(scope?: FaultScope & { afterMs?: number }): void;
  refuse(code: ErrorCode, scope?: FaultScope): void;
  recover(): void;
  reportOldVersion(): void;
  /** As after a rebuild of the device's index. */
  startNewEpoch(): void;
  /** Adds assets with no upload, as one change. An `id` that exists is replaced. */
  seed(assets: Partial<Asset>[]): Asset[];
  /** The bytes behind what `get`, `getPart` or `getMotion` gave. */
  read(resource: Resource): Uint8Array;
}

interface Upload extends UploadStatus {
  hash: string;
  size: number;
  details: UploadDetails;
  chunks: Uint8Array[];
}

const MIME_TYPES: Record<AssetKind, string> = {
  photo: 'image/jpeg',
  video: 'video/mp4',
  raw: 'application/octet-stream',
};

const statusOf = ({ uploadId, offset, assetId }: Upload) => ({ uploadId, offset, assetId });

/** A `MediaStore` that keeps files in memory, and decodes none of them. */
export function createMemoryMediaStore(files: {
  readRange(range: FileRange): Promise<Uint8Array>;
}): MemoryMediaStore {
  const catalog = createMemoryCatalog();
  const edits = createMemoryEdits(catalog);
  const uploads = new Map<string, Upload>();
  const unfinished = new Map<string, Upload>();
  const bytesByHash = new Map<string, Uint8Array>();
  let fault: (FaultScope & { code: ErrorCode; afterMs?: number }) | undefined;
  let bytesReceived = 0;
  let isOld = false;

  async function admit(call: keyof MediaStore): Promise<void> {
    if (!fault || fault.times === 0 || fault.only?.includes(call) === false) return;
    const { code, afterMs } = fault;
    if (fault.times) fault.times -= 1;
    if (afterMs) await new Promise((resolve) => setTimeout(resolve, afterMs));
    fail(code);
  }

  const call =
    <Args extends unknown[], Result>(name: keyof MediaStore, answer: (...args: Args) => Result) =>
    async (...args: Args): Promise<Awaited<Result>> => {
      await admit(name);
      return await answer(...args);
    };

  function ownerOfPart(partOf: string): Asset {
    const owner = catalog.holderOf(partOf);
    return typeof owner === 'object' ? owner : fail('NOT_FOUND');
  }

  function finish(upload: Upload): string {
    const { hash, size, details } = upload;
    const bytes = concatBytes(...upload.chunks.splice(0));
    unfinished.delete(`${hash}/${size}`);
    if (bytesToHex(sha256(bytes)) !== hash) {
      uploads.delete(upload.uploadId);
      fail('HASH_MISMATCH');
    }
    bytesByHash.set(hash, bytes);

    const { filename: fileName, partOf, role } = details;
    const kind = kindOfName(fileName) ?? 'photo';
    const file = { contentHash: hash, fileName, mimeType: MIME_TYPES[kind], byteSize: size };
    if (partOf && role) {
      const owner = ownerOfPart(partOf);
      const parts = [...owner.parts, { id: catalog.newId(), role, ...file }];
      catalog.record([{ ...owner, parts, hasMotion: owner.hasMotion || role === 'motion' }]);
      return owner.id;
    }
    const takenAt = new Date(details.libraryTimeMs ?? details.fileTimeMs ?? Date.now());
    const asset = catalog.draft({ ...file, kind, takenAt: takenAt.toISOString() });
    catalog.record([asset]);
    return asset.id;
  }

  function update(assetIds: string[], change: Partial<Asset>, applies: (asset: Asset) => unknown) {
    const assets = catalog.getAll(assetIds).filter(applies);
    catalog.record(assets.map((asset) => ({ ...asset, ...change })));
  }

  const restore = (ids: string[]) => update(ids, { deletedAt: null }, (asset) => asset.deletedAt);
  const uploadOf = (id: string) => uploads.get(id) ?? fail('NOT_FOUND');
  const partsOf = (assetId: string) => catalog.find([assetId]).flatMap((asset) => asset.parts);
  const resourceOf = (file: { contentHash: string } | undefined, rendition = 'file') => ({
    url: `memory://${rendition}/${file?.contentHash ?? 'missing'}`,
    headers: {},
  });

  return {
    describe: call('describe', () => ({
      id: deviceIdOfPin('0'.repeat(64)),
      name: 'In-memory device',
      localAddress: null,
      route: 'home' as const,
      routeUrl: null,
      serverVersion: isOld ? '0.0.1' : '0.1.0',
      editingSupported: !isOld,
      diskStates: ['ok' as const, 'ok' as const],
    })),

    initUpload: call('initUpload', (hash, size, details) => {
      if (size === 0) fail('EMPTY_FILE');
      if (size > MAX_FILE_BYTES) fail('FILE_TOO_LARGE');
      const holder = catalog.holderOf(hash);
      const isDeleted = holder === 'purged' || Boolean(holder?.deletedAt);
      if (isDeleted && details.intent === 'backup') fail('DELETED_ON_DEVICE');

      const blank = { uploadId: catalog.newId(), hash, size, details, chunks: [] };
      let upload: Upload;
      if (typeof holder === 'object') {
        restore([holder.id]);
        upload = { ...blank, offset: size, assetId: holder.id };
      } else {
        if (details.partOf) ownerOfPart(details.partOf);
        upload = unfinished.get(`${hash}/${size}`) ?? { ...blank, offset: 0, assetId: null };
        unfinished.set(`${hash}/${size}`, upload);
      }
      uploads.set(upload.uploadId, upload);
      return statusOf(upload);
    }),

    putChunk: call('putChunk', async (id, offset, range, options) => {
      const bytes = await files.readRange(range);
      if (options.signal.aborted) fail('CANCELLED');
      const upload = uploadOf(id);
      if (offset !== upload.offset) fail('OFFSET_MISMATCH', { offset: upload.offset });
      const end = offset + bytes.length;
      if (end > upload.size) fail('SIZE_EXCEEDED');
      const keptBytes = bytes.length - (end === upload.size ? 0 : end % UPLOAD_BLOCK_BYTES);
      if (keptBytes === 0) fail('CHUNK_TOO_SMALL');

      bytesReceived += bytes.length;
      options.onProgress?.(bytes.length);
      upload.chunks.push(new Uint8Array(bytes.subarray(0, keptBytes)));
      upload.offset += keptBytes;
      if (upload.offset === upload.size) upload.assetId = finish(upload);
      return statusOf(upload);
    }),

    status: call('status', (id) => statusOf(uploadOf(id))),

    lookUp: call('lookUp', (contentHashes) =>
      [...new Set(contentHashes)].flatMap((contentHash): KnownFile[] => {
        const holder = catalog.holderOf(contentHash);
        if (!holder) return [];
        if (holder === 'purged') {
          return [{ contentHash, state: 'deleted', assetId: null, pictureProblem: null }];
        }
        const { id, deletedAt, pictureState, pictureProblem } = holder;
        const work = pictureState === 'pending' ? 'processing' : 'ready';
        return [{ contentHash, state: deletedAt ? 'deleted' : work, assetId: id, pictureProblem }];
      }),
    ),

    // Like the real store's, these only say where to read, so they work with the device away.
    get: async (assetId, _versionId, rendition) =>
      resourceOf(catalog.find([assetId])[0], rendition),
    getPart: async (assetId, partId) =>
      resourceOf(partsOf(assetId).find((part) => part.id === partId)),
    getMotion: async (assetId) =>
      resourceOf(partsOf(assetId).find((part) => part.role === 'motion')),

    getAsset: call('getAsset', (assetId) => catalog.get(assetId)),
    listAssets: call('listAssets', (query) => catalog.list(query)),
    listDeleted: call('listDeleted', (query) => catalog.listDeleted(query)),
    timeline: call('timeline', () => catalog.timeline()),
    changes: call('changes', (since) => catalog.changes(since)),

    edit: call('edit', (assetId, request) =>
      isOld ? fail('DEVICE_TOO_OLD_TO_EDIT') : edits.edit(assetId, request),
    ),
    revert: call('revert', edits.revert),
    setWithoutLocation: call('setWithoutLocation', edits.setWithoutLocation),
    listVersions: call('listVersions', edits.listVersions),
    keyframes: call('keyframes', edits.keyframes),

    setFavourite: call('setFavourite', (ids, favourite) =>
      update(ids, { favourite }, (asset) => asset.favourite !== favourite),
    ),
    delete: call('delete', (ids) =>
      update(ids, { deletedAt: new Date().toISOString() }, (asset) => !asset.deletedAt),
    ),
    restore: call('restore', restore),
    purge: call('purge', (ids) => {
      const assets = catalog.getAll(ids).filter((asset) => asset.deletedAt);
      catalog.record(assets, 'purged');
      for (const file of assets.flatMap((asset) => [asset, ...asset.parts])) {
        bytesByHash.delete(file.contentHash);
      }
    }),

    get bytesReceived() {
      return bytesReceived;
    },
    timeOut(scope) {
      fault = { ...scope, code: 'DEVICE_UNREACHABLE' };
    },
    refuse(code, scope) {
      fault = { ...scope, code };
    },
    recover() {
      fault = undefined;
    },
    reportOldVersion() {
      isOld = true;
    },
    startNewEpoch: () => catalog.startNewEpoch(),
    seed(fields) {
      const assets = fields.map((each) => catalog.draft(each));
      catalog.record(assets);
      return assets;
    },
    read: ({ url }) => bytesByHash.get(url.slice(url.lastIndexOf('/') + 1)) ?? fail('NOT_FOUND'),
  };
}
