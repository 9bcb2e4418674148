import { type Asset, captionSchema, type Correction } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { Sidecar, SidecarTime } from '../../sidecars/types';
import { isAsWritten } from '../../sidecars/xmp-write';
import { type AssetRecord, originalOf } from '../../export/manifest';
import { SIDECAR_ENDING } from '../../export/names';
import { readSidecar } from '../details';
import { lookAt } from '../entry';
import type { Tally } from './tally';

/** About a metre. Programs round the coordinates that they write back. */
const SAME_PLACE_DEGREES = 1e-5;

/** A time with no zone keeps the one that the photo had. */
function takenAtOf(time: SidecarTime, before: string): string {
  if (time.kind === 'zoned') return time.takenAt;
  if (time.kind === 'local') return time.wallClock + before.slice(-6);
  return new Date(time.epochMs).toISOString();
}

/** A sidecar that is older than the manifest may be out of date, so it only fills gaps. */
function overlay(record: AssetRecord, sidecar: Sidecar, isNewer: boolean): AssetRecord {
  const { place, uncorrected } = record;
  const changed = { ...record, uncorrected: { ...uncorrected } };
  changed.favourite ||= sidecar.favourite === true;
  if (isNewer || !record.caption) {
    changed.caption = captionSchema.safeParse(sidecar.caption).data ?? record.caption;
  }

  const takenAt = sidecar.time && takenAtOf(sidecar.time, record.takenAt);
  if (isNewer && takenAt && Math.abs(Date.parse(takenAt) - Date.parse(record.takenAt)) >= 1000) {
    changed.takenAt = takenAt;
    changed.uncorrected.takenAt ??= record.takenAt;
  }

  const { location } = sidecar;
  if (!location) return changed;
  const isMoved = place
    ? isNewer && Math.hypot(place.lat - location.lat, place.lon - location.lon) > SAME_PLACE_DEGREES
    : uncorrected.place === undefined;
  if (isMoved) {
    changed.place = location;
    changed.uncorrected = { place: place ?? null, ...changed.uncorrected };
  }
  return changed;
}

/** The record, with what another program has put in the sidecar of the file that shows. */
export async function withChangedSidecar(record: AssetRecord, writtenAtMs: number, tally: Tally) {
  const rendered = record.files.find(({ role }) => role === 'rendered');
  const name = (rendered?.name ?? record.shows ?? originalOf(record).name) + SIDECAR_ENDING;
  const found = await lookAt(tally.pathOf(name), 'inside').catch(noop);
  if (!found?.stats.isFile()) return record;
  try {
    const sidecar = await readSidecar(found.entry, (bytes) => isAsWritten(bytes.toString()));
    return overlay(record, sidecar, found.stats.mtimeMs > writtenAtMs);
  } catch (error) {
    tally.broken(name, error);
    return record;
  }
}

/** What the asset came with goes in as a sidecar's, so that a correction can still be undone. */
export function correctionsOf(
  { takenAt, place, uncorrected, caption, favourite, isUnread }: AssetRecord,
  target: Pick<Correction, 'assetId' | 'contentHash'>,
  correctedHere: Asset['uncorrected'] = {},
): { sidecar: Correction; user?: Correction } {
  const isDue = (key: keyof typeof uncorrected) =>
    uncorrected[key] !== undefined && correctedHere[key] === undefined;
  const own = {
    ...(isDue('takenAt') && { takenAt }),
    ...(isDue('place') && { place: place ?? null }),
  };
  return {
    sidecar: {
      ...target,
      takenAt,
      place,
      ...uncorrected,
      caption,
      favourite,
      overrules: isUnread ? ['place'] : ['takenAt', 'place'],
    },
    user: Object.keys(own).length > 0 ? { ...target, ...own } : undefined,
  };
}
