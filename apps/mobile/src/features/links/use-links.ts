import { createLinks } from '@hearthroll/client';
import type { LinkDays, LinkList, ShareLink } from '@hearthroll/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { assertReachable, FOLLOWS_LIBRARY, useAccountServices } from '../../services';

/** A link expires, and a route comes and goes, with no change to the library. */
const RECHECK_MS = 15_000;

export type AlbumLinks = ReturnType<typeof useLinks>;

export function useLinks(albumId: string) {
  const { session } = useAccountServices();
  const queries = useQueryClient();
  const links = createLinks(session);
  const queryKey = ['links', albumId];

  /** What the device has confirmed shows at once, even if it cannot be asked again. */
  async function show(change: (known: ShareLink[]) => ShareLink[]): Promise<void> {
    await queries.cancelQueries({ queryKey });
    queries.setQueryData<LinkList>(
      queryKey,
      (list) => list && { ...list, links: change(list.links) },
    );
  }

  return {
    list: useQuery({
      queryKey,
      queryFn: () => links.list(albumId),
      meta: FOLLOWS_LIBRARY,
      refetchInterval: RECHECK_MS,
    }),

    create: useMutation({
      async mutationFn(days: LinkDays) {
        assertReachable(session);
        const link = await links.create(albumId, days);
        await show((known) => [link, ...known.filter(({ id }) => id !== link.id)]);
      },
    }),

    revoke: useMutation({
      async mutationFn(id: string) {
        assertReachable(session);
        await links.revoke(id);
        await show((known) =>
          known.map((link) => (link.id === id ? { ...link, revoked: true } : link)),
        );
      },
    }),
  };
}
