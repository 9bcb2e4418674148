/** A catalog file is a run of lines: a CRC-32 in hex, a space, and the JSON that it covers. */
import { crc32 } from 'node:zlib';

const CHECKSUM_CHARS = 8;
const CHANGE_DIGITS = 16;

export type CatalogEntry = { table: string; put: object } | { table: string; remove: string };

/** One committed transaction. */
export interface JournalLine {
  change: number;
  entries: CatalogEntry[];
}

export type SnapshotLine =
  { schemaVersion: number; change: number } | { entries: CatalogEntry[] } | { entryCount: number };

const checksumOf = (json: string) => crc32(json).toString(16).padStart(CHECKSUM_CHARS, '0');

export function encodeLine(line: JournalLine | SnapshotLine): Buffer {
  const json = JSON.stringify(line);
  return Buffer.from(`${checksumOf(json)} ${json}\n`);
}

/** The lines before the first one that is torn or damaged. */
export function* soundLines<Line extends JournalLine | SnapshotLine>(
  file: Buffer,
): Generator<Line> {
  for (let start = 0, end; (end = file.indexOf('\n', start)) !== -1; start = end + 1) {
    const line = file.toString('utf8', start, end);
    const json = line.slice(CHECKSUM_CHARS + 1);
    if (!json || !line.startsWith(`${checksumOf(json)} `)) return;
    yield JSON.parse(json) as Line;
  }
}

/** A journal is named for its first change, a snapshot for its last; names sort by age. */
export function catalogName(change: number, kind: 'journal' | 'snapshot'): string {
  return `${String(change).padStart(CHANGE_DIGITS, '0')}.${kind}`;
}

export function isCatalogName(name: string): boolean {
  return /^\d+\.(journal|snapshot)$/.test(name);
}
