/** Decides, row by row, between two disks that each know something that the other does not. */
import { sql } from 'kysely';
import { type Batch, keyOf } from '../catalog/format';
import type { History } from '../catalog/history';
import type { Database } from '../database/tables';

const KEYS_PER_STATEMENT = 5000;

/** That a snapshot lacks a row of these says nothing: only a tombstone takes one away. */
const NEVER_JUST_ABSENT = /^(accounts|phones|files|assets|asset_versions|asset_parts|tombstones)\//;

type Verdicts = Map<string, { side: number; at: number }>;

async function enter(tx: Database, verdicts: Verdicts): Promise<void> {
  const values = [...verdicts.values()];
  await sql`
    insert into last_words
    select * from unnest(
      ${[...verdicts.keys()]}::text[],
      ${values.map(({ side }) => side)}::smallint[],
      ${values.map(({ at }) => at)}::float8[]
    )
    on conflict (key) do update set side = excluded.side, at = excluded.at
    where excluded.at > last_words.at`.execute(tx);
  verdicts.clear();
}

/**
 * Finds which side was the later to put or remove each row. Resolves to a filter that leaves one
 * side's batches with only the rows on which it has the last word.
 */
export async function weigh(tx: Database, sides: History[]) {
  await sql`
    drop table if exists pg_temp.last_words;
    create temp table last_words (key text collate "C" primary key, side smallint, at float8)
    on commit drop`.execute(tx);

  for (const [side, history] of sides.entries()) {
    // The other's snapshot speaks of every row, also by lacking it. A row of its own age wins.
    const absence = { side: 1 - side, at: (sides[1 - side]?.asOf ?? 0) - 0.5 };
    const verdicts: Verdicts = new Map();
    for await (const { at, keys } of history.touches()) {
      for (const key of keys) {
        const verdict = at > absence.at || NEVER_JUST_ABSENT.test(key) ? { side, at } : absence;
        if (verdict.at > (verdicts.get(key)?.at ?? -Infinity)) verdicts.set(key, verdict);
      }
      if (verdicts.size >= KEYS_PER_STATEMENT) await enter(tx, verdicts);
    }
    await enter(tx, verdicts);
  }
  await sql`analyze last_words`.execute(tx);

  return async function* wonBy(side: number, batches: AsyncIterable<Batch>) {
    for await (const batch of batches) {
      const { rows } = await sql<{ key: string }>`
        select key from last_words where key = any(${batch.entries.map(keyOf)}) and side <> ${side}
      `.execute(tx);
      const lost = new Set(rows.map(({ key }) => key));
      yield { ...batch, entries: batch.entries.filter((entry) => !lost.has(keyOf(entry))) };
    }
  };
}
