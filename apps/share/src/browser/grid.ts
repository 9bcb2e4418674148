import { thumbHashToAverageRGBA } from 'thumbhash';
import { ask, find } from './dom';

export type Tile = HTMLAnchorElement;
export type Grid = ReturnType<typeof followGrid>;

/** The next page is fetched when the end is this near, in heights of the window. */
const LOOK_AHEAD = '200%';

/** Until its thumbnail comes, a tile has the picture's colour. */
function tinted(tile: Tile): Tile {
  const { blur } = tile.dataset;
  if (!blur) return tile;
  const { r, g, b } = thumbHashToAverageRGBA(Uint8Array.from(atob(blur), (c) => c.charCodeAt(0)));
  tile.style.backgroundColor = `rgb(${[r, g, b].map((share) => Math.round(255 * share)).join()})`;
  return tile;
}

const tilesIn = (page: ParentNode) => [...page.querySelectorAll<Tile>('.tile')].map(tinted);

/** Adds the album's later pages to the grid as they come near. */
export function followGrid(element: HTMLElement) {
  const tiles = tilesIn(element);
  const more = document.querySelector<HTMLElement>('.more');
  let loading: Promise<boolean> | undefined;

  const nearEnd = new IntersectionObserver(
    (entries) => entries.some((entry) => entry.isIntersecting) && void loadMore(),
    { rootMargin: `${LOOK_AHEAD} 0px` },
  );

  async function append(footer: HTMLElement): Promise<boolean> {
    const link = find<HTMLAnchorElement>(footer, 'a');
    const text = await ask(link.href)
      .then((reply) => reply.text())
      .catch(() => undefined);
    find(footer, '[role=alert]').hidden = text !== undefined;
    if (text === undefined) return false;

    const page = new DOMParser().parseFromString(text, 'text/html');
    const added = tilesIn(page);
    tiles.push(...added);
    element.append(...added);
    nearEnd.unobserve(footer);
    const next = page.querySelector('.more a')?.getAttribute('href');
    if (next) {
      link.href = next;
      nearEnd.observe(footer);
    } else {
      footer.remove();
    }
    return true;
  }

  /** Resolves to whether a page came. */
  async function loadMore(): Promise<boolean> {
    if (!more?.isConnected) return false;
    return (loading ??= append(more).finally(() => (loading = undefined)));
  }

  if (more) {
    nearEnd.observe(more);
    find(more, 'a').addEventListener('click', (event) => {
      event.preventDefault();
      void loadMore();
    });
  }

  return {
    element,
    tiles,
    loadMore,
    /** The album may have grown or shrunk since the page counted it. */
    count: () =>
      more?.isConnected ? Math.max(Number(element.dataset.count), tiles.length + 1) : tiles.length,
  };
}

export const addressOf = (tile: Tile, rendition: string) => tile.href.replace(/file$/, rendition);
