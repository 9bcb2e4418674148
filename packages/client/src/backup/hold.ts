const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 2 * 60_000;

/**
 * A pause that only trying again can end. Its reason stands through each try until one gets
 * somewhere, so the status does not flicker while the cause lasts.
 */
export class Hold<Reason> {
  reason: Reason | null = null;
  private waitMs = FIRST_WAIT_MS;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private readonly onDue: () => void;

  constructor(onDue: () => void) {
    this.onDue = onDue;
  }

  get isWaiting(): boolean {
    return this.timer !== null;
  }

  begin(reason: Reason) {
    this.reason = reason;
    if (this.isWaiting) return;
    this.timer = setTimeout(() => {
      this.timer = null;
      this.onDue();
    }, this.waitMs);
    this.waitMs = Math.min(this.waitMs * 2, LONGEST_WAIT_MS);
  }

  skipWait() {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  lift() {
    this.skipWait();
    this.reason = null;
    this.waitMs = FIRST_WAIT_MS;
  }
}
