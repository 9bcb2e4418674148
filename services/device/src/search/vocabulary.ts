/** The words that mean the same in every library. */
import { searchLanguageSchema } from '@hearthroll/contracts';
import { once, range } from 'es-toolkit';
import { Info } from 'luxon';
import type { SEASONS } from './dates';
import { OBJECT_GROUPS, OBJECT_NAMES } from './things';
import { type Topic, withNames } from './topic';

const TYPE_NAMES = {
  favourite: 'favourites, favorite, fav, fave, starred | 收藏 | 收藏, 最愛, 喜好項目',
  video: 'videos, movie, film, clip | 视频, 录像 | 影片, 視頻, 錄影',
  selfie: 'selfies | 自拍 | 自拍',
  live: 'live photos, live, motion photo | 实况照片, 动态照片 | 原況照片, 動態相片',
  screenshot: 'screenshots, screen shot | 截屏, 截图, 屏幕截图 | 截圖, 螢幕截圖',
  panorama: 'panoramas, pano | 全景 | 全景',
  raw: 'RAW | RAW | RAW',
  edited: 'edited | 已编辑 | 已編輯',
  photo: 'photos, picture, pic, image, photograph | 照片, 图片 | 相片, 圖片',
};
export type MediaType = keyof typeof TYPE_NAMES;

const SEASON_NAMES: Record<(typeof SEASONS)[number], string> = {
  spring: 'spring | 春天, 春季 | 春天',
  summer: 'summer | 夏天, 夏季 | 夏天',
  autumn: 'autumn, fall | 秋天, 秋季 | 秋天',
  winter: 'winter | 冬天, 冬季 | 冬天',
};

function monthNames(): Record<string, string> {
  const [long, short] = [
    Info.months('long', { locale: 'en' }),
    Info.months('short', { locale: 'en' }),
  ];
  const chinese = Info.months('long', { locale: 'zh' });
  const namesOf = (at: number) =>
    `${long[at]}, ${short[at]?.replace('Sep', 'Sep, Sept')} | ${chinese[at]} | ${chinese[at]}`;
  return Object.fromEntries(range(12).map((at) => [at + 1, namesOf(at)]));
}

function topicOf(kind: Topic['kind'], names: string, facets: string[]): Topic {
  const byLanguage = names
    .split(' | ')
    .map((list) => list.split(', ').map((name) => name.charAt(0).toUpperCase() + name.slice(1)));
  return {
    kind,
    ...withNames(byLanguage.flat()),
    labelIn: (language) => byLanguage[searchLanguageSchema.options.indexOf(language)]?.[0] ?? '',
    meanings: facets.map((facet) => ({ facets: [facet] })),
  };
}

const topicsOf = (kind: Topic['kind'], prefix: string, names: Record<string, string>) =>
  Object.entries(names).map(([value, list]) => topicOf(kind, list, [`${prefix}/${value}`]));

export const vocabulary = once((): Topic[] => [
  ...topicsOf('thing', 'thing', OBJECT_NAMES),
  ...Object.entries(OBJECT_GROUPS).map(([names, classes]) =>
    topicOf(
      'thing',
      names,
      classes.map((name) => `thing/${name}`),
    ),
  ),
  ...topicsOf('type', 'type', TYPE_NAMES),
  ...topicsOf('date', 'month', monthNames()),
  ...topicsOf('date', 'season', SEASON_NAMES),
]);
