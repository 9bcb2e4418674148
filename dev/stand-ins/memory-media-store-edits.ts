import {
  changesPicture,
  HearthrollError,
  keptPixels,
  MIN_TRIM_MS,
  snapStart,
  trimOf,
  type Asset,
  type AssetVersion,
  type Edit,
  type EditRequest,
  type ErrorCode,
  type ErrorParams,
  type VersionList,
} from '@hearthroll/contracts';
import { isNotNil, omit, pick, range } from 'es-toolkit';
import type { createMemoryCatalog } from './memory-media-store-catalog';

const MEASURES = ['width', 'height', 'durationMs', 'edit'] as const;
const FILE = ['contentHash', 'fileName', 'mimeType', 'byteSize'] as const;

export function fail(code: ErrorCode, params?: ErrorParams): never {
  throw new HearthrollError(code, `The in-memory store answered ${code}.`, params);
}

/** Edits as records: no picture is rendered, and a video has a keyframe each second. */
export function createMemoryEdits(catalog: ReturnType<typeof createMemoryCatalog>) {
  /** Of the assets that have been edited. */
  const originals = new Map<string, AssetVersion>();

  const currentOf = (asset: Asset): AssetVersion => ({
    ...pick(asset, [...MEASURES, ...FILE, 'pictureState', 'thumbHash']),
    id: asset.currentVersionId,
    assetId: asset.id,
    createdAt: asset.takenAt,
    role: asset.edit ? 'edit' : 'original',
    baseVersionId: asset.edit && asset.originalVersionId,
  });
  const originalOf = (asset: Asset) => originals.get(asset.id) ?? currentOf(asset);
  const keyframes = (assetId: string) =>
    range(0, originalOf(catalog.get(assetId)).durationMs ?? 0, MIN_TRIM_MS);
  const copiesOf = ({ contentHash }: Asset) =>
    catalog.list({ limit: Infinity }).assets.filter((asset) => asset.contentHash === contentHash);

  function live(assetId: string): Asset {
    const asset = catalog.get(assetId);
    return asset.deletedAt ? fail('NOT_FOUND') : asset;
  }

  function measure(asset: Asset, edit: Edit): Partial<Asset> {
    const { width, height, durationMs } = originalOf(asset);
    if (asset.kind !== 'video') {
      if (isNotNil(edit.trimStartMs ?? edit.trimEndMs)) fail('TRIM_INVALID');
      if (!width || !height) fail('NOT_EDITABLE');
      const kept = keptPixels(edit, { width, height });
      return { width: kept.width, height: kept.height, edit: { rotate: 0, ...edit } };
    }
    if (edit.rotate || edit.crop) fail('CROP_INVALID');
    const trim = trimOf(edit, durationMs ?? fail('NOT_EDITABLE'));
    const trimStartMs = snapStart(trim, keyframes(asset.id));
    return { durationMs: trim.trimEndMs - trimStartMs, edit: { rotate: 0, ...trim, trimStartMs } };
  }

  return {
    keyframes,

    edit: (assetId: string, { edit, mode }: EditRequest): Asset => {
      const source = live(assetId);
      const measures = measure(source, edit);
      const copy = () => ({ ...source, id: catalog.newId(), originalVersionId: catalog.newId() });
      const saved = mode === 'copy' ? { ...copy(), favourite: false, folderId: null } : source;
      const targets = mode === 'replaceAll' ? copiesOf(source) : [saved];
      const original = originalOf(source);
      for (const { id, originalVersionId } of targets) {
        originals.set(id, { ...original, id: originalVersionId, assetId: id });
      }
      catalog.record(
        targets.map((asset) => ({ ...asset, ...measures, currentVersionId: catalog.newId() })),
      );
      return catalog.get(saved.id);
    },

    revert: (assetId: string, versionId?: string): Asset => {
      const asset = live(assetId);
      const wanted = versionId ?? asset.originalVersionId;
      const version =
        [originalOf(asset), currentOf(asset)].find(({ id }) => id === wanted) ?? fail('NOT_FOUND');
      catalog.record([{ ...asset, ...pick(version, MEASURES), currentVersionId: wanted }]);
      return catalog.get(assetId);
    },

    setWithoutLocation: (assetIds: string[], withoutLocation: boolean) => {
      const changed = assetIds.map(live).map((asset) => {
        const rest = omit(asset.edit ?? {}, ['withoutLocation']);
        const located = changesPicture(rest) ? rest : null;
        const edit = withoutLocation ? { ...rest, withoutLocation } : located;
        return {
          ...asset,
          edit,
          currentVersionId: edit ? catalog.newId() : asset.originalVersionId,
        };
      });
      catalog.record(changed);
      return { failed: [] };
    },

    listVersions: (assetId: string): VersionList => {
      const asset = catalog.get(assetId);
      return {
        versions: [currentOf(asset), ...(asset.edit ? [originalOf(asset)] : [])],
        currentVersionId: asset.currentVersionId,
        baseVersionId: asset.originalVersionId,
        copyCount: copiesOf(asset).length,
      };
    },
  };
}
