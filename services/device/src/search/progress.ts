/** A backlog is counted again once this share of it is done, and reckoned in between. */
const RECOUNT_AFTER = 0.1;

/** How far one pass has got. Every event asks, and a count takes as long as the backlog is. */
export class Progress {
  finished = 0;
  #atLastCount = { finished: 0, remaining: 0 };

  async remaining(count: () => Promise<number>): Promise<number> {
    const { finished } = this;
    const last = this.#atLastCount;
    const doneSince = finished - last.finished;
    if (doneSince < RECOUNT_AFTER * last.remaining) return last.remaining - doneSince;
    const remaining = await count();
    this.#atLastCount = { finished, remaining };
    return remaining;
  }
}
