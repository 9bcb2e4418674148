import { assetSchema, libraryMarkSchema, type Asset } from '@hearthroll/contracts';
import { attempt, chunk, groupBy, noop, range, sortBy, sumBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStore } from '../ports';
import { ASSETS_PER_SHARD, MAX_SAVED_ASSETS } from './limits';
import { byDay, newestDays, sameStamp, type DayStamp, type Outline } from './outline';

const PREFIX = 'library/';
const HEAD_KEY = `${PREFIX}head`;
const yearKey = (year: string) => `${PREFIX}years/${year}`;
const shardKey = (day: string, position: number) => `${PREFIX}days/${day}/${position}`;
const shardKeys = ({ day, count }: DayStamp) =>
  range(Math.ceil(count / ASSETS_PER_SHARD)).map((position) => shardKey(day, position));
const yearOf = ({ day }: DayStamp) => day.slice(0, 4);

const headSchema = libraryMarkSchema.extend({ askedAtMs: z.number(), years: z.array(z.string()) });
const yearSchema = z.object({
  days: z.array(z.tuple([z.string(), z.number(), z.number()])),
  saved: z.array(z.tuple([z.string(), z.number(), z.number(), z.number()])),
});
const shardSchema = z.array(assetSchema);

/** A day's assets, with what the device said of that day when they were read. */
export interface DayCopy {
  stamp: DayStamp;
  assets: Asset[];
}

interface Shard {
  count: number;
}

interface SavedDay extends DayStamp {
  savedAtMs: number;
  shards: Shard[];
}

/**
 * The timeline's copy in storage. It is only a copy: a row that cannot be read counts as missing,
 * and a write that fails is made again with the next one.
 */
export class SavedCopy {
  private readonly inTurn = pLimit(1);
  private outline: Outline | null = null;
  private days = new Map<string, SavedDay>();
  private readonly unsavedYears = new Set<string>();
  /** Where each asset in memory was last read or written, to tell which shards have changed. */
  private readonly shardOf = new WeakMap<Asset, Shard>();

  constructor(private readonly storage: KeyValueStore) {}

  async open(): Promise<Outline | null> {
    await this.inTurn(async () => {
      const headRow = (await this.storage.getMany([HEAD_KEY]))[HEAD_KEY];
      const { years, ...head } = parse(headSchema, headRow);
      const rows = await this.storage.getMany(years.map(yearKey));
      const parsed = years.map((year) => parse(yearSchema, rows[yearKey(year)]));
      const stamps = parsed.flatMap(({ days }) => days);
      this.outline = {
        ...head,
        days: byDay(stamps.map(([day, count, change]) => ({ day, count, change }))),
      };
      this.days = byDay(
        parsed
          .flatMap(({ saved }) => saved)
          .map(([day, count, change, savedAtMs]) => ({
            day,
            count,
            change,
            savedAtMs,
            shards: [],
          })),
      );
    }).catch(noop);
    return this.outline;
  }

  has(stamp: DayStamp): boolean {
    return sameStamp(this.days.get(stamp.day), stamp);
  }

  isBehind(stamp: DayStamp): boolean {
    return this.days.has(stamp.day) && !this.has(stamp);
  }

  read(names: string[]): Promise<DayCopy[]> {
    return this.inTurn(async () => {
      const days = names.flatMap((name) => this.days.get(name) ?? []);
      if (days.length === 0) return [];
      const rows = await this.storage.getMany(days.flatMap(shardKeys));
      return days.flatMap((saved) => {
        const [, shards] = attempt(() =>
          shardKeys(saved).map((key) => parse(shardSchema, rows[key])),
        );
        if (!shards) {
          this.days.delete(saved.day);
          return [];
        }
        saved.shards = shards.map((assets) => this.track(assets));
        return [{ stamp: saved, assets: shards.flat() }];
      });
    }).catch(() => []);
  }

