import { DISK_CHECK_DAYS } from '@hearthroll/contracts';
import { mapValues, throttle } from 'es-toolkit';
import type { Context } from '../context';
import { daysBefore } from '../days';
import { writeLabel } from '../disks/labels';
import type { Mender } from './mender';
import type { HealthRecord } from './record';
import { type OnProgress, sweep } from './sweep';

const SAVE_EVERY_MS = 60_000;

export function nextCheckAt({ data }: HealthRecord): Date {
  return daysBefore(data.lastCheck?.endedAtMs ?? data.sinceMs, -DISK_CHECK_DAYS);
}

export function planCheck({ data }: HealthRecord) {
  const errorsBefore = { ...data.errorCounts };
  return (data.check = { after: '', fileCount: 0, mendedCount: 0, errorsBefore });
}

/** The scrub: reads every copy of every file, and mends the bad ones. It goes on where it stopped. */
export async function runCheck(
  context: Context,
  mender: Mender,
  record: HealthRecord,
  options: { signal: AbortSignal; onProgress: OnProgress },
): Promise<void> {
  const { deviceId, mirror, log, now } = context;
  const { pair } = mirror;
  const { data } = record;
  const check = data.check ?? planCheck(record);
  const saveSoon = throttle(() => void record.save(), SAVE_EVERY_MS);
  try {
    saveSoon();
    const folders = sweep(context, mender, { ...options, isThorough: true, after: check.after });
    for await (const { place, fileCount, mendedCount, errors } of folders) {
      check.after = place;
      check.fileCount += fileCount;
      check.mendedCount += mendedCount;
      for (const error of errors) log.fault('The check left something as it was', error);
      saveSoon();
    }
    await pair.checkLabels();
    options.signal.throwIfAborted();
    for (const disk of pair.working) {
      await pair.attempt(disk, () => writeLabel(disk.folder, deviceId, disk.diskId ?? ''));
    }

    const { fileCount, mendedCount, errorsBefore } = check;
    data.lastCheck = { fileCount, mendedCount, endedAtMs: now() };
    data.errorCounts = mapValues(data.errorCounts, (count, id) => count - (errorsBefore[id] ?? 0));
    data.check = null;
  } finally {
    saveSoon.cancel();
    await record.save();
  }
}
