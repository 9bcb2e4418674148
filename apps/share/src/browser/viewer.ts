import PhotoSwipe from 'photoswipe';
import type { Words } from '../words/en';
import { find } from './dom';
import type { Grid } from './grid';
import { supplySlides } from './slides';

const LOOK_AHEAD_TILES = 10;
const OPEN = 'viewer';

function addControls(viewer: PhotoSwipe, grid: Grid, controls: HTMLElement): void {
  const download = find<HTMLAnchorElement>(controls, 'a');
  const previous = find<HTMLButtonElement>(controls, '.previous');
  const next = find<HTMLButtonElement>(controls, '.next');
  const write = (selector: string, text = '') => (find(controls, selector).textContent = text);
  previous.onclick = () => viewer.prev();
  next.onclick = () => viewer.next();
  find(controls, '.close').onclick = () => viewer.close();

  viewer.on('change', () => {
    const { currIndex } = viewer;
    const tile = grid.tiles[currIndex];
    write('.day', tile?.dataset.day);
    write('.name', tile?.dataset.name);
    write('small', tile?.dataset.size);
    write('.place', `${currIndex + 1} / ${grid.count()}`);
    Object.assign(download, { href: tile?.href ?? '', hidden: !tile });
    previous.disabled = currIndex === 0;
    next.disabled = currIndex >= grid.count() - 1;
  });
}

/** Fetches pages ahead of the viewer, and has it close on the tile that it has reached. */
function keepGridAlong(viewer: PhotoSwipe, grid: Grid, words: Words['viewer']): void {
  async function loadMore(): Promise<void> {
    const firstNew = grid.tiles.length;
    if (await grid.loadMore()) {
      for (let index = firstNew; index <= viewer.currIndex + 2; index++)
        viewer.refreshSlideContent(index);
    } else if (viewer.currIndex >= firstNew) {
      viewer.currSlide?.content.element?.querySelector('.note')?.replaceChildren(words.failed);
    }
  }
  viewer.on('change', () => {
    grid.tiles[viewer.currIndex]?.scrollIntoView({ block: 'nearest' });
    if (viewer.currIndex + LOOK_AHEAD_TILES >= grid.tiles.length) void loadMore();
  });
  viewer.on('destroy', () => setTimeout(() => grid.tiles[viewer.currIndex]?.focus()));
}

/** The phone's Back closes the viewer, rather than leaving the album. */
function closeOnBack(viewer: PhotoSwipe): void {
  const close = () => viewer.close();
  if (history.state !== OPEN) history.pushState(OPEN, '');
  addEventListener('popstate', close);
  viewer.on('close', () => {
    removeEventListener('popstate', close);
    if (history.state === OPEN) history.back();
  });
}

export function openViewer(grid: Grid, index: number): void {
  const template = find<HTMLTemplateElement>(document, '#viewer');
  const words = JSON.parse(template.dataset.words ?? '') as Words['viewer'];
  const viewer = new PhotoSwipe({
    index,
    loop: false,
    bgOpacity: 1,
    returnFocus: false,
    clickToCloseNonZoomable: false,
    ...{ arrowPrev: false, arrowNext: false, close: false, counter: false, zoom: false },
    secondaryZoomLevel: ({ fit }) => 2.5 * fit,
  });
  supplySlides(viewer, grid, words);
  keepGridAlong(viewer, grid, words);
  closeOnBack(viewer);
  viewer.on('uiRegister', () =>
    viewer.ui?.registerElement({
      className: 'controls',
      appendTo: 'root',
      onInit(controls) {
        controls.append(template.content.cloneNode(true));
        addControls(viewer, grid, controls);
      },
    }),
  );
  viewer.init();
  viewer.element?.setAttribute('aria-label', document.title);
  viewer.element?.setAttribute('aria-modal', 'true');
}
