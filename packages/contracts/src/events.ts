import { z } from 'zod';
import { taskListSchema } from './device';
import { libraryMarkSchema } from './timeline';

/** The messages of the `/events` WebSocket. A new connection gets the first two at once. */
export const deviceEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('library.changed'), payload: libraryMarkSchema }),
  z.object({ type: z.literal('tasks.changed'), payload: taskListSchema }),
  z.object({ type: z.literal('connection.alive'), payload: z.object({}) }),
]);
export type DeviceEvent = z.infer<typeof deviceEventSchema>;
