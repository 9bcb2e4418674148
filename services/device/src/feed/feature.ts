import type { Context } from '../context';
import type { Erasure, ErasureOptions } from '../family/erasure';
import type { Feature } from '../feature';
import type { Grants } from '../grants';
import type { MediaProcessor } from '../media';
import type { RemoteService } from '../remote/service';
import { createBackground } from './background';
import type { CopyOptions } from './copies';
import { createFriendService } from './friends';
import { createOwnOffers } from './offers';
import { peerRoutes } from './peer-routes';
import { createPeers } from './peers';
import { createPostService } from './posts';
import { createReceivedService } from './received';
import { friendRoutes, postRoutes } from './routes';
import { createPairTeller } from './telling';

interface Parts {
  options: CopyOptions & ErasureOptions;
  activity: Erasure['activity'];
  grants: Grants;
  media: MediaProcessor;
  remote: RemoteService;
}

export function feedFeature(context: Context, parts: Parts) {
  const { catalog, profile, vault } = context;
  const { options, grants } = parts;
  const background = createBackground(context, parts.activity);
  const offers = createOwnOffers(context, parts);
  const peers = createPeers(context, parts.remote, offers);
  const received = createReceivedService(context, { background, peers, options });
  const teller = createPairTeller(context, peers.ownAway, options.functionsUrl);

  const announceRoute = (accountId: string) =>
    background.run(accountId, (holder) => teller.announceRoute(holder));
  profile.onChange(async () => Promise.all((await catalog.accountIds()).map(announceRoute)));
  vault.onUnlock((accountId) => {
    void announceRoute(accountId);
    void background.run(accountId, (holder) => received.resume(holder));
  });

  return {
    routes(api) {
      friendRoutes(api, createFriendService(context, { grants, received, ownAway: peers.ownAway }));
      postRoutes(api, createPostService(context, grants), received);
      peerRoutes(api, offers);
    },
    jobs: { tellPair: teller.job },
    findShared: (...asked) => received.find(...asked),

    async tidy() {
      for (const accountId of await catalog.accountIds()) {
        await received.sweep(accountId);
        void background.run(accountId, (holder) => received.recheck(holder));
      }
    },

    async close() {
      const closed = background.close();
      peers.close();
      await closed;
    },
  } satisfies Feature;
}
