/** What the device has acknowledged, and whether it still holds. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Asset, AssetPage, Timeline } from '@hearthroll/contracts';
import { isEqual, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { paths } from '../../services/device/src/disks/paths';
import { type Phone, sha256 } from './phone';

export const FULL_WIDTH = 200;

/** Null for a photo that the device does not have. Each edit crops it to another width. */
export type State = { isDeleted: boolean; width: number } | null;

export interface Photo {
  bytes: Buffer;
  assetId?: string;
  fileId?: string;
  /** How much of its upload the device has vouched for. */
  offset: number;
  state: State;
  /** The device has read it, and so can edit it. */
  isRead?: boolean;
  /** What a request that got no answer may have made of it. */
  maybe?: State;
}

export type Ledger = ReturnType<typeof createLedger>;

export function createLedger(phone: Phone, accountId: string) {
  const photos = new Set<Photo>();

  async function upload(photo: Photo): Promise<void> {
    photo.assetId = await phone.upload(photo.bytes, (offset, fileId) => {
      assert(offset >= photo.offset, 'An upload has lost bytes that were acknowledged');
      Object.assign(photo, { offset, fileId });
    });
  }

  async function change(photo: Photo, next: State, request: () => Promise<unknown>) {
    photo.maybe = next;
    await request();
    Object.assign(photo, { state: next, maybe: undefined });
    if (!next) photos.delete(photo);
  }

  async function allAssets(): Promise<Asset[]> {
    const pages = ['/assets', '/assets/deleted'].map((path) =>
      phone.get<AssetPage>(`${path}?limit=1000`),
    );
    return (await Promise.all(pages)).flatMap((page) => page.assets);
  }

  const read = (asset: Asset, versionId: string, rendition = 'file') =>
    phone.download(`/assets/${asset.id}/versions/${versionId}/${rendition}`);

  async function stateOf(asset: Asset): Promise<State> {
    const original = await read(asset, asset.originalVersionId);
    assert.equal(sha256(original), asset.contentHash, 'An original is not whole');
    const isEdited = asset.currentVersionId !== asset.originalVersionId;
    const shown = sharp(isEdited ? await read(asset, asset.currentVersionId) : original);
    const { info } = await shown.raw().toBuffer({ resolveWithObject: true });
    return { isDeleted: asset.deletedAt !== null, width: info.width };
  }

  /** Reading through the device would hide a copy that is missing from one disk. */
  async function checkCopies({ fileId = '' }: Photo, soundDirs: string[]): Promise<void> {
    const path = paths.original(accountId, fileId);
    const copies = await Promise.all(
      soundDirs.map((dir) => readFile(join(dir, path)).catch(() => undefined)),
    );
    const [first] = copies;
    assert(
      first?.length && copies.every((copy) => copy?.equals(first)),
      `An acknowledged file is not on every sound disk. Sizes: ${copies.map((copy) => copy?.length ?? 'none').join(', ')}`,
    );
  }

  /** If the device adopts what the first try left meanwhile, the file has that try's id. */
  async function uploadAgain(photo: Photo): Promise<void> {
    await upload(photo);
    await phone.upload(photo.bytes, (offset, fileId) => {
      assert.equal(offset, photo.bytes.length, 'An acknowledged change is lost');
      photo.fileId = fileId;
    });
  }

  return {
    photos,
    upload,
    change,

    async learnWhichAreRead(): Promise<void> {
      const ready = (await allAssets()).filter((asset) => asset.pictureState === 'ready');
      for (const photo of photos) photo.isRead = ready.some(({ id }) => id === photo.assetId);
    },

    /** For after each restart. It also finishes the uploads that were cut off, as a phone would. */
    async check(soundDirs: string[]): Promise<void> {
      assert(soundDirs.length > 0, 'No disk counts as sound');
      const assets = new Map<string, Asset>();
      for (const asset of await allAssets()) {
        assert(!assets.has(asset.contentHash), 'A photo shows twice');
        assets.set(asset.contentHash, asset);
      }
      for (const photo of [...photos]) {
        const { state, maybe, bytes } = photo;
        const asset = assets.get(sha256(bytes));
        assets.delete(sha256(bytes));
        if (asset && state) await checkCopies(photo, soundDirs);
        const found = asset ? await stateOf(asset) : null;
        if (!isEqual(found, maybe))
          assert.deepEqual(found, state, 'An acknowledged change is lost');
        if (asset && state) assert.equal(asset.id, photo.assetId, 'An acknowledged change is lost');
        if (state) await change(photo, found, async () => {});
        else await change(photo, maybe ?? null, () => uploadAgain(photo));
      }
      assert.equal(assets.size, 0, 'A photo shows that was deleted for good, or never sent');

      const { days } = await phone.get<Timeline>('/timeline');
      const shown = [...photos].filter(({ state }) => !state?.isDeleted);
      assert.equal(
        sumBy(days, (day) => day.count),
        shown.length,
        'The timeline is miscounted',
      );
    },

    /** Waits for the device to make whatever pictures it still owes. */
    async checkPictures(): Promise<void> {
      while ((await allAssets()).some((asset) => asset.pictureState === 'pending'))
        await sleep(200);
      for (const asset of await allAssets()) {
        await sharp(await read(asset, asset.currentVersionId, 'thumbnail')).stats();
      }
    },
  };
}
