import type { BackupStatus, PauseReason } from '@hearthroll/client';
import { sumBy } from 'es-toolkit';

const LAUNCH_GRACE_MS = 2500;
const FLICKER_MS = 700;
const RECONNECTING_MS = 15_000;
/** A step from one Wi-Fi network to the next is over sooner. */
export const AWAY_GRACE_MS = 2500;

/** With nothing left to send: how much of the phone that covers. */
const SETTLED = [
  'complete',
  'empty',
  'withoutVideos',
  'chosenAlbums',
  'noAlbums',
  'limitedAccess',
] as const;

export type BackupState =
  | (typeof SETTLED)[number]
  | PauseReason
  | 'checking'
  | 'scanFailed'
  | 'sending'
  | 'reconnecting'
  | 'faulted'
  | 'inCloud';

/** The one thing that is most worth saying about the backup. Only `complete` says all is safe. */
export function stateOf(status: BackupStatus): BackupState {
  const { settings, activity, remainingCount, faulted, inCloudCount } = status;
  if (status.pauseReason) return status.pauseReason;
  if (status.scanFault && status.active.length === 0) return 'scanFailed';
  if (remainingCount > faulted.length + inCloudCount) return 'sending';
  if (faulted.length > 0) return 'faulted';
  if (inCloudCount > 0) return 'inCloud';
  if (activity !== 'idle') return 'checking';
  if (settings.albumIds?.length === 0) return 'noAlbums';
  if (status.access.level === 'limited') return 'limitedAccess';
  if (settings.albumIds) return 'chosenAlbums';
  if (!settings.includeVideos) return 'withoutVideos';
  return status.doneCount > 0 ? 'complete' : 'empty';
}

/** How far this round has come, from 0 to 1. */
export function fractionOf({ roundDoneCount, remainingCount, active }: BackupStatus): number {
  const underWay = sumBy(active, ({ step, fraction }) => (step === 'sending' ? fraction : 0));
  return (roundDoneCount + underWay) / (roundDoneCount + remainingCount || 1);
}

/**
 * What to show next on the way from one state to another, and how long the new state must have
 * lasted by then. Passing troubles and quick scans go unmentioned, but a line that says nothing is
 * left never outlives the truth.
 */
export function nextStep(shown: BackupState, actual: BackupState): [BackupState, afterMs: number] {
  const isSettled = SETTLED.some((state) => state === shown);
  const patienceMs = { checking: LAUNCH_GRACE_MS, sending: FLICKER_MS }[shown as string] ?? 0;
  switch (actual) {
    case shown:
      return [shown, 0];
    case 'checking':
      return [actual, isSettled ? FLICKER_MS : 0];
    case 'noNetwork':
    case 'waitingForWifi':
      return [actual, patienceMs];
    case 'awayFromHome':
      return shown === 'reconnecting' ? [actual, AWAY_GRACE_MS] : ['reconnecting', patienceMs];
    case 'unreachable':
      return shown === 'reconnecting' ? [actual, RECONNECTING_MS] : ['reconnecting', patienceMs];
    default:
      return [actual, 0];
  }
}
