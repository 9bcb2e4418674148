import type { Touched } from './turns';

/** What a disk that is catching up has taken and missed of the writes since it came back. */
export class Backlog {
  /** Files that it is known to hold as the other disk does. Only these are added to or moved. */
  readonly inStep = new Set<string>();
  readonly missed = new Set<string>();
  /** Whether it may have missed a write to any file at all. */
  isUnknown = true;

  miss(touched: Touched): void {
    if (!touched) this.isUnknown = true;
    for (const path of touched ?? []) {
      this.inStep.delete(path);
      this.missed.add(path);
    }
  }

  get isEmpty(): boolean {
    return !this.isUnknown && this.missed.size === 0;
  }
}
