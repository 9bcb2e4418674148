import { compareTimeline, type Asset, type UploadState } from '@hearthroll/contracts';
import type { UploadJob } from '../backup/types';
import type { HeldDays } from './held-days';
import type { PhonePhotos, PhoneTile } from './phone-photos';
import type { TimelineItem } from './types';

const UPLOAD_STATES: Record<UploadJob['state'], UploadState> = {
  queued: 'pending',
  paused: 'pending',
  sending: 'uploading',
  done: 'done',
  failed: 'failed',
};

interface Entry {
  id: string;
  takenAt: string;
  timeMs: number;
  item: TimelineItem;
}

/** Each day's assets and phone tiles in timeline order. An unchanged item stays the same object. */
export class DayItems {
  private readonly days = new Map<string, TimelineItem[]>();
  private readonly entries = new WeakMap<Asset | PhoneTile, Entry>();

  constructor(
    private readonly held: HeldDays,
    private readonly phone: PhonePhotos,
  ) {}

  on(day: string): TimelineItem[] {
    const items = this.days.get(day) ?? this.merge(day);
    this.days.set(day, items);
    return items;
  }

  forget(day: string): void {
    this.days.delete(day);
  }

  private merge(day: string): TimelineItem[] {
    const { held, phone } = this;
    const assets = held
      .assetsOn(day)
      .map((asset) => this.entry(asset, phone.keyOf(asset), asset, phone.copyOf(asset)));
    const tiles = phone.tilesOn(day).map((tile) => this.entry(tile, tile.key, null, tile.job));
    return [...assets, ...tiles]
      .sort((a, b) => b.timeMs - a.timeMs || compareTimeline(a, b))
      .map(({ item }) => item);
  }

  private entry(
    source: Asset | PhoneTile,
    key: string,
    asset: Asset | null,
    local: UploadJob | null,
  ): Entry {
    const known = this.entries.get(source);
    if (known?.item.local === local) return known;

    const { takenAt } = source;
    const uploadState = local ? UPLOAD_STATES[local.state] : 'done';
    const item = { key, takenAt, uploadState, asset, local };
    const entry = { id: asset?.id ?? key, takenAt, timeMs: Date.parse(takenAt), item };
    this.entries.set(source, entry);
    return entry;
  }
}
