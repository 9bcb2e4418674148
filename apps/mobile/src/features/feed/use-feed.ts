import {
  NO_REACTIONS,
  withOutgoing,
  type FeedFriend,
  type FeedPost,
  type FeedState,
} from '@hearthroll/client';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { showError } from '../../components';
import { useAccountServices } from '../../services';

export const PICTURES_QUERY = 'post-pictures';
/** How soon a post on screen follows its author's edits, or their device's return. */
const RECHECK_PICTURES_MS = 30_000;
/** For a photo that was posted before its thumbnail was made. */
const RECHECK_PENDING_MS = 4000;

export function useFeedState<Part>(select: (state: FeedState) => Part): Part {
  return useStore(useAccountServices().feed.state, select);
}

/** By name. */
export function usePairedFriends(): FeedFriend[] {
  const friends = useFeedState((state) => state.friends);
  return useMemo(
    () =>
      friends
        .filter(({ state }) => state === 'paired')
        .sort((a, b) => a.displayName.localeCompare(b.displayName)),
    [friends],
  );
}

export function useFriendNames(): (friendId: string | undefined) => string {
  const friends = useFeedState((state) => state.friends);
  return (friendId) => friends.find(({ id }) => id === friendId)?.displayName ?? '';
}

/** A change whose refusal shows as a toast. */
export function useFeedAction<Input = void, Output = void>(act: (input: Input) => Promise<Output>) {
  return useMutation({ mutationFn: act, onError: showError });
}

/** Live for as long as the caller is mounted. */
export function useReactions(post: FeedPost) {
  const { feed } = useAccountServices();
  const isLive = useFeedState(({ source }) => source === 'live');
  const stored = useFeedState(({ reactions }) => reactions[post.key]) ?? NO_REACTIONS;
  const outbox = useFeedState((state) => state.outbox);
  useEffect(() => {
    if (isLive && !post.delivery) return feed.watchReactions(post);
  }, [feed, isLive, post]);
  return useMemo(() => withOutgoing(stored, outbox, post), [stored, outbox, post]);
}

export function usePictures(post: FeedPost) {
  const { feed } = useAccountServices();
  const isLive = useFeedState(({ source }) => source === 'live');
  const shown = useFeedState(({ pictures }) => pictures[post.key]);
  const isPending = shown?.assets.some(({ pictureState }) => pictureState === 'pending');
  const { isError } = useQuery({
    queryKey: [PICTURES_QUERY, post.key],
    queryFn: () => feed.loadPictures(post).then(() => null),
    enabled: isLive,
    refetchInterval: isPending && !shown?.obstacle ? RECHECK_PENDING_MS : RECHECK_PICTURES_MS,
    subscribed: useIsFocused(),
  });
  const isOutOfReach = useFeedState((state) => state.isOutOfReach);
  return { shown, hasFailed: isError || (isOutOfReach && !isLive) };
}
