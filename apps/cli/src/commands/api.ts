import { errorOfReply, isSuccess } from '@hearthroll/client';
import { API_PREFIX } from '@hearthroll/contracts';
import { isJSON } from 'es-toolkit';
import type { CommandContext } from '../context';
import { write } from '../output';

const METHODS = ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS'];

interface ApiCall {
  method: string;
  path: string;
  data?: string;
}

function fullPath(typed: string): string {
  const path = `/${typed.trim().replace(/^\/+/, '')}`;
  return path.startsWith('/api/') ? path : API_PREFIX + path;
}

export async function api({ session, ports, terminal }: CommandContext, call: ApiCall) {
  const { stdout } = terminal;
  const method = call.method.toUpperCase();
  const body = call.data;
  if (!METHODS.includes(method)) throw new Error(`METHOD is one of ${METHODS.join(', ')}.`);
  if (body !== undefined && !isJSON(body)) throw new Error('--data is not valid JSON.');

  const reply = await session.exchange(fullPath(call.path), ({ url, headers }) =>
    ports.transport.request({
      method,
      url,
      headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
      body,
      async receive(chunks) {
        for await (const bytes of chunks) await write(stdout, bytes);
      },
    }),
  );
  await write(stdout, reply.body + (stdout.isTTY ? '\n' : ''));
  if (isSuccess(reply)) return;
  const { code, message } = errorOfReply(reply);
  throw new Error(`HTTP ${reply.status} ${code}: ${message}`);
}
