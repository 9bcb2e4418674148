import { sep } from 'node:path';
import { reasonOf } from '../../platform/files';

export type Tally = ReturnType<typeof createTally>;

/** Keeps account of an export's files, each once, however many assets share it. */
export function createTally(folder: string) {
  const hashesByName = new Map<string, string>();
  const leftOut = new Map<string, { path: string; reason: string; isFailure: boolean }>();
  let sentCount = 0;
  // `join` would fold `link/..` away, which names another folder.
  const pathOf = (name: string) => folder + sep + name;
  const leaveOut = (name: string, reason: string, isFailure: boolean) =>
    void leftOut.set(name, { path: pathOf(name), reason, isFailure });

  return {
    pathOf,
    skip: (name: string, reason: string) => leaveOut(name, reason, false),
    fail: (name: string, error: unknown, what = '') =>
      leaveOut(name, `${what} ${reasonOf(error)}`.trim(), true),

    stored(name: string, contentHash: string, wasSent: boolean): void {
      hashesByName.set(name, contentHash);
      if (wasSent) sentCount += 1;
    },
    /** As the file is now, which is not the manifest's if another program has changed it. */
    hashOf: (name: string) => hashesByName.get(name),

    result: () => ({
      sentCount,
      knownCount: hashesByName.size - sentCount,
      contentHashes: [...hashesByName.values()],
      leftOut: [...leftOut.values()],
    }),
  };
}
