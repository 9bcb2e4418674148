import type { Feature } from '../feature';

export type Tasks = ReturnType<typeof allTasks>;

/** What In progress shows of the device: its work for everyone, and for the one account. */
export function allTasks(features: Feature[]) {
  return {
    async tasksOf(account: { accountId: string }) {
      const lists = await Promise.all(features.map(async (feature) => feature.tasksOf?.(account)));
      return lists.flatMap((tasks) => tasks ?? []);
    },
    newsOf: (account: { accountId: string }) =>
      Promise.all(features.flatMap((feature) => feature.newsOf?.(account) ?? [])),
    onChange(listener: () => void): void {
      for (const feature of features) feature.onTasksChange?.(listener);
    },
  };
}
