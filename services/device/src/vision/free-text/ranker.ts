import { difference } from 'es-toolkit';
import type { Context, KeyHolder } from '../../context';
import { keptOpen } from '../../vault/kept-open';
import type { Subject } from '../backlog';
import { inPages } from '../in-pages';
import { packVector, readPacked } from '../vectors';
import * as queries from './queries';
import { createVectorTable } from './table';

const VECTORS_IDLE_MS = 10 * 60_000;
/**
 * SigLIP 2 puts the odds of a match at e^(112.67 × cosine − 16.77), having learnt to pick one
 * caption among 32,000. This is where they are 1 in 1,000, some thirty times better than chance.
 */
const MIN_COSINE = 0.0875;

/** Keeps each picture's vector, and finds those that are like a description. */
export function createRanker(
  { db, vault }: Pick<Context, 'db' | 'vault'>,
  embed: (words: string) => Promise<Float32Array>,
) {
  const tableOf = keptOpen(vault, VECTORS_IDLE_MS, async ({ accountId, key }) => {
    const table = createVectorTable();
    for await (const rows of inPages((...page) => queries.vectorsAfter(db, accountId, ...page))) {
      for (const row of rows) table.put(row.id, readPacked(key.openBytes('picture_vectors', row)));
    }
    return table;
  });
  /** A search is asked again for each page, and whenever the library changes. */
  const lastSearchOf = keptOpen(
    vault,
    VECTORS_IDLE_MS,
    async () => new Map<string, Float32Array>(),
  );

  async function vectorOf(holder: KeyHolder, words: string) {
    const last = await lastSearchOf.get(holder);
    const vector = last.get(words) ?? (await embed(words));
    last.clear();
    last.set(words, vector);
    return readPacked(packVector(vector));
  }

  function close(): void {
    tableOf.dropAll();
    lastSearchOf.dropAll();
  }

  return {
    async keep(holder: KeyHolder, { assetId: id, versionId }: Subject, vector: Float32Array) {
      const packed = packVector(vector);
      const sealed = holder.key.sealBytes('picture_vectors', id, packed);
      const row = { id, account_id: holder.accountId, version_id: versionId, sealed };
      await queries.putVector(db, row);
      (await tableOf.peek(holder.accountId))?.put(id, readPacked(packed));
    },

    async rank(holder: KeyHolder, words: string): Promise<string[]> {
      const [table, query] = await Promise.all([tableOf.get(holder), vectorOf(holder, words)]);
      const ids = await table.rank(query, MIN_COSINE);
      return difference(ids, await queries.findEditedSince(db, ids));
    },

    async forgetAll(): Promise<void> {
      await queries.deleteAllVectors(db);
      close();
    },
    close,
  };
}
