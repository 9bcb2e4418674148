import { assetPageSchema, type AssetPage } from '@hearthroll/contracts';
import { readReply, unexpectedReply } from '../connection/replies';
import type { Session } from '../session/types';

export type Caller = Pick<Session, 'call'>;

/** A change that has no answer. A proxy's own page, sent with a 200, must not pass for one. */
export async function change(session: Caller, ...call: Parameters<Caller['call']>): Promise<void> {
  const reply = await session.call(...call);
  if (reply.status !== 204) throw unexpectedReply(reply);
}

export async function readPage(
  session: Caller,
  route: string,
  cursor?: string,
): Promise<AssetPage> {
  const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
  return readReply(assetPageSchema, await session.call('GET', route + query));
}
