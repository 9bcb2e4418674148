/** Between the server and the disk helper: one JSON request and one reply to a connection. */
import { connect } from 'node:net';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { HearthrollError, setupDiskSchema } from '@hearthroll/contracts';
import { z } from 'zod';
import type { DiskTools } from '../setup/board';

const requestSchema = z.discriminatedUnion('call', [
  z.object({ call: z.literal('list') }),
  z.object({ call: z.literal('prepare'), disk: setupDiskSchema, mountPoint: z.string() }),
]);
const refusalCodeSchema = z
  .enum(['DISK_MISSING', 'DISK_CHANGED', 'DISK_PREPARE_FAILED'])
  .catch('DISK_PREPARE_FAILED');
const replySchema = z.union([
  z.object({ disks: z.array(setupDiskSchema) }),
  z.object({ code: refusalCodeSchema, message: z.string() }),
]);
type Reply = z.infer<typeof replySchema>;

/** The helper's end. It never rejects. */
export async function answerDiskRequest(tools: DiskTools, input: Readable): Promise<Reply> {
  try {
    const request = requestSchema.parse(await json(input.iterator({ destroyOnReturn: false })));
    if (request.call === 'list') return { disks: await tools.list() };
    await tools.prepare(request.disk, request.mountPoint);
    return { disks: [] };
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return { code: refusalCodeSchema.parse(code), message };
  }
}

/** The server's end. The helper's unit limits how long a request may take. */
export function reachDiskHelper(socketPath: string): DiskTools {
  async function ask(request: z.infer<typeof requestSchema>) {
    const reply = replySchema.parse(await json(connect(socketPath).end(JSON.stringify(request))));
    if ('code' in reply) throw new HearthrollError(reply.code, reply.message);
    return reply.disks;
  }
  return {
    list: () => ask({ call: 'list' }),
    prepare: async (disk, mountPoint) => void (await ask({ call: 'prepare', disk, mountPoint })),
  };
}
