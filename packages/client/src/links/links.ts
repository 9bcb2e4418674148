import { type LinkDays, linkListSchema, shareLinkSchema } from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** The links by which people with no account see an album. */
export function createLinks(session: Caller) {
  const { ask, read, tell } = callsOf(session);
  return {
    list: (albumId: string) => read(linkListSchema, `/albums/${albumId}/links`),
    create: (albumId: string, days: LinkDays) =>
      ask(shareLinkSchema, 'POST', `/albums/${albumId}/links`, { days }),
    revoke: (linkId: string) => tell('DELETE', `/links/${linkId}`),
  };
}
