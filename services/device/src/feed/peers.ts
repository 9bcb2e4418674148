import { setMaxListeners } from 'node:events';
import type { PostPictures } from '@hearthroll/contracts';
import { isEqual } from 'es-toolkit';
import type { Context } from '../context';
import type { RemoteService } from '../remote/service';
import type { Away } from '../vault/pair-key';
import type { FriendRow } from './friend-queries';
import type { Offers } from './offers';

export type Obstacle = NonNullable<PostPictures['obstacle']>;
export type Peers = ReturnType<typeof createPeers>;

/** The way to each friend's pictures. */
export function createPeers({ deviceId, profile }: Context, remote: RemoteService, own: Offers) {
  const lines = new Map<string, { away: Away; offers: Offers; cut: AbortController }>();
  let isClosed = false;

  /** By the saved route: one that is only on trial is not for friends. */
  function ownAway(): Away {
    const { route, routeUrl } = profile.get();
    const url = route === 'relay' ? remote.status().developerRelayUrl : routeUrl;
    if (route === 'home' || url === null) return null;
    return { kind: route === 'tunnel' ? 'tunnel' : 'relay', url };
  }

  function isOwnRelay(away: NonNullable<Away>): boolean {
    const isNamedHere = isEqual(away, ownAway()) || away.url === remote.status().developerRelayUrl;
    return away.kind === 'relay' && isNamedHere;
  }

  function hangUp(friendId: string): void {
    lines.get(friendId)?.cut.abort();
    lines.delete(friendId);
  }

  const isHousemate = ({ peer }: FriendRow) => peer?.deviceId === deviceId;

  return {
    ownAway,
    isHousemate,
    hangUp,

    async reach(friend: FriendRow): Promise<Offers | Obstacle> {
      if (isHousemate(friend)) return own;
      // On Home only the device contacts no relay, and so no other home.
      if (!ownAway()) return 'ownRoute';
      const { peer } = friend;
      if (!peer?.away) return 'theirRoute';

      const { openPeerOffers } = await import('./peer-offers');
      if (isClosed) return 'unreachable';
      const { away } = peer;
      const line = lines.get(friend.id);
      if (line && isEqual(line.away, away)) return line.offers;
      hangUp(friend.id);
      const cut = new AbortController();
      setMaxListeners(0, cut.signal);
      const terms = { isVouchedFor: isOwnRelay(away), signal: cut.signal };
      const offers = openPeerOffers({ deviceId: peer.deviceId, away, ...terms });
      lines.set(friend.id, { away, offers, cut });
      return offers;
    },

    close(): void {
      isClosed = true;
      for (const friendId of lines.keys()) hangUp(friendId);
    },
  };
}
