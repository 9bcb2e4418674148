/** Between the server and the disk helper: one JSON request and one reply to a connection. */
import { connect } from 'node:net';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { HearthrollError, setupDiskSchema } from '@hearthroll/contracts';
import { z } from 'zod';
import { type DiskCare, examinationSchema } from './care';

const requestSchema = z.discriminatedUnion('call', [
  z.object({ call: z.literal('list') }),
  z.object({ call: z.literal('examine'), mountPoint: z.string() }),
  z.object({ call: z.literal('remount'), mountPoint: z.string() }),
  z.object({
    call: z.literal('prepare'),
    disk: setupDiskSchema,
    mountPoint: z.string(),
  }),
  // A call of its own, so that a helper that does not know it refuses rather than erases.
  z.object({ call: z.literal('mount'), disk: setupDiskSchema, mountPoint: z.string() }),
]);
const refusalCodeSchema = z
  .enum(['DISK_MISSING', 'DISK_CHANGED', 'DISK_PREPARE_FAILED'])
  .catch('DISK_PREPARE_FAILED');
const replySchema = z.union([
  z.object({ disks: z.array(setupDiskSchema), examined: examinationSchema.nullish() }),
  z.object({ code: refusalCodeSchema, message: z.string() }),
]);
type Reply = z.infer<typeof replySchema>;

/** The helper's end. It never rejects. */
export async function answerDiskRequest(tools: DiskCare, input: Readable): Promise<Reply> {
  try {
    const request = requestSchema.parse(await json(input.iterator({ destroyOnReturn: false })));
    if (request.call === 'list') return { disks: await tools.list() };
    if (request.call === 'examine') {
      return { disks: [], examined: await tools.examine(request.mountPoint) };
    }
    if (request.call === 'remount') await tools.remount(request.mountPoint);
    else await tools.prepare(request.disk, request.mountPoint, { keep: request.call === 'mount' });
    return { disks: [] };
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return { code: refusalCodeSchema.parse(code), message };
  }
}

/** The server's end. The helper's unit limits how long a request may take. */
export function reachDiskHelper(socketPath: string): DiskCare {
  async function ask(request: z.infer<typeof requestSchema>) {
    const reply = replySchema.parse(await json(connect(socketPath).end(JSON.stringify(request))));
    if ('code' in reply) throw new HearthrollError(reply.code, reply.message);
    return reply;
  }
  return {
    list: async () => (await ask({ call: 'list' })).disks,
    examine: async (mountPoint) => (await ask({ call: 'examine', mountPoint })).examined ?? null,
    remount: async (mountPoint) => void (await ask({ call: 'remount', mountPoint })),
    prepare: async (disk, mountPoint, { keep } = {}) =>
      void (await ask({ call: keep ? 'mount' : 'prepare', disk, mountPoint })),
  };
}
