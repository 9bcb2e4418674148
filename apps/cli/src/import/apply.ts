/** Tells the device what the sidecars said. It keeps that below whatever the user has changed. */
import { correctAssets, createAlbums, type Session } from '@hearthroll/client';
import { type Correction, MINUTE_MS } from '@hearthroll/contracts';
import { DeviceGoneError, ridingOutDrops } from '../patience';
import { reasonOf } from '../platform/files';
import type { SidecarTime } from '../sidecars/types';
import type { Arrival } from './delivery';
import type { Details } from './details';
import { pathOf } from './entry';
import { grouped } from './grouped';
import type { Report } from './report';

export interface Described {
  arrival: Arrival;
  details: Details;
}

function formatTime(time: SidecarTime): string {
  if (time.kind === 'instant') return new Date(time.epochMs).toISOString();
  return time.kind === 'zoned' ? time.takenAt : time.wallClock;
}

/** Google dates a file by its upload where it finds no date in it, though the device may. */
const isUploadTime = ({ time, uploadedMs = NaN }: Details) =>
  time?.kind === 'instant' && Math.abs(time.epochMs - uploadedMs) < MINUTE_MS;

function correctionsOf({ arrival, details }: Described): Correction[] {
  const { assetId, sha256: contentHash } = arrival;
  const { time, location: place, caption, favourite } = details;
  if (!assetId || !(time || place !== undefined || caption || favourite)) return [];
  const takenAt = time && formatTime(time);
  const overrules: Correction['overrules'] = isUploadTime(details)
    ? ['place']
    : ['takenAt', 'place'];
  return [{ assetId, contentHash, takenAt, place, caption, favourite, overrules }];
}

export async function applyDetails(session: Session, photos: Described[], report: Report) {
  let gone: DeviceGoneError | undefined;
  async function tell(subjects: string[], call: () => Promise<unknown>) {
    try {
      if (gone) throw gone;
      await ridingOutDrops(session.media, call);
    } catch (error) {
      if (error instanceof DeviceGoneError) gone = error;
      for (const subject of subjects) report.note('Not applied', subject, reasonOf(error));
    }
  }

  const corrected = photos.filter((photo) => correctionsOf(photo).length > 0);
  await tell(
    corrected.map(({ arrival }) => `The sidecar of ${pathOf(arrival.file)}`),
    () => correctAssets(session, 'sidecar', corrected.flatMap(correctionsOf)),
  );
  for (const [title, some] of grouped(photos, ({ details }) => details.albums)) {
    const hashes = some.map(({ arrival }) => arrival.sha256);
    await tell([`The album ${title}`], () => createAlbums(session).import(title, hashes));
  }
}
