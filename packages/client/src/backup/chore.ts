import { faultOf } from './faults';
import { Hold } from './hold';
import type { JobFault } from './types';

/** Work that runs beside the uploads, one go at a time, and again later if it fails. */
export class Chore {
  hasEnded = false;
  private isRequested = false;
  private controller: AbortController | null = null;
  private readonly hold: Hold<JobFault>;
  private readonly work: (signal: AbortSignal) => Promise<void>;
  private readonly onChange: () => void;

  constructor(work: (signal: AbortSignal) => Promise<void>, onChange: () => void) {
    this.work = work;
    this.onChange = onChange;
    this.hold = new Hold(onChange);
  }

  /** Why the last go failed. */
  get fault(): JobFault | null {
    return this.hold.reason;
  }

  get isRunning(): boolean {
    return this.controller !== null;
  }

  /** Asking during a go brings one more after it, however often it is asked. */
  request() {
    this.isRequested = true;
    this.hold.skipWait();
  }

  /** Begins a requested go if `allowed`, and otherwise breaks off the one under way. */
  advance(allowed: boolean) {
    if (!allowed) this.interrupt();
    else if (this.isRequested && !this.isRunning && !this.hold.isWaiting) void this.go();
  }

  /** A go that is broken off stays requested. */
  interrupt() {
    this.hold.skipWait();
    this.isRequested ||= this.isRunning;
    this.controller?.abort();
    this.controller = null;
  }

  private async go() {
    const { signal } = (this.controller = new AbortController());
    this.isRequested = false;
    const fault = await this.work(signal).then(() => null, faultOf);
    if (signal.aborted) return;
    this.controller = null;
    this.hasEnded = true;
    if (fault) {
      this.hold.begin(fault);
      if (this.isRequested) this.hold.skipWait();
      this.isRequested = true;
    } else {
      this.hold.lift();
    }
    this.onChange();
  }
}