  save(outline: Outline, copies: DayCopy[]): Promise<void> {
    return this.inTurn(async () => {
      if (outline.epoch !== this.outline?.epoch) await this.clear();
      this.takeOutline(outline);

      const rows: Record<string, string> = {};
      const unused = copies.flatMap((copy) => this.takeDay(copy, rows));
      const evicted = this.evict(
        byDay([...newestDays(outline), ...copies.map(({ stamp }) => stamp)]),
      );
      try {
        const removed = [...unused, ...evicted];
        if (removed.length > 0) await this.storage.removeMany(removed);
        await this.storage.setMany({ ...rows, ...this.indexRows(outline) });
        this.unsavedYears.clear();
      } catch {
        for (const { stamp } of copies) this.days.delete(stamp.day);
      }
    }).catch(noop);
  }

  /** Resolves once everything asked for so far is written. */
  settled(): Promise<void> {
    return this.inTurn(noop);
  }

  private async clear(): Promise<void> {
    this.outline = null;
    this.days.clear();
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    if (keys.length > 0) await this.storage.removeMany(keys);
  }

  private takeOutline(outline: Outline): void {
    const earlier = this.outline?.days;
    this.outline = outline;
    if (earlier === outline.days) return;
    for (const stamp of [...outline.days.values(), ...(earlier?.values() ?? [])]) {
      const isSame = sameStamp(earlier?.get(stamp.day), outline.days.get(stamp.day));
      if (!isSame) this.unsavedYears.add(yearOf(stamp));
    }
  }

  /** Adds the shards that have changed to `rows`, and returns the keys of those left over. */
  private takeDay({ stamp, assets }: DayCopy, rows: Record<string, string>): string[] {
    const earlier = this.days.get(stamp.day);
    const shards = chunk(assets, ASSETS_PER_SHARD).map((group, position) => {
      const shard = earlier?.shards[position];
      const isSame = (asset: Asset) => this.shardOf.get(asset) === shard;
      if (shard?.count === group.length && group.every(isSame)) return shard;
      rows[shardKey(stamp.day, position)] = JSON.stringify(group);
      return this.track(group);
    });
    this.days.set(stamp.day, { ...stamp, count: assets.length, savedAtMs: Date.now(), shards });
    this.unsavedYears.add(yearOf(stamp));
    return earlier ? shardKeys(earlier).slice(shards.length) : [];
  }

  /** Forgets days that have gone, then those saved longest ago. Returns their keys. */
  private evict(kept: ReadonlyMap<string, DayStamp>): string[] {
    const days = [...this.days.values()];
    let excess = sumBy(days, ({ count }) => count) - MAX_SAVED_ASSETS;
    return (excess > 0 ? sortBy(days, ['savedAtMs']) : days).flatMap((saved) => {
      if (kept.has(saved.day) || (excess <= 0 && this.outline?.days.has(saved.day))) return [];
      excess -= saved.count;
      this.days.delete(saved.day);
      this.unsavedYears.add(yearOf(saved));
      return shardKeys(saved);
    });
  }

  private indexRows({ days, ...head }: Outline): Record<string, string> {
    const stamps = groupBy([...days.values()], yearOf);
    const saved = groupBy([...this.days.values()], yearOf);
    const rows: Record<string, string> = {};
    for (const year of this.unsavedYears) {
      rows[yearKey(year)] = JSON.stringify({
        days: (stamps[year] ?? []).map(({ day, count, change }) => [day, count, change]),
        saved: (saved[year] ?? []).map((day) => [day.day, day.count, day.change, day.savedAtMs]),
      });
    }
    rows[HEAD_KEY] = JSON.stringify({ ...head, years: Object.keys(stamps).sort().reverse() });
    return rows;
  }

  private track(assets: Asset[]): Shard {
    const shard = { count: assets.length };
    for (const asset of assets) this.shardOf.set(asset, shard);
    return shard;
  }
}

function parse<T>(schema: z.ZodType<T>, row: string | null | undefined): T {
  return schema.parse(JSON.parse(row ?? 'null'));
}
