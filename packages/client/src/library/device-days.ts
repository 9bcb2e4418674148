import { dayOf, type Delta } from '@hearthroll/contracts';
import { debounce, delay, isEqual, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { readDeltas, readRun, runsOf } from './device-reads';
import type { HeldDays } from './held-days';
import {
  FIRST_SCREEN_ASSETS,
  MAX_HELD_ASSETS,
  REFRESH_GAP_MS,
  RETRY_REFRESH_MS,
  SAVE_AHEAD_QUIET_MS,
  WATCHED_RANGES,
} from './limits';
import { byDay, newestDays, sameStamp, type DayStamp, type Outline } from './outline';
import type { PhonePhotos } from './phone-photos';
import type { DayCopy, SavedCopy } from './saved-copy';
import type { LibraryOptions } from './types';

interface Parts extends Pick<LibraryOptions, 'media' | 'onDeltas'> {
  saved: SavedCopy;
  held: HeldDays;
  phone: PhonePhotos;
  /** Makes a change and shows its whole result at once. */
  commit(change: () => void): void;
}

/** Keeps the device's outline and the days being looked at current, in memory and in storage. */
export class DeviceDays {
  outline: Outline | null = null;
  outOfReach = false;

  private closed = false;
  private ranges: string[][] = [];
  private watched = new Set<string>();
  /** Reads that change what is held take turns, so a later answer is never an older one. */
  private readonly inTurn = pLimit(1);
  private readonly storageTurn = pLimit(1);
  private nextRefresh: Promise<void> | null = null;
  private nextFill: Promise<void> | null = null;
  private rested: Promise<void> = Promise.resolve();
  private readonly retry = debounce(() => void this.refresh(), RETRY_REFRESH_MS);
  private readonly saveAheadSoon = debounce(
    () => void this.saveAhead().catch(noop),
    SAVE_AHEAD_QUIET_MS,
  );

  constructor(private readonly parts: Parts) {}

  open(): Promise<void> {
    this.rested = this.parts.saved.open().then((outline) => {
      this.outline = outline;
      const newest = outline ? newestDays(outline, FIRST_SCREEN_ASSETS) : [];
      return this.readSaved(newest.map(({ day }) => day));
    });
    return this.rested;
  }

  refresh(): Promise<void> {
    this.nextRefresh ??= this.rested.then(() =>
      this.ask(() => {
        this.nextRefresh = null;
        this.rested = delay(REFRESH_GAP_MS);
        return this.catchUp();
      }),
    );
    return this.nextRefresh;
  }

  async load(days: string[]): Promise<void> {
    const others = this.ranges.filter((range) => !isEqual(range, days));
    this.ranges = [days, ...others].slice(0, WATCHED_RANGES);
    this.watched = new Set(this.ranges.flat());

    const lacking = () => days.filter((day) => this.lacks(day));
    if (lacking().length > 0) await this.storageTurn(() => this.readSaved(lacking()));
    if (lacking().length === 0) return;
    this.nextFill ??= this.ask(() => {
      this.nextFill = null;
      return this.fill();
    });
    await this.nextFill;
  }

  close(): Promise<void> {
    this.closed = true;
    this.retry.cancel();
    this.saveAheadSoon.cancel();
    return this.parts.saved.settled();
  }

  private lacks(day: string): boolean {
    const isOnDevice = this.outline?.days.has(day) ?? false;
    return isOnDevice && this.watched.has(day) && !this.parts.held.get(day)?.current;
  }

  private ask(read: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      if (this.closed) return;
      await read().catch(() =>
        this.commit(() => {
          this.outOfReach = true;
          this.retry();
        }),
      );
    });
  }

  private commit(change: () => void): void {
    if (this.closed) return;
    this.parts.commit(() => {
      change();
      this.parts.held.trim(MAX_HELD_ASSETS, this.watched);
    });
  }

  private hold({ stamp, assets }: DayCopy, current: boolean): void {
    for (const asset of assets) this.parts.phone.meet(asset);
    this.parts.held.hold(stamp.day, assets, current);
  }

  private async readSaved(days: string[]): Promise<void> {
    const { saved, held } = this.parts;
    const epoch = this.outline?.epoch;
    const isWanted = (day: string) => this.outline?.days.has(day) && !held.get(day);
    const copies = await saved.read(days.filter(isWanted));
    if (epoch !== this.outline?.epoch) return;
    this.commit(() => {
      for (const copy of copies.filter(({ stamp }) => isWanted(stamp.day))) {
        this.hold(copy, sameStamp(copy.stamp, this.outline?.days.get(copy.stamp.day)));
      }
    });
  }

  private async fill(): Promise<void> {
    const { media, saved, held } = this.parts;
    const { outline } = this;
    if (!outline) return;
    const isWanted = ({ day }: DayStamp) => !this.closed && this.lacks(day);

    for (const run of runsOf(outline, isWanted)) {
      if (!run.some(isWanted)) continue;
      const copies = await readRun(media, run, (soFar) => {
        this.commit(() => {
          for (const copy of soFar) {
            const shown = held.get(copy.stamp.day)?.assets.size ?? 0;
            if (copy.assets.length > shown) this.hold(copy, false);
          }
        });
        return run.some(isWanted);
      });
      this.commit(() => {
        this.outOfReach = false;
        for (const copy of copies) this.hold(copy, true);
        void saved.save(outline, copies);
      });
    }
  }

  /** Reads all that the screen will need first, so that nothing on it is ever missing. */
  private async catchUp(): Promise<void> {
    const { media, saved, held, phone } = this.parts;
    const earlier = this.outline;
    const askedAtMs = Date.now();
    const finished = phone.uncountedIds();
    const timeline = await media.timeline();
    const outline: Outline = { ...timeline, askedAtMs, days: byDay(timeline.days) };
    const deltas = await readDeltas(media, earlier, outline);
    await this.parts.onDeltas?.(deltas);

    const staysCurrent = (day: string) => {
      const copy = held.get(day);
      if (earlier?.epoch !== outline.epoch) return false;
      if (deltas) return copy?.current ?? !earlier.days.has(day);
      const stamp = outline.days.get(day);
      const isWhole = copy?.current === true && copy.assets.size === stamp?.count;
      return isWhole && sameStamp(earlier.days.get(day), stamp);
    };
    const followed = this.daysMovedTo(deltas ?? []);
    const copies = new Map<string, DayCopy>();
    const isWanted = ({ day }: DayStamp) =>
      (this.watched.has(day) || followed.has(day)) && !staysCurrent(day) && !copies.has(day);
    // One run at a time, as someone may scroll on meanwhile.
    for (let run; !this.closed && (run = runsOf(outline, isWanted)[0]);) {
      const read = await readRun(media, run, () => !this.closed);
      for (const copy of read) copies.set(copy.stamp.day, copy);
    }

    this.commit(() => {
      for (const day of held.names()) if (!staysCurrent(day)) held.drop(day);
      if (earlier && earlier.epoch !== outline.epoch) phone.forgetMatches();
      for (const delta of deltas ?? []) this.apply(delta);
      for (const copy of copies.values()) this.hold(copy, true);
      phone.markCounted(finished);
      this.outline = outline;
      this.outOfReach = false;

      void saved.save(outline, this.unsavedDays(outline));
      this.retry.cancel();
      this.saveAheadSoon();
    });
  }

  /** The device, or a correction, may give a photo another day; its tile must not be lost. */
  private daysMovedTo(deltas: Delta[]): Set<string> {
    const { held, phone } = this.parts;
    const moved = deltas
      .flatMap(({ assets }) => assets)
      .filter((asset) => this.watched.has(phone.dayShowing(asset) ?? held.dayOf(asset.id) ?? ''));
    return new Set(moved.map(({ takenAt }) => dayOf(takenAt)));
  }

  private apply({ assets, removedIds }: Delta): void {
    const { held, phone } = this.parts;
    for (const asset of assets) {
      phone.meet(asset);
      if (asset.deletedAt !== null) {
        held.remove(asset.id);
        continue;
      }
      const day = dayOf(asset.takenAt);
      // The deltas hold the whole of a day that did not exist before them.
      if (!held.get(day) && !this.outline?.days.has(day)) held.hold(day, [], true);
      held.put(asset);
    }
    for (const assetId of removedIds) held.remove(assetId);
  }

  private unsavedDays(outline: Outline): DayCopy[] {
    const { saved, held } = this.parts;
    return held.names().flatMap((day) => {
      const stamp = outline.days.get(day);
      return stamp && !saved.has(stamp) ? [{ stamp, assets: held.assetsOn(day) }] : [];
    });
  }

  /**
   * Saves the newest days, and renews older saved ones, which may hold a deleted photo. It stops
   * if the library changes or the phone is full; the next quiet moment takes it up.
   */
  private async saveAhead(): Promise<void> {
    const { media, saved } = this.parts;
    const { outline } = this;
    if (!outline) return;
    const newest = byDay(newestDays(outline));
    const goOn = () => !this.closed && this.outline === outline;
    const isDue = (stamp: DayStamp) =>
      newest.has(stamp.day) ? !saved.has(stamp) : saved.isBehind(stamp);

    for (const run of runsOf(outline, isDue)) {
      const copies = await readRun(media, run, goOn);
      if (!goOn()) return;
      await saved.save(outline, copies);
      if (!run.every((stamp) => saved.has(stamp))) return;
    }
  }
}
