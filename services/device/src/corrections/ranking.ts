/**
 * Which value shows: the user's, else one corrected in another program, else the file's own, else
 * a sidecar's, else a guess.
 */
import type { Asset } from '@hearthroll/contracts';
import zoneAt from '@photostructure/tz-lookup';
import type { TakenAt } from '../media';
import { firstZoneOf, formatTakenAt, inZone } from '../media/taken-at';
import { hasPoint } from '../places/place';
import type { SealedRows } from '../vault/sealed-rows';
import { overrulingValues } from './layers';
import { restatesPoint, restatesTime } from './restating';

type Details = SealedRows['assets'];

function uncorrectedPlace({ lat, lon, placeName = null, corrections }: Details) {
  const inFile = { lat, lon, placeName };
  if (!hasPoint(inFile)) return corrections?.sidecar?.place ?? null;
  const [place = inFile] = overrulingValues('place', corrections?.sidecar).filter(
    (each) => !each || !restatesPoint(each, inFile),
  );
  return place;
}

/** A place that the user chose has no say, so that choosing one never moves the photo in time. */
function zoneOf(details: Details) {
  const { hints, dating, corrections: { sidecar } = {} } = details;
  return firstZoneOf(
    dating?.time,
    hasPoint(details) ? zoneAt(details.lat, details.lon) : null,
    sidecar?.takenAt,
    sidecar?.place && zoneAt(sidecar.place.lat, sidecar.place.lon),
    hints.timeZone,
  );
}

function uncorrectedTakenAt(details: Details): TakenAt | undefined {
  const { dating, corrections: { sidecar } = {} } = details;
  const takenAt =
    dating?.isInFile &&
    overrulingValues('takenAt', sidecar).find((each) => !restatesTime(each, dating.time));
  if (takenAt) {
    // The file's offset was that of another day, or of the place where it was scanned.
    const place = uncorrectedPlace(details);
    const placeZone = place && zoneAt(place.lat, place.lon);
    return inZone(takenAt, firstZoneOf(placeZone, dating.time, details.hints.timeZone));
  }
  const time = dating?.isInFile ? dating.time : (sidecar?.takenAt ?? dating?.time);
  return time && inZone(time, zoneOf(details));
}

/** Undefined for an asset with no corrections. */
export function correctedTakenAt(details: Details): TakenAt | undefined {
  if (!details.corrections) return undefined;
  const time = details.corrections.user?.takenAt;
  return time ? inZone(time, zoneOf(details)) : uncorrectedTakenAt(details);
}

/** A version without its location shows no place but one that the user chose. */
export function correctedFields(
  details: Details,
  edit: Asset['edit'],
): Pick<Asset, 'lat' | 'lon' | 'placeName' | 'fileHasLocation' | 'caption' | 'uncorrected'> {
  const { user = {}, sidecar } = details.corrections ?? {};
  const cameWith = uncorrectedPlace(details);
  const isMoved = user.place !== undefined || edit?.withoutLocation === true;
  const place = isMoved ? user.place : cameWith;
  const takenAt = user.takenAt && uncorrectedTakenAt(details);
  return {
    ...(place ?? { lat: null, lon: null, placeName: null }),
    fileHasLocation: hasPoint(details) && !edit?.withoutLocation,
    caption: (user.caption ?? sidecar?.caption) || null,
    uncorrected: {
      ...(takenAt && { takenAt: formatTakenAt(takenAt) }),
      ...(isMoved && { place: cameWith }),
    },
  };
}
