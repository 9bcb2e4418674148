import { type DeviceTask, HearthrollError, MAX_EDITS_UNDER_WAY } from '@hearthroll/contracts';
import { meanBy } from 'es-toolkit';
import type { OnProgress } from './render';

interface Work {
  accountId: string;
  percent: number;
  result?: Promise<unknown>;
}

/** The edits that are being made. Each goes on whether or not its caller is still waiting. */
export function createUnderWay() {
  const works = new Map<string, Work>();
  const listeners: (() => void)[] = [];
  const announce = () => listeners.forEach((listener) => listener());
  const worksOf = (accountId: string) =>
    [...works.values()].filter((work) => work.accountId === accountId);

  return {
    /** Joins the work with this key, or else begins it. */
    run<Result>(
      accountId: string,
      key: string,
      begin: (onProgress: OnProgress) => Promise<Result>,
    ) {
      const running = works.get(key)?.result;
      if (running) return running as Promise<Result>;
      if (worksOf(accountId).length >= MAX_EDITS_UNDER_WAY) {
        const message = `At most ${MAX_EDITS_UNDER_WAY} edits can be under way at once.`;
        throw new HearthrollError('TOO_MANY_EDITS', message);
      }
      const work: Work = { accountId, percent: 0 };
      works.set(key, work);
      work.result = begin((fraction) => {
        const percent = Math.min(99, Math.floor(100 * fraction));
        if (percent === work.percent) return;
        work.percent = percent;
        announce();
      }).finally(() => {
        works.delete(key);
        announce();
      });
      announce();
      return work.result as Promise<Result>;
    },

    tasksOf: async ({ accountId }: { accountId: string }): Promise<DeviceTask[]> => {
      const own = worksOf(accountId);
      if (own.length === 0) return [];
      const progress = Math.floor(meanBy(own, (work) => work.percent));
      return [{ id: 'edit', kind: 'edit', state: 'running', progress, remaining: own.length }];
    },

    onTasksChange: (listener: () => void) => void listeners.push(listener),
  };
}
