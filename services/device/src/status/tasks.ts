import type { DeviceTask } from '@hearthroll/contracts';
import { groupBy } from 'es-toolkit';
import type { Feature } from '../feature';

export type Tasks = ReturnType<typeof allTasks>;

/** What In progress shows of the device: its work for everyone, and for the one account. */
export function allTasks(features: Feature[]) {
  return {
    async tasksOf(account: { accountId: string }) {
      const all: DeviceTask[] = [];
      // One after another, so that work which passes on to a later feature is seen at either.
      for (const feature of features) all.push(...((await feature.tasksOf?.(account)) ?? []));
      // Where two features work at one task, it is shown as the one that is further behind.
      return Object.values(groupBy(all, (task) => task.id)).map((parts) =>
        parts.reduce((shown, part) => (part.remaining > shown.remaining ? part : shown)),
      );
    },
    newsOf: (account: { accountId: string }) =>
      Promise.all(features.flatMap((feature) => feature.newsOf?.(account) ?? [])),
    onChange(listener: (accountId?: string) => void): void {
      for (const feature of features) feature.onTasksChange?.(listener);
    },
  };
}
