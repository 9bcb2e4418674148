import { sep } from 'node:path';
import { reasonOf } from '../../platform/files';
import type { LeftOut, Report } from '../report';
import type { OwnExport } from './contents';

export type Tally = ReturnType<typeof createTally>;

const FORMER = 'It had left the library before the last export. Name it to import it anyway.';

/** Keeps account of an export's files, each once, however many assets share it. */
export function createTally({ folder, manifests, files, found }: OwnExport, report: Report) {
  const hashesByName = new Map<string, string>();
  const sentNames = new Set<string>();
  const leftOut = new Map<string, LeftOut>();
  const brokenSidecars = new Map<string, string>();
  // `join` would fold `link/..` away, which names another folder.
  const pathOf = (name: string) => folder + sep + name;
  const isSettled = (name: string) =>
    hashesByName.has(name) || leftOut.has(name) || brokenSidecars.has(name);
  const leaveOut = (name: string, reason: string, isFailure: boolean) =>
    void leftOut.set(name, { path: pathOf(name), reason, isFailure });
  const skip = (name: string, reason: string) => leaveOut(name, reason, false);
  const fail = (name: string, error: unknown) => leaveOut(name, reasonOf(error), true);

  function countWhatIsNeverSent(): void {
    report.files.sidecars += manifests.length;
    for (const [name, claim] of found) {
      if (isSettled(name)) continue;
      if (claim.kind === 'sidecar') report.files.sidecars += 1;
      if (claim.kind === 'former') skip(name, FORMER);
      if (claim.kind !== 'repeat') continue;
      if (hashesByName.has(claim.repeats)) report.files.known += 1;
      else skip(name, `It was made from ${claim.repeats}, which was left out.`);
    }
  }

  return {
    pathOf,
    skip,
    fail,
    broken: (name: string, error: unknown) => void brokenSidecars.set(name, reasonOf(error)),
    notApplied: (subject: string, error: unknown) =>
      report.note('Not applied', subject, reasonOf(error)),

    failTheRest(error: unknown): void {
      for (const { name } of files) if (!isSettled(name)) fail(name, error);
    },

    stored(name: string, contentHash: string, wasSent: boolean): void {
      hashesByName.set(name, contentHash);
      if (wasSent) sentNames.add(name);
    },
    /** As the file is now, which is not the manifest's if another program has changed it. */
    hashOf: (name: string) => hashesByName.get(name),

    /** Puts every file in the report. Returns the hashes of those that are on the device. */
    close(): string[] {
      countWhatIsNeverSent();
      report.files.sent += sentNames.size;
      report.files.known += hashesByName.size - sentNames.size;
      for (const [name, reason] of brokenSidecars) report.noteBroken(pathOf(name), reason);
      for (const [name, file] of leftOut) {
        const label = file.isFailure ? 'Not imported' : 'Skipped';
        if (hashesByName.has(name)) report.note(label, `A copy of ${file.path}`, file.reason);
        else report.leaveOut(file);
      }
      return [...hashesByName.values()];
    },
  };
}
