import type { TimelineItem } from '@hearthroll/client';
import { kindOfName } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { formatDate, formatDayTitle, formatDuration, formatTime } from '../../utils/format';
import { isVideo as isVideoItem } from '../pictures/item-facts';

/** The room, at the usual text size, that each form of a day's heading needs. */
const FULL_DAY_WIDTH = 92;
const SHORT_DAY_WIDTH = 64;

interface TileFacts {
  isVideo: boolean;
  durationMs: number | null;
  isLive: boolean;
  isRaw: boolean;
  isFavourite: boolean;
}

export function factsOf(item: TimelineItem): TileFacts {
  const { asset, local } = item;
  const isVideo = isVideoItem(item);
  const namedFiles = asset ? asset.parts : compact([local]);
  return {
    isVideo,
    durationMs: isVideo ? (asset?.durationMs ?? local?.durationMs ?? null) : null,
    isLive: asset?.hasMotion ?? false,
    isRaw: asset?.kind === 'raw' || namedFiles.some((file) => kindOfName(file.fileName) === 'raw'),
    isFavourite: asset?.favourite ?? false,
  };
}

/** `IMG_0042.MOV, Video 0:07, Saturday, December 9, 2023, 8:47 PM, Backed up` */
export function tileLabel(item: TimelineItem, t: TFunction): string {
  const { isVideo, durationMs, isLive, isRaw, isFavourite } = factsOf(item);
  return compact([
    (item.asset ?? item.local)?.fileName,
    isVideo && compact([t('library.video'), durationMs && formatDuration(durationMs)]).join(' '),
    isLive && t('library.live'),
    isRaw && t('library.raw'),
    isFavourite && t('library.favourite'),
    formatDate(item.takenAt),
    formatTime(item.takenAt),
    t(`library.state.${item.uploadState}`),
  ]).join(', ');
}

/** The longest name of a day that fits. The year is left to the month's heading above it. */
export function dayHeading(day: string, room: number, t: TFunction, now = new Date()): string {
  const date = new Date(`${day}T00:00:00Z`);
  if (room < SHORT_DAY_WIDTH) return String(date.getUTCDate());
  if (room < FULL_DAY_WIDTH) return t('library.dayShort', { date });
  const isThisYear = date.getUTCFullYear() === now.getFullYear();
  return isThisYear ? formatDayTitle(day, now) : t('library.day', { date });
}
