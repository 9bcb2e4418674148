import type { Background } from '../../platform/types';

type Work = 'backup' | 'freeing';

const wanting = new WeakMap<Background, Set<Work>>();

/** The screen has one switch, and stays on for as long as any work wants it to. */
export function setScreenAwake(background: Background, work: Work, isWanted: boolean): void {
  const works = wanting.get(background) ?? new Set();
  wanting.set(background, works);
  const wasAwake = works.size > 0;
  works[isWanted ? 'add' : 'delete'](work);
  const isAwake = works.size > 0;
  if (isAwake !== wasAwake) background.keepScreenAwake(isAwake);
}
