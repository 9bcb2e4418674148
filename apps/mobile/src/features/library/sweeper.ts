import { clamp } from 'es-toolkit';
import { indexAt, indexNear, type Point } from './layout';
import type { Selection } from './selection';
import type { Viewport } from './viewport';

const EDGE_ZONE = 72;
const MAX_POINTS_PER_MS = 1.2;
/** After a stall the grid goes on from where it was, rather than leaping. */
const MAX_FRAME_MS = 50;

/** Points a millisecond: faster the deeper a finger is into either edge, and negative upwards. */
export function edgeSpeed(y: number, visibleHeight: number): number {
  const depth = (distance: number) => clamp(1 - distance / EDGE_ZONE, 0, 1) ** 2;
  return (depth(visibleHeight - y) - depth(y)) * MAX_POINTS_PER_MS;
}

export type Sweeper = ReturnType<typeof createSweeper>;

/** Turns a finger dragged over the grid into a selection, scrolling while it is near an edge. */
export function createSweeper(viewport: Viewport, selection: Selection) {
  let drag: { finger: Point; hasTravelled: boolean; index?: number } | null = null;
  let origin: Point = { x: 0, y: 0 };
  let frameRequest = 0;
  let holdsTouch = false;

  const inGrid = ({ x, y }: Point) => ({ x, y: y + viewport.offset.getState() });

  function cover(): void {
    if (!drag) return;
    const index = indexNear(viewport.state.getState().layout, inGrid(drag.finger));
    if (index !== undefined && index !== drag.index) selection.sweepTo(index);
    drag.index = index;
  }

  function scrollFrom(lastMs: number): void {
    frameRequest = requestAnimationFrame(() => {
      const nowMs = Date.now();
      const { visibleHeight } = viewport.state.getState();
      const speed = drag?.hasTravelled ? edgeSpeed(drag.finger.y, visibleHeight) : 0;
      if (speed !== 0) {
        const elapsedMs = clamp(nowMs - lastMs, 0, MAX_FRAME_MS);
        viewport.scrollTo(viewport.offset.getState() + speed * elapsedMs);
        cover();
      }
      scrollFrom(nowMs);
    });
  }

  return {
    /** True until just after a drag ends, since lifting the finger may also count as a tap. */
    holdsTouch: () => holdsTouch,

    /** A drag is recognised some way from where the finger came down. */
    touch: (point: Point): void => {
      if (!drag) origin = point;
    },

    begin: (point: Point): void => {
      const index = indexAt(viewport.state.getState().layout, inGrid(origin));
      if (drag || index === undefined || !selection.beginSweep(index)) return;
      drag = { finger: point, hasTravelled: false };
      holdsTouch = true;
      cover();
      scrollFrom(Date.now());
    },

    move: (point: Point): void => {
      if (!drag) return;
      drag.finger = point;
      drag.hasTravelled ||= Math.abs(point.y - origin.y) > EDGE_ZONE / 3;
      cover();
    },

    end: (): void => {
      cancelAnimationFrame(frameRequest);
      drag = null;
      setTimeout(() => (holdsTouch = drag !== null));
    },
  };
}
