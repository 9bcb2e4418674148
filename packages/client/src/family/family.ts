import {
  erasureReplySchema,
  formatAddress,
  memberListSchema,
  routeStatusSchema,
  ticketReplySchema,
  type CloudReply,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { callCloud } from '../cloud';
import { readReply } from '../connection/replies';
import type { ClientPorts } from '../ports';
import type { Session } from '../session/types';

export type Family = ReturnType<typeof createFamily>;
export type Pairing = CloudReply<'pairMember'>;

/** The accounts on a device. All but `deleteMyData` is for its owner alone. */
export function createFamily(ports: Pick<ClientPorts, 'functions'>, session: Session) {
  async function pair(ticketRoute: string, body?: object): Promise<Pairing> {
    const { route, awayUrl } = readReply(routeStatusSchema, await session.call('GET', '/route'));
    const { ticket } = readReply(ticketReplySchema, await session.call('POST', ticketRoute, body));
    const { name, address } = session.device;
    const localAddress = address ? formatAddress(address) : null;
    const device = { name, localAddress, route, routeUrl: awayUrl };
    return callCloud(ports, 'pairMember', { ticket, device });
  }

  return {
    list: async () => readReply(memberListSchema, await session.call('GET', '/members')).members,
    /** It can be repeated until the person has joined. */
    add: (username: string) => pair('/members', { username }),
    /** Ends the member's password for signing in. It opens nothing of their library. */
    reset: (id: string) => pair(`/members/${id}/reset`),
    remove: (id: string) =>
      session.call('POST', `/members/${id}/remove`, { phoneTime: new Date().toISOString() }),
    restore: (id: string) => session.call('POST', `/members/${id}/restore`),

    /** Resolves once the device is bound to finish. Every phone of the account is signed out. */
    async deleteMyData(password: string): Promise<void> {
      const reply = await session.call('POST', '/account/erase', { password });
      const { ticket } = readReply(erasureReplySchema, reply);
      // The device tells Firebase too, but it may have no internet just now.
      if (ticket) callCloud(ports, 'changeStanding', { ticket }).catch(noop);
    },
  };
}
