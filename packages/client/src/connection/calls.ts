import type { z } from 'zod';
import type { Session } from '../session/types';
import { readReply, unexpectedReply } from './replies';

export type Caller = Pick<Session, 'call'>;
type Call = Parameters<Caller['call']>;
type Query = Record<string, string | string[] | number | undefined>;

function withQuery(route: string, query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length > 0 ? `${route}?${pairs.join('&')}` : route;
}

/** JSON calls that reject any answer but the device's own, such as a proxy's page with a 200. */
export function callsOf(caller: Caller) {
  const ask = async <Value>(schema: z.ZodType<Value>, ...call: Call) =>
    readReply(schema, await caller.call(...call));
  return {
    ask,
    read: <Value>(schema: z.ZodType<Value>, route: string, query: Query = {}) =>
      ask(schema, 'GET', withQuery(route, query)),
    /** For a change that has no answer. */
    tell: async (...call: Call): Promise<void> => {
      const reply = await caller.call(...call);
      if (reply.status !== 204) throw unexpectedReply(reply);
    },
  };
}
