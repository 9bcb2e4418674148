import { z } from 'zod';
import { taskListSchema } from './device';
import { diskNewsSchema } from './disks';
import { libraryMarkSchema } from './timeline';

/** The messages of the `/events` WebSocket. A new connection gets the first three at once. */
export const deviceEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('disks.changed'), payload: diskNewsSchema }),
  z.object({ type: z.literal('library.changed'), payload: libraryMarkSchema }),
  z.object({ type: z.literal('tasks.changed'), payload: taskListSchema }),
  z.object({ type: z.literal('connection.alive'), payload: z.object({}) }),
]);
export type DeviceEvent = z.infer<typeof deviceEventSchema>;
