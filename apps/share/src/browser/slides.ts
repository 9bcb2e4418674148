import { noop } from 'es-toolkit';
import type PhotoSwipe from 'photoswipe';
import type { SlideData } from 'photoswipe';
import type { Words } from '../words/en';
import { ask, find } from './dom';
import { addressOf, type Grid, type Tile } from './grid';
import { play } from './video';

/** The lower edge of a video, where a drag moves its seek bar and not the slide. */
const SEEK_BAR_PX = 72;

function slideOf(tile: Tile | undefined): SlideData {
  const thumbnail = tile?.querySelector('img');
  if (tile?.dataset.kind === 'video') return { type: 'video' };
  if (!tile || !thumbnail) return { type: 'note' };
  return {
    src: addressOf(tile, 'preview'),
    msrc: thumbnail.src,
    width: Number(tile.dataset.width),
    height: Number(tile.dataset.height),
    alt: tile.getAttribute('aria-label') ?? '',
    element: tile,
    thumbCropped: true,
  };
}

const noteOf = (textContent: string) =>
  Object.assign(document.createElement('p'), { className: 'note', role: 'status', textContent });

function videoOf(tile: Tile): HTMLVideoElement {
  const video = Object.assign(document.createElement('video'), {
    playsInline: true,
    preload: 'metadata',
  });
  if (tile.querySelector('img')) video.poster = addressOf(tile, 'preview');
  return video;
}

/** Tells the viewer what to show for each tile: a picture, a video, or why there is neither. */
export function supplySlides(viewer: PhotoSwipe, grid: Grid, words: Words['viewer']): void {
  let playing: AbortController | undefined;

  viewer.addFilter('numItems', grid.count);
  viewer.addFilter('itemData', (_, index) => slideOf(grid.tiles[index]));
  viewer.addFilter('placeholderSrc', (_, { data }) => data.msrc ?? false);
  viewer.addFilter('contentErrorElement', () => noteOf(words.failed));
  viewer.on('loadError', () => void ask(location.href, { method: 'HEAD' }).catch(noop));

  viewer.on('contentLoad', (event) => {
    const { content } = event;
    if (content.isImageContent()) return;
    event.preventDefault();
    const tile = grid.tiles[content.index];
    const stage = Object.assign(document.createElement('div'), {
      className: 'pswp__content stage',
    });
    if (tile && content.type === 'video') stage.append(videoOf(tile), noteOf(''));
    else stage.append(noteOf(tile ? words.noPicture : words.loading));
    content.element = stage;
  });

  viewer.on('contentActivate', ({ content: { element, index, type } }) => {
    playing?.abort();
    const tile = grid.tiles[index];
    if (type !== 'video' || !element || !tile) return;
    playing = new AbortController();
    const say = (text: string) => void (find(element, '.note').textContent = text);
    void play(find(element, 'video'), tile, { words, say, signal: playing.signal });
  });
  viewer.on('close', () => playing?.abort());

  viewer.on('pointerDown', (event) => {
    const { target, clientY } = event.originalEvent;
    const isPlayer = target instanceof HTMLVideoElement && target.controls;
    if (isPlayer && clientY > target.getBoundingClientRect().bottom - SEEK_BAR_PX)
      event.preventDefault();
  });
}
