import type { DeviceEvent, DeviceTask } from '@hearthroll/contracts';
import type { Context } from '../context';
import type { DiskOptions } from '../disks/open';
import { offerFolders } from '../disks/prepare-folders';
import type { Erasure } from '../family/erasure';
import type { Feature } from '../feature';
import { healthRoutes } from './routes';
import { createHealthService } from './service';

interface Parts {
  options: DiskOptions;
  activity: Erasure['activity'];
}

export function healthFeature(context: Context, { options, activity }: Parts) {
  const care = options.diskCare ?? offerFolders(options.diskDirs);
  const health = createHealthService(context, care, activity);
  return {
    jobs: {},
    routes: (api) => healthRoutes(api, context, health),
    start: () => health.start(),
    close: () => health.close(),
    onTasksChange: health.onChange,

    async tasksOf(): Promise<DeviceTask[]> {
      const work = health.work();
      if (!work) return [];
      const { kind, progress, remaining, heldUpBy } = work;
      return [{ id: kind, kind, progress, remaining, state: heldUpBy ? 'error' : 'running' }];
    },

    async newsOf({ accountId }): Promise<DeviceEvent> {
      return { type: 'disks.changed', payload: await health.newsOf(accountId) };
    },
  } satisfies Feature;
}
