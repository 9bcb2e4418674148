import type {
  Asset,
  AssetPage,
  AssetQuery,
  Delta,
  EditRequest,
  HomeDevice,
  KnownFile,
  LocationResult,
  PageQuery,
  Rendition,
  Timeline,
  UploadMetadata,
  UploadStatus,
  VersionList,
} from '@hearthroll/contracts';
import type { FileRange, Resource, SendOptions } from '../ports';

export type UploadDetails = Omit<UploadMetadata, 'sha256'>;

/** One account's photos and videos. Lists of ids or hashes may be of any length. */
export interface MediaStore {
  describe(): Promise<HomeDevice>;

  /** Answers send (offset 0), resume (a later offset) or skip (`assetId`), or refuses. */
  initUpload(hash: string, size: number, details: UploadDetails): Promise<UploadStatus>;
  /** The answer's offset is what is safely stored, which may be less than what was sent. */
  putChunk(
    id: string,
    offset: number,
    bytes: FileRange,
    options: SendOptions,
  ): Promise<UploadStatus>;
  status(id: string): Promise<UploadStatus>;
  lookUp(contentHashes: string[]): Promise<KnownFile[]>;

  /** Where to read a version: its own bytes, unless another rendition is named. */
  get(assetId: string, versionId: string, rendition?: Rendition): Promise<Resource>;
  getPart(assetId: string, partId: string): Promise<Resource>;
  getMotion(assetId: string): Promise<Resource>;

  getAsset(assetId: string): Promise<Asset>;
  listAssets(query?: Partial<AssetQuery>): Promise<AssetPage>;
  /** Recently deleted, the latest deletion first. */
  listDeleted(query?: Partial<PageQuery>): Promise<AssetPage>;
  timeline(): Promise<Timeline>;
  changes(since: number): Promise<Delta>;

  /**
   * Resolves to the edited asset, or to its new copy, however long that takes. A call that is
   * repeated with its `requestId` changes nothing more.
   */
  edit(assetId: string, request: EditRequest): Promise<Asset>;
  /** Shows a version: the original, unless another is named. A removed location stays removed. */
  revert(assetId: string, versionId?: string): Promise<Asset>;
  /**
   * Gives each asset a version whose file names no place, or undoes that. One that fails stays as
   * it was, and does not stop the others. Calling it again does only what is left.
   */
  setWithoutLocation(assetIds: string[], withoutLocation: boolean): Promise<LocationResult>;
  listVersions(assetId: string): Promise<VersionList>;
  /** Where a trim of a video can start, in milliseconds. */
  keyframes(assetId: string, versionId: string): Promise<number[]>;

  setFavourite(assetIds: string[], favourite: boolean): Promise<void>;
  /** Moves assets to Recently deleted. */
  delete(assetIds: string[]): Promise<void>;
  restore(assetIds: string[]): Promise<void>;
  /** Removes assets that are in Recently deleted, for good. */
  purge(assetIds: string[]): Promise<void>;
}
