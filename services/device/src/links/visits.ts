import { LINK_PREFIX } from '@hearthroll/contracts';
import type { AlbumView } from '@hearthroll/share';
import type { Context } from '../context';
import type { GrantedItem, Grants, OpenGrant } from '../grants';
import type { Playback } from '../playback/service';
import type { Visit } from './door';
import type { ZipEntry } from './zip';

/** The first page fills a large screen, and is short so that it comes quickly. */
const FIRST_PAGE_ITEMS = 60;
const LATER_PAGE_ITEMS = 240;
const ITEMS_PER_QUERY = 500;

export type VisitService = ReturnType<typeof createVisitService>;

/** The side of whoever holds a link. */
export function createVisitService(
  { log }: Context,
  { grants, playback }: { grants: Grants; playback: Playback },
) {
  async function* everyPage(grant: OpenGrant): AsyncGenerator<GrantedItem[]> {
    let cursor: string | undefined;
    do {
      const page = await grants.list([grant], {
        cursor,
        limit: ITEMS_PER_QUERY,
        oldestFirst: true,
      });
      yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  function prepareVideos(items: GrantedItem[]): void {
    const videos = items.filter(({ item }) => item.kind === 'video');
    playback.prepare(videos.map((video) => video.file()));
  }

  async function prepareAll(token: string): Promise<void> {
    const grant = await grants.open(token);
    if (!grant || (await grants.count([grant])).videoCount === 0) return;
    for await (const items of everyPage(grant)) prepareVideos(items);
  }

  return {
    /** Begins on a new link's playback copies, so that they are there before its first visitor. */
    prepare(token: string): void {
      prepareAll(token).catch((error) => log.fault("A link's videos were not prepared", error));
    },

    async page({ grant, token }: Visit, cursor?: string): Promise<AlbumView> {
      const limit = cursor ? LATER_PAGE_ITEMS : FIRST_PAGE_ITEMS;
      const [{ items, nextCursor }, totals] = await Promise.all([
        grants.list([grant], { cursor, limit, oldestFirst: true }),
        cursor ? null : grants.count([grant]),
      ]);
      prepareVideos(items);
      return {
        path: `${LINK_PREFIX}/${token}`,
        title: grant.title ?? '',
        expiresAt: grant.expiresAt,
        totals,
        items: items.map(({ item }) => item),
        nextCursor,
      };
    },

    async zip({ grant }: Visit) {
      const { zipNameOf, zipOf } = await import('./zip');
      const entries: ZipEntry[] = [];
      for await (const items of everyPage(grant)) {
        entries.push(...items.map((each) => ({ ...each.item, open: () => grants.read(each) })));
      }
      return { fileName: zipNameOf(grant.title ?? ''), ...(await zipOf(entries)) };
    },
  };
}
