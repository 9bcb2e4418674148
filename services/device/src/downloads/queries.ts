import DataLoader from 'dataloader';
import { noop } from 'es-toolkit';
import { CompiledQuery, type InferResult } from 'kysely';
import { anyOf } from '../assets/writes';
import { PREPARED } from '../database/prepared';
import type { Database } from '../database/tables';
import { versionFiles } from '../files/queries';

/** For a grid's many pictures: all that are asked for while one statement runs share the next. */
export function createVersionFinder(db: Database) {
  const query = versionFiles(db).where('version.id', '=', anyOf([])).modifyEnd(PREPARED);
  const statement = query.compile().sql;
  let lastEnded = Promise.resolve();

  async function findAll(ids: readonly string[]) {
    const found = db.executeQuery<InferResult<typeof query>[number]>(
      CompiledQuery.raw(statement, [ids]),
    );
    lastEnded = found.then(noop, noop);
    const byId = new Map((await found).rows.map((row) => [row.version_id, row]));
    return ids.map((id) => byId.get(id));
  }

  const loader = new DataLoader(findAll, {
    cache: false,
    batchScheduleFn: (send) => void lastEnded.then(() => setImmediate(send)),
  });
  return async (accountId: string, versionId: string) => {
    const row = await loader.load(versionId);
    return row?.account_id === accountId ? row : undefined;
  };
}
