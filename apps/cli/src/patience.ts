import { setTimeout } from 'node:timers/promises';
import type { MediaStore } from '@hearthroll/client';
import { hasErrorCode } from '@hearthroll/contracts';

const OUTAGE_LIMIT_MS = 30_000;
const PROBE_INTERVAL_MS = 500;
/** How often one piece of work is tried while the device itself answers. */
export const MAX_TRIES = 3;

/** Resolves true once the device answers again, or false if the outage outlasts a brief drop. */
export async function deviceReturns(media: MediaStore): Promise<boolean> {
  const giveUpAtMs = Date.now() + OUTAGE_LIMIT_MS;
  while (Date.now() < giveUpAtMs) {
    await setTimeout(PROBE_INTERVAL_MS);
    try {
      await media.describe();
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'DEVICE_UNREACHABLE')) return false;
    }
  }
  return false;
}

export class DeviceGoneError extends Error {
  override readonly message = 'The device stopped answering.';
}

/** Whether the next file would fail in the same way. */
export const stopsAllWork = (error: unknown): boolean =>
  error instanceof DeviceGoneError ||
  hasErrorCode(error, 'SIGNED_OUT', 'DEVICE_MISMATCH', 'DEVICE_FULL', 'NO_SOUND_DISK');

/** Tries `work` again after a brief drop of the network or a restart of the device. */
export async function ridingOutDrops<Result>(media: MediaStore, work: () => Promise<Result>) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await work();
    } catch (error) {
      if (!hasErrorCode(error, 'DEVICE_UNREACHABLE') || tries === MAX_TRIES) throw error;
      if (!(await deviceReturns(media))) throw new DeviceGoneError();
    }
  }
}
