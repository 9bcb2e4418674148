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
import { callsOf } from '../connection/calls';
import type { ClientPorts } from '../ports';
import type { Session } from '../session/types';

export type Family = ReturnType<typeof createFamily>;
export type Pairing = CloudReply<'pairMember'>;

/** The accounts on a device. All but `deleteMyData` is for its owner alone. */
export function createFamily(ports: Pick<ClientPorts, 'functions'>, session: Session) {
  const { ask, read, tell } = callsOf(session);

  async function pair(ticketRoute: string, body?: object): Promise<Pairing> {
    const { route, awayUrl } = await read(routeStatusSchema, '/route');
    const { ticket } = await ask(ticketReplySchema, 'POST', ticketRoute, body);
    const { name, address } = session.device;
    const localAddress = address ? formatAddress(address) : null;
    const device = { name, localAddress, route, routeUrl: awayUrl };
    return callCloud(ports, 'pairMember', { ticket, device });
  }

  return {
    list: async () => (await read(memberListSchema, '/members')).members,
    /** It can be repeated until the person has joined. */
    add: (username: string) => pair('/members', { username }),
    /** Ends the member's password for signing in. It opens nothing of their library. */
    reset: (id: string) => pair(`/members/${id}/reset`),
    remove: (id: string) =>
      tell('POST', `/members/${id}/remove`, { phoneTime: new Date().toISOString() }),
    restore: (id: string) => tell('POST', `/members/${id}/restore`),

    /** Resolves once the device is bound to finish. Every phone of the account is signed out. */
    async deleteMyData(password: string): Promise<void> {
      const { ticket } = await ask(erasureReplySchema, 'POST', '/account/erase', { password });
      // The device tells Firebase too, but it may have no internet just now.
      if (ticket) callCloud(ports, 'changeStanding', { ticket }).catch(noop);
    },
  };
}
