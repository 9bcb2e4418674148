/** A catalog file is a run of lines: a CRC-32 in hex, a space, and the JSON that it covers. */
import { crc32 } from 'node:zlib';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

const CHECKSUM_CHARS = 8;
const CHANGE_DIGITS = 16;

/** A row as PostgreSQL writes it in JSON. */
export type Row = { id: string } & Record<string, unknown>;
export type CatalogEntry = { table: string; put: Row } | { table: string; remove: string };

/** By epoch: the last change of an account that something holds. */
export type Reach = Record<string, number>;

const stampedEntries = z.object({
  schemaVersion: z.int(),
  epoch: z.string(),
  change: z.int(),
  /** Milliseconds since 1970. It rises with each line of an account, whatever the clock does. */
  at: z.number(),
  entries: z.custom<CatalogEntry[]>(Array.isArray),
});

export const LINE_SCHEMAS = {
  /** One committed transaction. Some change nothing, so `after` names the epoch's line before. */
  journal: stampedEntries.extend({ after: z.int() }),
  /** One page. Each says all about its snapshot, so that no line is needed to read another. */
  snapshot: stampedEntries.extend({
    past: z.record(z.string(), z.int()),
    /** Whatever no trail names has been as it is here, or absent, since then. */
    asOf: z.number(),
    page: z.int(),
    isLast: z.boolean(),
  }),
  /** What is kept of a journal's line while a disk is away: when which rows changed. */
  trail: z.object({ at: z.number(), keys: z.array(z.string()) }),
};

export type CatalogKind = keyof typeof LINE_SCHEMAS;
export type Line<Kind extends CatalogKind> = z.infer<(typeof LINE_SCHEMAS)[Kind]>;
/** What a journal's line and a snapshot's page have in common. */
export type Batch = Pick<z.infer<typeof stampedEntries>, 'schemaVersion' | 'entries'>;

export const idOf = (entry: CatalogEntry) => ('put' in entry ? entry.put.id : entry.remove);
export const keyOf = (entry: CatalogEntry) => `${entry.table}/${idOf(entry)}`;

const prefixOf = (json: string | Buffer) =>
  `${crc32(json).toString(16).padStart(CHECKSUM_CHARS, '0')} `;

const lineOf = (json: string) => Buffer.from(`${prefixOf(json)}${json}\n`);

export const encodeLine = (line: Line<CatalogKind>): Buffer => lineOf(JSON.stringify(line));

/** For entries that are JSON already: to parse and write them again is most of a snapshot's work. */
export function encodePage(page: Omit<Line<'snapshot'>, 'entries'>, entries: string[]): Buffer {
  const fields = JSON.stringify(page).slice(1, -1);
  // PostgreSQL passes on the white space of a `json` column.
  return lineOf(`{${fields},"entries":[${entries.join().replaceAll('\n', ' ')}]}`);
}

/** Every line that is neither torn nor damaged. */
export function* soundLines(bytes: Buffer): Generator<unknown> {
  for (let start = 0, end; (end = bytes.indexOf('\n', start)) !== -1; start = end + 1) {
    const jsonStart = start + CHECKSUM_CHARS + 1;
    const json = bytes.subarray(jsonStart, end);
    if (bytes.toString('latin1', start, jsonStart) !== prefixOf(json)) continue;
    const [, line] = attempt<unknown, Error>(() => JSON.parse(json.toString()));
    if (line) yield line;
  }
}

/** A snapshot is named for its last change, any other file for its first; names sort by age. */
export function catalogName(change: number, kind: CatalogKind): string {
  return `${String(change).padStart(CHANGE_DIGITS, '0')}.${kind}`;
}

export const changeInName = (name: string) => Number.parseInt(name, 10);

export function namesOfKind(names: string[], kind: CatalogKind): string[] {
  return names.filter((name) => name === catalogName(changeInName(name), kind)).sort();
}

export function furthestOf(...reaches: (Reach | undefined)[]): Reach {
  const furthest: Reach = {};
  for (const [epoch, change] of reaches.flatMap((reach) => Object.entries(reach ?? {}))) {
    furthest[epoch] = Math.max(change, furthest[epoch] ?? 0);
  }
  return furthest;
}

export function covers(reach: Reach, other: Reach): boolean {
  return Object.entries(other).every(([epoch, change]) => change <= (reach[epoch] ?? 0));
}
