import { basename } from 'node:path';
import { kindOfName } from '@hearthroll/contracts';
import { reasonOf } from '../platform/files';
import { classify } from './classify';
import { type Entry, type MediaEntry, pathOf } from './entry';
import type { LeftOut } from './report';

export type Sorter = ReturnType<typeof createSorter>;

/** Puts each file that a scan meets on one of three piles. */
export function createSorter(onFound: (count: number) => void) {
  const media: MediaEntry[] = [];
  const sidecars: Entry[] = [];
  const leftOut: LeftOut[] = [];

  function unreadable(path: string, error: unknown, isWanted = false) {
    const isFailure = isWanted || kindOfName(basename(path)) !== undefined;
    leftOut.push({ path, reason: reasonOf(error), isFailure });
  }

  async function visitFile(entry: Entry): Promise<void> {
    const verdict = await classify(entry);
    if ('reason' in verdict) {
      leftOut.push({ path: pathOf(entry), ...verdict, isFailure: entry.found === 'named' });
    } else if (verdict.kind === 'sidecar') {
      sidecars.push(entry);
    } else {
      onFound(media.push({ ...entry, kind: verdict.kind }));
    }
  }

  return { media, sidecars, leftOut, unreadable, visitFile };
}
