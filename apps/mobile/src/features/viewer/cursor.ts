import type { Observable, TimelineItem } from '@hearthroll/client';
import { clamp, range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Items } from '../grid/asset-list';

/** Enough that the next part of the timeline is there before a quick thumb reaches it. */
const LOAD_AROUND = 16;
/** As many as the filmstrip shows to either side. */
const NEARBY = 6;

export interface CursorState {
  /** Pages turned since the viewer opened. Unlike `index`, it holds when the timeline shifts. */
  slot: number;
  index: number;
  count: number;
  /** Undefined until it is loaded. */
  item: TimelineItem | undefined;
  /** The open item and those around it, in order. */
  nearby: { slot: number; item: TimelineItem | undefined }[];
}

export interface Cursor {
  state: Observable<CursorState>;
  /** Follows the library's changes until the returned function is called. */
  follow(): () => void;
  turnTo: (slot: number) => void;
}

/** The viewer's place in a timeline that loads lazily, and that others change meanwhile. */
export function createCursor(library: Items, firstKey: string): Cursor {
  /**
   * The photo that the person chose, then each that stepped in when the one before it left.
   * The first still in the timeline is shown, which is how Undo brings a photo back into view.
   */
  let keys = [firstKey];

  function locate(slot: number, lastIndex: number): CursorState {
    const { count } = library.state.getState();
    const found = keys.map((key) => library.indexOf(key)).find((position) => position >= 0);
    const index = found ?? clamp(lastIndex, 0, Math.max(0, count - 1));
    const item = library.itemAt(index);
    if (found === undefined && item) keys.push(item.key);
    const nearby = range(Math.max(0, index - NEARBY), Math.min(count, index + NEARBY + 1)).map(
      (position) => ({ slot: slot + position - index, item: library.itemAt(position) }),
    );
    return { slot, index, count, item, nearby };
  }

  const state = createStore(() => locate(0, 0));

  function settle(slot: number, lastIndex: number) {
    const next = locate(slot, lastIndex);
    state.setState(next);
    if (next.count === 0) return;
    const first = Math.max(0, next.index - LOAD_AROUND);
    void library.load(first, Math.min(next.count - 1, next.index + LOAD_AROUND));
  }

  const stay = () => settle(state.getState().slot, state.getState().index);

  return {
    state,

    follow() {
      stay();
      return library.state.subscribe(stay);
    },

    turnTo(target) {
      const { slot, index } = state.getState();
      if (target === slot) return;
      keys = [];
      settle(target, index + target - slot);
    },
  };
}
