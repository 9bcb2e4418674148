import { libraryPeople } from '@hearthroll/client';
import type { PeopleShelf } from '@hearthroll/contracts';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { FOLLOWS_LIBRARY, useAccountServices } from '../../services';

/** Starts the key of everything that the phone holds of people, all of it in memory only. */
export const PEOPLE = 'people';

export const usePeople = () => libraryPeople(useAccountServices().session);

export type PagedList<Item extends { id: string }> = ReturnType<typeof usePagedList<Item>>;

function usePagedList<Item extends { id: string }>(
  key: unknown[],
  fetchPage: (cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>,
  enabled = true,
) {
  return useInfiniteQuery({
    queryKey: [PEOPLE, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) =>
      uniqBy(
        pages.flatMap(({ items }) => items),
        ({ id }) => id,
      ),
    meta: FOLLOWS_LIBRARY,
    subscribed: useIsFocused(),
    enabled,
  });
}

export function useShelf(
  shelf: PeopleShelf,
  { limit, enabled }: { limit?: number; enabled?: boolean } = {},
) {
  const { list } = usePeople();
  async function fetchPage(cursor?: string) {
    const { people, nextCursor } = await list({ shelf, cursor, limit });
    return { items: people, nextCursor };
  }
  return usePagedList(['shelf', shelf, limit], fetchPage, enabled);
}

export function useFaces(personId: string) {
  const { listFaces } = usePeople();
  return usePagedList(['faces', personId], async (cursor) => {
    const { faces, nextCursor } = await listFaces(personId, cursor);
    return { items: faces, nextCursor };
  });
}

export function usePerson(id: string) {
  const { get } = usePeople();
  return useQuery({
    queryKey: [PEOPLE, 'person', id],
    queryFn: () => get(id),
    meta: FOLLOWS_LIBRARY,
  });
}

export function useFacePicture(faceId: string | null) {
  const { pictureOf } = usePeople();
  return useQuery({
    queryKey: [PEOPLE, 'picture', faceId],
    queryFn: faceId ? () => pictureOf(faceId) : skipToken,
    staleTime: Infinity,
  }).data;
}
