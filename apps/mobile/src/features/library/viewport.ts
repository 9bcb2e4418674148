import type { Library, TimelineItem } from '@hearthroll/client';
import { clamp, debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { anchorsAt, offsetKeeping, type Anchor } from './anchor';
import {
  indexNear,
  layOut,
  windowOf,
  type GridLayout,
  type GridWindow,
  type Point,
} from './layout';
import { columnsFor, USUAL_TILE_SIZE } from './zoom';

/** How far beyond the screen tiles are drawn, and how far their assets are loaded, in screens. */
const DRAWN_SCREENS = 0.75;
const LOADED_SCREENS = 2;
/** The scrubber loads a month only once it has rested there this long. */
const SCRUB_REST_MS = 250;
/** At launch only the screen itself is drawn, for this long or until someone scrolls. */
const WARM_UP_MS = 1000;

export interface Frame {
  width: number;
  height: number;
  fontScale: number;
  headerHeight: number;
  /** The height of what floats over the grid's lower end. */
  bottomInset: number;
  wantedTileSize: number;
}

export interface ViewportState extends GridWindow {
  layout: GridLayout;
  /** One for each of `tiles`; undefined where it is not loaded. */
  items: (TimelineItem | undefined)[];
  height: number;
  /** Less what floats over the lower end. */
  visibleHeight: number;
  contentHeight: number;
  /** A new object whenever the scroll view must be moved to `offset`. */
  jump: object | null;
}

export type Viewport = ReturnType<typeof createViewport>;

/** What the grid draws and loads at its scroll offset, and where that offset goes when things shift. */
export function createViewport(
  library: Library,
  first: Pick<Frame, 'width' | 'height'> & Partial<Frame>,
) {
  let frame: Frame = {
    fontScale: 1,
    headerHeight: 0,
    bottomInset: 0,
    wantedTileSize: USUAL_TILE_SIZE,
    ...first,
  };
  let { days } = library.state.getState();
  let layout = currentLayout();
  let anchors: Anchor[] = [];
  let jump: object | null = null;
  let drawnAt = 0;
  let drawnScreens = 0;
  let isScrubbing = false;
  let isFollowing = false;

  const offset = createStore(() => 0);
  const state = createStore(draw);
  const loadAtRest = debounce(load, SCRUB_REST_MS);
  const warmUp = debounce(() => {
    drawnScreens = DRAWN_SCREENS;
    show();
  }, WARM_UP_MS);

  function currentLayout(): GridLayout {
    return layOut(days, { ...frame, columns: columnsFor(frame.width, frame.wantedTileSize) });
  }

  function around(screens: number): GridWindow {
    const margin = isScrubbing ? 0 : screens * frame.height;
    return windowOf(layout, offset.getState() - margin, offset.getState() + frame.height + margin);
  }

  function draw(): ViewportState {
    drawnAt = offset.getState();
    const drawn = around(drawnScreens);
    const items = drawn.tiles.map(({ index }) => library.itemAt(index));
    return {
      ...drawn,
      layout,
      items,
      height: frame.height,
      visibleHeight: frame.height - frame.bottomInset,
      contentHeight: layout.height + frame.bottomInset,
      jump,
    };
  }

  function load(): void {
    const { tiles } = around(LOADED_SCREENS);
    const [first, last] = [tiles[0], tiles.at(-1)];
    if (isFollowing && first && last) void library.load(first.index, last.index);
  }

  function show(): void {
    state.setState(draw());
    if (isScrubbing) loadAtRest();
    else load();
  }

  function moveTo(y: number): void {
    const target = clamp(y, 0, Math.max(0, layout.height + frame.bottomInset - frame.height));
    if (Math.abs(target - offset.getState()) < 0.5) return;
    jump = {};
    offset.setState(target);
  }

  /** At the very top there is no anchor, so that new photos come into view. */
  function dropAnchors(): void {
    const y = offset.getState();
    const indexes = y < 1 ? [] : around(0).tiles.map(({ index }) => index);
    anchors = anchorsAt(library, layout, y, indexes);
  }

  function layOutAgain(): void {
    ({ days } = library.state.getState());
    layout = currentLayout();
    const y = offsetKeeping(library, layout, anchors) ?? offset.getState();
    // A pull past the top is left to spring back by itself.
    if (y >= 0 || anchors.length > 0) moveTo(y);
  }

  function catchUp(): void {
    if (library.state.getState().days !== days) layOutAgain();
    if (anchors[0]?.key === undefined) dropAnchors();
    show();
  }

  return {
    state,
    offset,

    /** Follows and loads the library until the returned function is called. */
    follow(): () => void {
      isFollowing = true;
      jump = {};
      catchUp();
      if (drawnScreens === 0) warmUp();
      const unsubscribe = library.state.subscribe(catchUp);
      return () => {
        isFollowing = false;
        warmUp.cancel();
        loadAtRest.cancel();
        unsubscribe();
      };
    },

    /** `focus` is the point on screen that should stay put; by default the first tile does. */
    reshape(change: Partial<Frame>, focus?: Point): void {
      const y = offset.getState();
      const focused = focus && indexNear(layout, { x: focus.x, y: y + focus.y });
      if (focused !== undefined) anchors = anchorsAt(library, layout, y, [focused]);
      frame = { ...frame, ...change };
      layOutAgain();
      if (focus) dropAnchors();
      show();
    },

    /** The scroll view has moved. */
    scrolled(y: number): void {
      if (!isFollowing || isScrubbing || Math.abs(y - offset.getState()) < 1) return;
      offset.setState(y);
      dropAnchors();
      warmUp.flush();
      if (Math.abs(y - drawnAt) >= layout.pitch) show();
    },

    scrollTo(y: number): void {
      moveTo(y);
      dropAnchors();
      show();
    },

    setScrubbing(scrubbing: boolean): void {
      isScrubbing = scrubbing;
      loadAtRest.cancel();
      show();
    },
  };
}
