import { isWithoutLocation } from '@hearthroll/client';
import { type Asset, DAY_MS, dayOf, type LocationResult } from '@hearthroll/contracts';
import { compact, uniq } from 'es-toolkit';
import { i18n } from '../../i18n';
import { formatDayTitle, formatOffset, formatTime, formatTimeSpan } from '../../utils/format';

/** The one value that all of them have. */
export function sharedBy<Value>(assets: Asset[], valueOf: (asset: Asset) => Value) {
  const values = uniq(assets.map(valueOf));
  return values.length === 1 ? values[0] : undefined;
}

export const describeMoment = (takenAt: string) =>
  `${formatDayTitle(takenAt)} · ${formatTime(takenAt)}`;

export function describeSpan(from: string, to: string): string {
  return dayOf(from) === dayOf(to)
    ? `${formatDayTitle(from)}\n${uniq([from, to].map(formatTime)).join(' – ')}`
    : `${formatDayTitle(from)} – ${formatDayTitle(to)}`;
}

/** To the minute, however many days it is. */
export function describeShift(shiftMs: number): string {
  if (shiftMs === 0) return i18n.t('corrections.takenAt.shiftHint');
  const days = Math.floor(Math.abs(shiftMs) / DAY_MS);
  const restMs = Math.abs(shiftMs) % DAY_MS;
  const span = compact([
    days && i18n.t('common.span.days', { count: days }),
    restMs && formatTimeSpan(restMs / 1000),
  ]).join(' ');
  return i18n.t(`corrections.takenAt.${shiftMs > 0 ? 'later' : 'earlier'}`, { span });
}

export const describeZone = (assets: Asset[]): string =>
  sharedBy(assets, ({ takenAt }) => formatOffset(takenAt)) ??
  i18n.t('corrections.takenAt.severalZones');

export function describePlace(asset: Asset): string {
  if (asset.lat !== null) return asset.placeName ?? i18n.t('corrections.place.unnamed');
  return i18n.t(
    isWithoutLocation(asset) ? 'corrections.place.isRemoved' : 'corrections.place.none',
  );
}

/** Names a file that stays as it was, and says why. */
export function describeShortfall(
  assets: Asset[],
  { failed }: LocationResult,
  words: 'notRemoved' | 'notRestored',
): string | undefined {
  const [first] = failed;
  if (!first) return undefined;
  const shortfall = i18n.t(`corrections.place.${words}`, {
    count: failed.length,
    name: assets.find(({ id }) => id === first.assetId)?.fileName,
    reason: i18n.t(`corrections.place.why.${first.code}`),
  });
  return failed.length < assets.length
    ? `${shortfall} ${i18n.t('corrections.place.restDone')}`
    : shortfall;
}
