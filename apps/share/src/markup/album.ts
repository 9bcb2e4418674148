import type { IncomingHttpHeaders } from 'node:http';
import { formatBytes, type SharedItem } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import { html } from 'ghtml';
import { pathOfFile } from '../page-files';
import { type Reader, readerOf } from '../words/reader';
import { frame, mark, notice } from './frame';
import { icon } from './icons';
import { tile } from './tile';

interface Totals {
  count: number;
  videoCount: number;
  byteSize: number;
  firstDay: string | null;
  lastDay: string | null;
}

/** One page of an album. */
export interface AlbumView {
  path: string;
  title: string;
  expiresAt: Date | null;
  /** On the first page only. */
  totals: Totals | null;
  items: SharedItem[];
  nextCursor: string | null;
}

/** A span rather than a date, since the reader's time zone is not known. */
function timeLeft({ language }: Reader, leftMs: number): string {
  const format = new Intl.RelativeTimeFormat(language);
  const minutes = Math.ceil(leftMs / 60_000);
  const hours = Math.round(minutes / 60);
  if (minutes < 120) return format.format(minutes, 'minute');
  return hours < 48 ? format.format(hours, 'hour') : format.format(Math.floor(hours / 24), 'day');
}

function summary({ words, days }: Reader, path: string, totals: Totals | null): string {
  if (!totals?.firstDay || !totals.lastDay) return '';
  const { count, videoCount } = totals;
  const kinds = compact([
    count > videoCount && words.photos(count - videoCount),
    videoCount > 0 && words.videos(videoCount),
  ]);
  return html`<p class="facts">
      <span>${days.formatRange(new Date(totals.firstDay), new Date(totals.lastDay))}</span>
      <span>${kinds.join(words.and)}</span>
    </p>
    <a class="button" href="${path}/album.zip">
      !${icon('download')} ${words.downloadAll} <small>${formatBytes(totals.byteSize)}</small>
    </a>`;
}

/** The viewer's controls, which the script lays over the pictures. */
function viewerControls({ words }: Reader): string {
  const button = (name: 'close' | 'next' | 'previous') =>
    html`<button class="round ${name}" aria-label="${words.viewer[name]}">!${icon(name)}</button>`;
  return html`<template id="viewer" data-words="${JSON.stringify(words.viewer)}">
    <div class="bar top">
      !${button('close')}
      <p class="caption" aria-live="polite">
        <b class="day"></b><span class="name" dir="auto"></span>
      </p>
      <span class="place"></span>
    </div>
    <div class="bar bottom">
      !${button('previous')}
      <a class="button"
        >!${icon('download')} <span>${words.download} <small></small></span
      ></a>
      !${button('next')}
    </div>
  </template>`;
}

function grid(reader: Reader, { path, items, totals, nextCursor }: AlbumView): string {
  const { words } = reader;
  if (items.length === 0) {
    return notice('picture', html`<h2>${words.empty.title}</h2>`, words.empty.message);
  }
  const more = html`<div class="more">
    <p role="alert" hidden>${words.moreFailed}</p>
    <a class="button quiet" rel="next" href="${path}?cursor=${nextCursor}">${words.showMore}</a>
  </div>`;
  return html`<div class="grid" data-count="${totals?.count}">
      !${items.map((item) => tile(reader, path, item))}
    </div>
    !${nextCursor ? more : ''} !${viewerControls(reader)}
    <script defer src="${pathOfFile('script')}"></script>`;
}

export function albumPage(view: AlbumView, headers: IncomingHttpHeaders, nowMs: number): string {
  const reader = readerOf(headers);
  const { words } = reader;
  const left = view.expiresAt && timeLeft(reader, view.expiresAt.getTime() - nowMs);
  const expiry = left && html`<p class="expiry">!${icon('clock')} ${words.expires(left)}</p>`;
  return frame(
    reader,
    view.title,
    html`<header>
        <p class="sender">!${mark} ${words.sharedAlbum}</p>
        <h1 dir="auto">${view.title}</h1>
        !${summary(reader, view.path, view.totals)} !${expiry}
      </header>
      <main>!${grid(reader, view)}</main>`,
  );
}
