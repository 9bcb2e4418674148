import { dayOf, formatBytes, HOUR_MS, type SharedItem } from '@hearthroll/contracts';
import { html } from 'ghtml';
import { Duration } from 'luxon';
import type { Reader } from '../words/reader';
import { icon } from './icons';

function lengthOf(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  return Duration.fromObject({ seconds }).toFormat(durationMs < HOUR_MS ? 'm:ss' : 'h:mm:ss');
}

/** Without the script, a tile downloads its original. With it, the viewer reads the `data-` values. */
export function tile({ words, days }: Reader, albumPath: string, item: SharedItem): string {
  const path = `${albumPath}/${item.id}/${item.currentVersionId}`;
  const day = days.format(new Date(dayOf(item.takenAt)));
  const isVideo = item.kind === 'video';
  const picture =
    item.pictureState === 'ready'
      ? html`<img loading="lazy" src="${path}/thumbnail" alt="" />`
      : html`!${icon('picture')}<span class="name">${item.fileName}</span>`;
  const length = item.durationMs ? lengthOf(item.durationMs) : '';
  const kind = isVideo ? `${words.video} ${length}`.trim() : words.photo;
  const badge = isVideo ? html`<span class="length">!${icon('play')}${length}</span>` : '';
  return html`<a
    class="tile"
    href="${path}/file"
    aria-label="${kind}, ${day}, ${item.fileName}"
    data-kind="${item.kind}"
    data-name="${item.fileName}"
    data-day="${day}"
    data-size="${formatBytes(item.byteSize)}"
    data-width="${item.width}"
    data-height="${item.height}"
    data-blur="${item.thumbHash}"
    >!${picture}!${badge}</a
  >`;
}
