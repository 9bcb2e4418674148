import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { queryOnce } from '../database';
import type { TestDevice } from './device';

const TABLES_THAT_MENTION = `
  select table_name from information_schema.tables
  where table_type = 'BASE TABLE'
    and case when table_schema in ('public', 'graphile_worker') then query_to_xml(
      format('select t::text from %I.%I t', table_schema, table_name), false, false, ''
    )::text ~ $1 end
  order by 1`;

/** Every table, and every file on the disks and the boot medium, that has one of these words. */
export async function tracesOnDevice(device: TestDevice, words: string[]) {
  const rows = await queryOnce<{ table_name: string }>(device.databaseUrl, TABLES_THAT_MENTION, [
    words.join('|'),
  ]);
  const files = [];
  for (const root of [...device.diskDirs, device.stateDir]) {
    for (const entry of await readdir(root, { recursive: true, withFileTypes: true })) {
      if (!entry.isFile()) continue;
      const path = join(entry.parentPath, entry.name);
      const file = {
        path: relative(root, path),
        text: await readFile(path, 'latin1').catch(() => ''),
      };
      if (words.some((word) => (file.path + file.text).includes(word))) files.push(file);
    }
  }
  return { tables: rows.map((row) => row.table_name), files };
}
