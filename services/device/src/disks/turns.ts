import { noop } from 'es-toolkit';

/** The files that a write touches. Undefined, it may touch any. */
export type Touched = readonly string[] | undefined;

export interface RepairTurn {
  /** Aborts once a write has touched the file, since what was read of it no longer holds. */
  signal: AbortSignal;
  /** Runs the repair's last, brief step, for which writes to the file wait. */
  land(step: () => Promise<unknown>): Promise<void>;
}

/** Keeps writes and repairs of one file apart. A write never waits for a copy: the repair yields. */
export class Turns {
  readonly #writes = new Set<{ touched: Touched; done: Promise<unknown> }>();
  readonly #repairs = new Map<string, { spoil(): void; landing?: Promise<unknown> }>();

  get isWriting(): boolean {
    return this.#writes.size > 0;
  }

  write<T>(touched: Touched, work: () => Promise<T>): Promise<T> {
    const landings = [];
    for (const [path, repair] of this.#repairs) {
      if (touched && !touched.includes(path)) continue;
      repair.spoil();
      if (repair.landing) landings.push(repair.landing);
    }
    const write = { touched, done: Promise.allSettled(landings).then(work) };
    this.#writes.add(write);
    return write.done.finally(() => this.#writes.delete(write));
  }

  /** What the writes that are under way touch. */
  underWay(): Touched[] {
    return [...this.#writes].map((write) => write.touched);
  }

  async repair<T>(path: string, work: (turn: RepairTurn) => Promise<T>): Promise<T | 'busy'> {
    const findSweeping = () => [...this.#writes].find((write) => !write.touched);
    for (let write; (write = findSweeping());) await write.done.catch(noop);
    const isWritten = this.underWay().some((touched) => touched?.includes(path));
    if (isWritten || this.#repairs.has(path)) return 'busy';

    const controller = new AbortController();
    const { signal } = controller;
    const spoil = () => controller.abort();
    this.#repairs.set(path, { spoil });
    try {
      return await work({
        signal,
        land: async (step) => {
          signal.throwIfAborted();
          const landing = step();
          this.#repairs.set(path, { spoil, landing });
          await landing;
        },
      });
    } catch (error) {
      if (signal.aborted) return 'busy';
      throw error;
    } finally {
      this.#repairs.delete(path);
    }
  }
}
