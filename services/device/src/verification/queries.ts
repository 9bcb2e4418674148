import { anyOf } from '../assets/writes';
import type { Database } from '../database/tables';

/** `damage_id` is set for a file of which no whole copy could be found. */
export function findFileRows(db: Database, fileIds: string[]) {
  return db
    .selectFrom('files')
    .leftJoin('damaged_files', 'damaged_files.id', 'files.id')
    .select(['files.id', 'files.hash_key', 'files.byte_size', 'files.sealed'])
    .select('damaged_files.id as damage_id')
    .where('files.id', '=', anyOf(fileIds))
    .execute();
}
