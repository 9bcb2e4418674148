import { dayOf, type Asset } from '@hearthroll/contracts';
import type { UploadJob } from '../backup/types';
import { Groups } from './groups';
import { filesOf, nameKey } from './same-photo';

interface HeldDay {
  assets: Map<string, Asset>;
  /** False for an old saved copy, and for the first pages of a large day. */
  current: boolean;
}

/** The device's assets that are in memory, by day. An asset is never held in two days. */
export class HeldDays {
  /** The day that was looked at longest ago comes first. */
  private readonly days = new Map<string, HeldDay>();
  private readonly byId = new Map<string, Asset>();
  private readonly byHash = new Groups<Asset>();
  private readonly byName = new Groups<Asset>();

  constructor(private readonly onChange: (day: string) => void) {}

  names(): string[] {
    return [...this.days.keys()];
  }

  get(day: string): Readonly<HeldDay> | undefined {
    return this.days.get(day);
  }

  assetsOn(day: string): Asset[] {
    return [...(this.days.get(day)?.assets.values() ?? [])];
  }

  dayOf(assetId: string): string | undefined {
    const asset = this.byId.get(assetId);
    return asset && dayOf(asset.takenAt);
  }

  withHash(contentHash: string): Asset[] {
    return this.byHash.get(contentHash);
  }

  /** The assets that a phone photo might be. */
  candidatesFor(job: UploadJob): Asset[] {
    return job.contentHash === null
      ? this.byName.get(nameKey(job.fileName))
      : this.withHash(job.contentHash);
  }

  hold(day: string, assets: Asset[], current: boolean): void {
    this.drop(day);
    this.days.set(day, { assets: new Map(), current });
    for (const asset of assets) {
      if (current || !this.byId.has(asset.id)) this.put(asset);
    }
  }

  drop(day: string): void {
    for (const { id } of this.assetsOn(day)) this.remove(id);
    this.days.delete(day);
    this.onChange(day);
  }

  /** Takes the asset's latest form. It is kept only if its day is held. */
  put(asset: Asset): void {
    const day = dayOf(asset.takenAt);
    const earlier = this.byId.get(asset.id);
    // Within its day an asset keeps its place, so that it stays in the same saved shard.
    if (earlier && dayOf(earlier.takenAt) === day) this.index(earlier, 'delete');
    else this.remove(asset.id);

    const held = this.days.get(day);
    if (!held) return;
    held.assets.set(asset.id, asset);
    this.byId.set(asset.id, asset);
    this.index(asset, 'add');
    this.onChange(day);
  }

  remove(assetId: string): void {
    const asset = this.byId.get(assetId);
    if (!asset) return;
    const day = dayOf(asset.takenAt);
    this.days.get(day)?.assets.delete(assetId);
    this.byId.delete(assetId);
    this.index(asset, 'delete');
    this.onChange(day);
  }

  /** Lets go of the days looked at longest ago, but never of those being looked at. */
  trim(maxAssets: number, watched: ReadonlySet<string>): void {
    for (const day of watched) {
      const held = this.days.get(day);
      if (held && this.days.delete(day)) this.days.set(day, held);
    }
    for (const day of this.days.keys()) {
      if (this.byId.size <= maxAssets || watched.has(day)) return;
      this.drop(day);
    }
  }

  private index(asset: Asset, action: 'add' | 'delete'): void {
    for (const file of filesOf(asset)) {
      this.byHash[action](file.contentHash, asset);
      this.byName[action](nameKey(file.fileName), asset);
    }
  }
}
