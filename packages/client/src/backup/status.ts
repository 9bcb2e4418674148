/** Tells what the engine is doing, or why it is not. */
import type { Chore } from './chore';
import { networkPauseOf, refusalOf } from './conditions';
import { pauseReasonOf } from './faults';
import type { Queue } from './queue';
import type { BackupSettings, BackupStatus, NetworkKind, PauseReason, SourceAccess } from './types';
import type { Uploader } from './uploader';

interface EngineState {
  settings: BackupSettings;
  access: SourceAccess;
  network: NetworkKind;
  lacksWayHome: boolean;
  owesRecheck: boolean;
  queue: Queue;
  uploader: Uploader;
  scanning: Chore;
  rechecking: Chore;
}

function activityOf({ scanning, uploader, owesRecheck }: EngineState, isPaused: boolean) {
  if (!scanning.hasEnded) return 'starting';
  if (isPaused) return 'paused';
  if (uploader.isBusy()) return 'sending';
  return scanning.isRunning || owesRecheck ? 'scanning' : 'idle';
}

export function statusOf(state: EngineState): BackupStatus {
  const { settings, access, uploader, scanning } = state;
  const totals = state.queue.tally.read();
  const { heldFor, ...sending } = uploader.read();
  const refusal = refusalOf(settings, access);
  const networkPause = networkPauseOf(settings, state.network);
  const isAwayFromHome = state.lacksWayHome && !refusal && !networkPause;

  function findPause(): PauseReason | null {
    if (refusal) return refusal;
    if (scanning.fault?.code === 'PHOTO_ACCESS_DENIED') return 'photoAccess';
    if (totals.remainingCount === 0 && !state.owesRecheck) return null;
    const recheckFault = uploader.isBusy() ? null : state.rechecking.fault;
    const reason = networkPause ?? heldFor ?? (recheckFault && pauseReasonOf(recheckFault));
    return reason === 'unreachable' && isAwayFromHome ? 'awayFromHome' : reason;
  }

  const pauseReason = findPause();
  return {
    ...totals,
    ...sending,
    settings,
    access,
    activity: activityOf(state, pauseReason !== null),
    pauseReason,
    isAwayFromHome,
    scanFault: scanning.fault,
  };
}
