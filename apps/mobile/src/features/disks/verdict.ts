import type { DiskHealth, DiskState } from '@hearthroll/contracts';

export const DISK_TONES = { ok: 'success', degraded: 'warning', failed: 'danger' } as const;

/** The gravest thing that two states say, and which disk it is about. */
export function warningOf(states: DiskState[]) {
  const fault = states.includes('ok') ? states.find((state) => state !== 'ok') : 'both';
  if (!fault) return null;
  const number = states.findIndex((state) => state !== 'ok') + 1;
  return { fault, number, tone: fault === 'degraded' ? 'warning' : 'danger' } as const;
}

/** The headline of Disk health. A disk that only has to catch up needs nothing of anyone. */
export function verdictOf({ disks, work }: DiskHealth) {
  const warning = warningOf(disks.map((disk) => disk.state));
  if (!warning) return { fault: 'none', number: 0, tone: 'success' } as const;
  if (work?.kind !== 'mirrorRebuild') return warning;
  const number = disks.findIndex((disk) => disk.problem === 'behind') + 1;
  return { fault: 'rebuilding', number, tone: 'warning' } as const;
}
