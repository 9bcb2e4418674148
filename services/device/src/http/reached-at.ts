import type { FastifyRequest } from 'fastify';

/** The device's IP address on the home network, if the request came that way. */
export function reachedAt({ atHome, socket }: FastifyRequest): string | undefined {
  return atHome ? socket.localAddress?.replace(/^::ffff:/, '') : undefined;
}
