import { dayOf, type Asset } from '@hearthroll/contracts';
import type { UploadJob } from '../backup/types';
import { Groups } from './groups';
import type { HeldDays } from './held-days';
import { filesOf, matchingFile, nameKey, takenAtOf } from './same-photo';

/** A phone photo that no asset stands for yet. */
export interface PhoneTile {
  key: string;
  takenAt: string;
  job: UploadJob;
}

interface Photo {
  job: UploadJob;
  /** The device's file that it is taken to be. Kept when that asset is deleted or unloaded. */
  deviceHash: string | null;
  tile: PhoneTile | null;
}

/** Decides which of the phone's photos need a tile of their own, and hands it on to their asset. */
export class PhonePhotos {
  private readonly photos = new Map<string, Photo>();
  private readonly byHash = new Groups<Photo>();
  private readonly tilesByName = new Groups<Photo>();
  private readonly tilesByDay = new Groups<PhoneTile>();
  private readonly tilesByKey = new Map<string, PhoneTile>();
  /** Uploads that ended after the device last gave its counts. */
  private readonly uncounted = new Set<string>();
  private readonly inheritedKeys = new Map<string, string>();
  private readonly heirs = new Map<string, string>();
  private tilesMade = 0;

  constructor(
    private readonly jobOf: (localId: string) => UploadJob | undefined,
    private readonly held: HeldDays,
    private readonly onChange: (day: string) => void,
  ) {}

  tilesOn(day: string): PhoneTile[] {
    return this.tilesByDay.get(day);
  }

  countOn(day: string): number {
    return this.tilesByDay.count(day);
  }

  keyOf(asset: Asset): string {
    return this.inheritedKeys.get(asset.id) ?? asset.id;
  }

  dayOfKey(key: string): string | undefined {
    const tile = this.tilesByKey.get(key);
    return tile ? dayOf(tile.takenAt) : this.held.dayOf(this.heirs.get(key) ?? key);
  }

  /** The phone's copy of an asset. Of several, one that is done speaks for all. */
  copyOf(asset: Asset): UploadJob | null {
    // After an edit or a revert on the device, the phone's file is no longer what the asset shows.
    const isReverted = !asset.currentPartId && asset.parts.some(({ role }) => role === 'edit');
    if (asset.edit || isReverted) return null;
    const copies = this.byHash.get(asset.contentHash);
    return (copies.find(({ job }) => job.state === 'done') ?? copies[0])?.job ?? null;
  }

  /** The day under which this asset shows so far, if it began as a phone tile. */
  dayShowing(asset: Asset): string | undefined {
    const key = this.inheritedKeys.get(asset.id) ?? this.tilesFor(asset)[0]?.tile.key;
    return key && this.dayOfKey(key);
  }

  uncountedIds(): string[] {
    return [...this.uncounted];
  }

  /** Takes a job's latest form, and says whether the device has yet to count its upload. */
  update(localId: string, countedUntilMs: number): boolean {
    const job = this.jobOf(localId);
    const earlier = this.photos.get(localId);
    if (earlier?.job === job) return false;
    if (!job) {
      if (earlier) this.file(earlier, 'delete');
      this.photos.delete(localId);
      return false;
    }

    const isCounted =
      job.state === 'done' &&
      (job.outcome === 'deleted' ||
        (earlier ? !earlier.tile && earlier.job.state === 'done' : isOld(job, countedUntilMs)));
    const deviceHash = isCounted
      ? job.contentHash
      : ((earlier && carriedHash(earlier, job)) ?? this.heldHash(job));
    if (isCounted || deviceHash) this.set({ job, deviceHash, tile: null });
    else this.giveTile(job);
    return this.uncounted.has(localId);
  }

  /** Call before the asset is held: the tiles that it stands for go, and it takes over a key. */
  meet(asset: Asset): void {
    for (const { tile, deviceHash } of this.tilesFor(asset)) {
      if (!this.held.dayOf(asset.id) && !this.inheritedKeys.has(asset.id)) {
        this.inheritedKeys.set(asset.id, tile.key);
        this.heirs.set(tile.key, asset.id);
      }
      this.set({ job: tile.job, deviceHash, tile: null });
    }
  }

  /** The device's counts now cover these uploads, wherever it has put them. */
  markCounted(localIds: string[]): void {
    for (const localId of localIds) {
      const job = this.photos.get(localId)?.job;
      if (job && this.uncounted.has(localId)) {
        this.set({ job, deviceHash: job.contentHash, tile: null });
      }
    }
  }

  /** After a restore the device may lack what it had, so what is not done shows by itself again. */
  forgetMatches(): void {
    for (const { job, tile } of this.photos.values()) {
      if (!tile && job.state !== 'done') this.giveTile(job);
    }
  }

  private tilesFor(asset: Asset): { tile: PhoneTile; deviceHash: string }[] {
    const candidates = filesOf(asset).flatMap((file) => [
      ...this.byHash.get(file.contentHash),
      ...this.tilesByName.get(nameKey(file.fileName)),
    ]);
    return [...new Set(candidates)].flatMap(({ job, tile }) => {
      // Jobs are announced in batches, so an asset can arrive before the news of its hash.
      const file = tile && matchingFile(this.jobOf(job.localId) ?? job, asset);
      return file ? [{ tile, deviceHash: file.contentHash }] : [];
    });
  }

  private heldHash(job: UploadJob): string | null {
    const files = this.held.candidatesFor(job).map((asset) => matchingFile(job, asset));
    return files.find(Boolean)?.contentHash ?? null;
  }

  private giveTile(job: UploadJob): void {
    const key = this.photos.get(job.localId)?.tile?.key ?? `phone-${++this.tilesMade}`;
    this.set({ job, deviceHash: null, tile: { key, takenAt: takenAtOf(job), job } });
  }

  private set(photo: Photo): void {
    const earlier = this.photos.get(photo.job.localId);
    if (earlier) this.file(earlier, 'delete');
    this.photos.set(photo.job.localId, photo);
    this.file(photo, 'add');
  }

  private file(photo: Photo, action: 'add' | 'delete'): void {
    const { job, tile } = photo;
    const contentHash = photo.deviceHash ?? job.contentHash;
    if (contentHash) {
      this.byHash[action](contentHash, photo);
      for (const asset of this.held.withHash(contentHash)) this.onChange(dayOf(asset.takenAt));
    }
    if (!tile) return;

    if (!contentHash) this.tilesByName[action](nameKey(job.fileName), photo);
    if (job.state === 'done') this.uncounted[action](job.localId);
    if (action === 'add') this.tilesByKey.set(tile.key, tile);
    else this.tilesByKey.delete(tile.key);
    this.tilesByDay[action](dayOf(tile.takenAt), tile);
    this.onChange(dayOf(tile.takenAt));
  }
}

function isOld(job: UploadJob, countedUntilMs: number): boolean {
  return (job.doneAtMs ?? 0) < countedUntilMs;
}

/** An earlier match holds until a hash says otherwise, or backup itself doubts a finished job. */
function carriedHash({ job: earlier, deviceHash }: Photo, job: UploadJob): string | null {
  const isDoubted =
    earlier.state === 'done' && job.state !== 'done' && earlier.modifiedMs === job.modifiedMs;
  return !isDoubted && (job.contentHash ?? deviceHash) === deviceHash ? deviceHash : null;
}
