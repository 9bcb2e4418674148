import type { Context } from '../context';
import type { Feature } from '../feature';
import type { Grants } from '../grants';
import type { Playback } from '../playback/service';
import type { RemoteService } from '../remote/service';
import { createDoor } from './door';
import { linkPages } from './pages';
import { linkRoutes } from './routes';
import { createLinkService } from './service';
import { createViewCounter } from './views';
import { createVisitService } from './visits';

interface Parts {
  grants: Grants;
  playback: Playback;
  remote: RemoteService;
}

export function linksFeature(context: Context, { grants, playback, remote }: Parts) {
  const door = createDoor(context, grants);
  const views = createViewCounter(context);
  const links = createLinkService(context, { grants, door, views });
  const visits = createVisitService(context, { grants, playback });
  return {
    routes: (api) => linkRoutes(api, { links, visits, remote }),
    pages: (site) => linkPages(site, context, { door, grants, views, visits }),
    start: () => door.start(),
    tidy: () => links.forgetOld(),
    close: views.save,
  } satisfies Feature;
}
