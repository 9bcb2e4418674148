import type { Context } from '../context';
import type { Erasure } from '../family/erasure';
import type { Feature } from '../feature';
import { createRenderer } from './render';
import { editRoutes } from './routes';
import { createEditService } from './service';

interface Parts {
  activity: Erasure['activity'];
}

export function editsFeature(context: Context, { activity }: Parts) {
  const renderer = createRenderer(context);
  const edits = createEditService(context, renderer, activity);
  return {
    jobs: {},
    routes: (api) => editRoutes(api, edits),
    tasksOf: edits.tasksOf,
    onTasksChange: edits.onTasksChange,
    // With no sound disk the device must still start.
    start: () =>
      renderer
        .clearUnfinished()
        .catch((error) => context.log.fault('Unfinished edits were not cleared', error)),
    close: renderer.close,
  } satisfies Feature;
}
