import { groupBy } from 'es-toolkit';
import type { Feature } from '../feature';

export type Tasks = ReturnType<typeof allTasks>;

/** What In progress shows of the device: its work for everyone, and for the one account. */
export function allTasks(features: Feature[]) {
  return {
    async tasksOf(account: { accountId: string }) {
      const lists = await Promise.all(features.map(async (feature) => feature.tasksOf?.(account)));
      const all = lists.flatMap((tasks) => tasks ?? []);
      // Where two features work at one task, it is shown as the one that is further behind.
      return Object.values(groupBy(all, (task) => task.id)).map((parts) =>
        parts.reduce((shown, part) => (part.remaining >= shown.remaining ? part : shown)),
      );
    },
    newsOf: (account: { accountId: string }) =>
      Promise.all(features.flatMap((feature) => feature.newsOf?.(account) ?? [])),
    onChange(listener: (accountId?: string) => void): void {
      for (const feature of features) feature.onTasksChange?.(listener);
    },
  };
}
