import { type LinkDays, linkListSchema, shareLinkSchema } from '@hearthroll/contracts';
import { readReply, unexpectedReply } from '../connection/replies';
import type { Session } from '../session/types';

/** The links by which people with no account see an album. */
export function createLinks(session: Pick<Session, 'call'>) {
  return {
    list: async (albumId: string) =>
      readReply(linkListSchema, await session.call('GET', `/albums/${albumId}/links`)),

    create: async (albumId: string, days: LinkDays) =>
      readReply(shareLinkSchema, await session.call('POST', `/albums/${albumId}/links`, { days })),

    async revoke(linkId: string): Promise<void> {
      const reply = await session.call('DELETE', `/links/${linkId}`);
      if (reply.status !== 204) throw unexpectedReply(reply);
    },
  };
}
