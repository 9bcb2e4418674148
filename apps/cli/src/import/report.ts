import { partition, sortBy } from 'es-toolkit';
import type { Terminal } from '../context';
import { printLine, summarise } from '../output';

export interface LeftOut {
  path: string;
  reason: string;
  /** False for what nobody would miss: something in a folder that is not a photo or video. */
  isFailure: boolean;
}

export const DELETED = 'It was deleted on the device. Add --restore-deleted to bring it back.';

/** In the order of their printing, which leaves the gravest in sight. */
const LABELS = [
  'Skipped',
  'No sidecar',
  'Shortened',
  'Broken sidecar',
  'Missing',
  'Not applied',
  'Not imported',
] as const;
type Label = (typeof LABELS)[number];

export type Report = ReturnType<typeof createReport>;

const counted = (count: number, noun: string, rest = '') => ({
  [`${noun}${count === 1 ? '' : 's'}${rest}`]: count,
});

/** Accounts for every file: each is counted once, and named unless it arrived or was read. */
export function createReport({ stdout, stderr }: Terminal, isDryRun: boolean) {
  const files = { sent: 0, known: 0, sidecars: 0, broken: 0, skipped: 0, failed: 0 };
  let lines: { label: Label; path: string; reason: string }[] = [];
  let hasFailed = false;

  function note(label: Label, path: string, reason: string) {
    lines.push({ label, path, reason });
    hasFailed ||= label === 'Not applied' || label === 'Not imported';
  }

  return {
    files,
    note,
    hasFailed: () => hasFailed,

    leaveOut({ path, reason, isFailure }: LeftOut) {
      files[isFailure ? 'failed' : 'skipped'] += 1;
      note(isFailure ? 'Not imported' : 'Skipped', path, reason);
    },

    noteBroken(path: string, reason: string) {
      files.broken += 1;
      note('Broken sidecar', path, reason);
    },

    async printNotes(only?: Label) {
      const [due, kept] = partition(lines, ({ label }) => label === (only ?? label));
      lines = kept;
      for (const line of sortBy(due, [({ label }) => LABELS.indexOf(label), 'path'])) {
        await printLine(stderr, `${line.label}: ${line.path}: ${line.reason}`);
      }
    },

    async printSummary(albumTitles: string[]) {
      if (albumTitles.length > 0) await printLine(stdout, `Albums: ${albumTitles.join(', ')}`);
      const summary = summarise({
        [isDryRun ? 'to import' : 'imported']: files.sent,
        'already on the device': files.known,
        ...counted(files.sidecars, 'sidecar', ' read'),
        ...counted(files.broken, 'broken sidecar'),
        skipped: files.skipped,
        'not imported': files.failed,
      });
      await printLine(stdout, isDryRun ? `${summary} Nothing was changed.` : summary);
    },
  };
}
