import type { Folder } from '../disks/folder';
import { paths } from '../disks/paths';
import {
  type CatalogKind,
  changeInName,
  furthestOf,
  type Line,
  LINE_SCHEMAS,
  namesOfKind,
  type Reach,
  soundLines,
} from './format';

const READ_BYTES = 128 * 1024;

export type CatalogCopy = Awaited<ReturnType<typeof openCopy>>;

/** How far a copy goes, whatever may be missing on the way. */
export interface Head {
  claims: Reach;
  at: number;
  schemaVersion: number;
}

/** A file in runs of whole lines. What the disk cannot read is left out. */
async function* runsOfLines(folder: Folder, path: string): AsyncGenerator<Buffer> {
  const file = await folder.open(path, 'r').catch(() => undefined);
  if (!file) return;
  try {
    const { size } = await file.stat();
    let unfinished: Buffer[] = [];
    for (let position = 0; position < size; position += READ_BYTES) {
      const bytes = await file.read(Buffer.allocUnsafe(READ_BYTES), 0, READ_BYTES, position).then(
        ({ buffer, bytesRead }) => buffer.subarray(0, bytesRead),
        () => Buffer.from('\n'),
      );
      const end = bytes.lastIndexOf('\n') + 1;
      if (end > 0) yield Buffer.concat([...unfinished, bytes.subarray(0, end)]);
      // No line holds a zero, so a stretch that was wiped does not pile up in memory.
      if (end > 0 || bytes.includes(0)) unfinished = [];
      unfinished.push(bytes.subarray(end));
    }
  } finally {
    await file.close();
  }
}

export async function firstOf<Item>(items: AsyncIterable<Item>): Promise<Item | undefined> {
  for await (const item of items) return item;
}

export const reachOf = (line: Line<'journal' | 'snapshot'>): Reach => ({
  ...('past' in line && line.past),
  [line.epoch]: line.change,
});

/** One disk's copy of an account's catalog. Nothing here writes. */
export async function openCopy(folder: Folder, accountId: string) {
  const all = (await folder.list(paths.catalog(accountId)).catch(() => undefined)) ?? [];
  const names = (kind: CatalogKind) => namesOfKind(all, kind);

  async function* lines<Kind extends CatalogKind>(kind: Kind, files = names(kind)) {
    for (const name of files) {
      for await (const run of runsOfLines(folder, paths.catalog(accountId, name))) {
        for (const line of soundLines(run)) {
          const { data } = LINE_SCHEMAS[kind].safeParse(line);
          if (data) yield data as Line<Kind>;
        }
      }
    }
  }

  /** An older one is there only if a crash kept it from being dropped. */
  const snapshotNames = names('snapshot').slice(-1);

  /** Reads no more than one journal file of each epoch to its end. */
  async function head(): Promise<Head> {
    const lastFiles = new Map<string, string>();
    for (const name of names('journal')) {
      const first = await firstOf(lines('journal', [name]));
      if (first) lastFiles.set(first.epoch, name);
    }
    const found: Head = { claims: {}, at: 0, schemaVersion: 0 };
    const add = (line: Line<'journal' | 'snapshot'>) => {
      found.claims = furthestOf(found.claims, reachOf(line));
      found.at = Math.max(found.at, line.at);
      found.schemaVersion = Math.max(found.schemaVersion, line.schemaVersion);
    };
    const page = await firstOf(lines('snapshot', snapshotNames));
    if (page) add(page);
    for await (const line of lines('journal', [...lastFiles.values()])) add(line);
    return found;
  }

  const lastNamed = Math.max(
    0,
    ...[...snapshotNames, ...names('journal').slice(-1)].map(changeInName),
  );
  return { snapshotNames, lastNamed, lines, head };
}
