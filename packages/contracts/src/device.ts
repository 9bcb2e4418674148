import { z } from 'zod';

/** The SHA-256 of the device's certificate in lower-case base 32, which fits one DNS label. */
export const deviceIdSchema = z.string().regex(/^[a-z2-7]{52}$/);

/** What a device tells anyone on its network. */
export const deviceGreetingSchema = z.object({
  id: deviceIdSchema,
  name: z.string(),
  protocolVersion: z.int(),
  isSetUp: z.boolean(),
});
export type DeviceGreeting = z.infer<typeof deviceGreetingSchema>;

export const diskStateSchema = z.enum(['ok', 'degraded', 'failed']);
export type DiskState = z.infer<typeof diskStateSchema>;

export const homeDeviceSchema = z.object({
  id: deviceIdSchema,
  name: z.string(),
  localAddress: z.string().nullable(),
  route: z.enum(['home', 'relay', 'tunnel', 'customRelay']),
  routeUrl: z.string().nullable(),
  serverVersion: z.string(),
  editingSupported: z.boolean(),
  diskStates: z.array(diskStateSchema).length(2),
});
export type HomeDevice = z.infer<typeof homeDeviceSchema>;

/** One kind of background work for one account, from when it began until it has run dry. */
export const deviceTaskSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'thumbnail',
    'index',
    'faces',
    'model',
    'mirrorRebuild',
    'diskCheck',
    'edit',
    'update',
  ]),
  progress: z.number().min(0).max(100),
  state: z.enum(['running', 'done', 'error']),
  remaining: z.int(),
});
export type DeviceTask = z.infer<typeof deviceTaskSchema>;

export const taskListSchema = z.object({ tasks: z.array(deviceTaskSchema) });
