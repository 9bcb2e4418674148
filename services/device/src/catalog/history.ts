import { type CatalogCopy, firstOf, reachOf } from './copy';
import { type Batch, furthestOf, keyOf, type Line } from './format';

type Page = Line<'snapshot'>;

export type History = Awaited<ReturnType<typeof openHistory>>;

/** Each page that any of the sources has, once. A later source is read only to fill a gap. */
async function* joinPages(sources: AsyncGenerator<Page, void>[]): AsyncGenerator<Page> {
  const readers = sources.map((source) => ({ source, page: null as Page | null | void }));
  try {
    for (let wanted = 0; ;) {
      let nearest: Page | undefined;
      for (const reader of readers) {
        while (reader.page !== undefined && (reader.page?.page ?? -1) < wanted) {
          reader.page = (await reader.source.next()).value;
        }
        if (reader.page && reader.page.page < (nearest?.page ?? Infinity)) nearest = reader.page;
        if (nearest?.page === wanted) break;
      }
      if (nearest) yield nearest;
      if (!nearest || nearest.isLast) return;
      wanted = nearest.page + 1;
    }
  } finally {
    for (const source of sources) await source.return();
  }
}

/**
 * What one disk tells of an account: its snapshot, then its journal. Pages that it has lost come
 * from those of the `spares` that hold the very same snapshot.
 */
export async function openHistory(copy: CatalogCopy, spares: CatalogCopy[] = []) {
  const pagesOn = (holder: CatalogCopy) => holder.lines('snapshot', copy.snapshotNames);
  let snapshot: Page | undefined;
  const holders: CatalogCopy[] = [];
  for (const holder of [copy, ...spares]) {
    const page = await firstOf(pagesOn(holder));
    snapshot ??= page;
    if (page && page.epoch === snapshot?.epoch && page.at === snapshot.at) holders.push(holder);
  }
  const pages = () => joinPages(holders.map(pagesOn));
  const base = snapshot ? reachOf(snapshot) : {};
  const asOf = snapshot?.asOf ?? 0;

  /** A change can stand in two files, and in the snapshot as well. */
  async function* laterLines() {
    const reached = { ...base };
    for await (const line of copy.lines('journal')) {
      if (line.change <= (reached[line.epoch] ?? 0)) continue;
      reached[line.epoch] = line.change;
      yield line;
    }
  }

  return {
    asOf,

    /** Replayed in order, these give the account's rows. */
    async *batches(): AsyncGenerator<Batch> {
      yield* pages();
      yield* laterLines();
    },

    /** When each row was put or removed, as far as that is known. */
    async *touches(): AsyncGenerator<Line<'trail'>> {
      for await (const { entries } of pages()) yield { at: asOf, keys: entries.map(keyOf) };
      yield* copy.lines('trail');
      for await (const { at, entries } of copy.lines('journal')) {
        yield { at, keys: entries.map(keyOf) };
      }
    },

    /** Reads it all, to tell how far it goes with nothing missing, and whether anything is. */
    async survey() {
      let batchCount = 0;
      let isDamaged = copy.snapshotNames.length > 0;
      for await (const { page, isLast } of pages()) {
        if (isLast && page === batchCount) isDamaged = false;
        batchCount += 1;
      }
      const whole = furthestOf(isDamaged ? {} : base);
      for await (const { epoch, after, change } of laterLines()) {
        if (after <= (whole[epoch] ?? 0)) whole[epoch] = change;
        else isDamaged = true;
        batchCount += 1;
      }
      return { whole, isDamaged, batchCount };
    },
  };
}
