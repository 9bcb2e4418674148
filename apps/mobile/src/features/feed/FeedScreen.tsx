import { isNewPost, outgoingPosts, type FeedPost } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, Loading, Notice, Screen, useTabBarInset } from '../../components';
import { COLUMN_WIDTH } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { useLasting } from '../backup/use-lasting';
import { NewComments } from './NewComments';
import { NoFriends } from './NoFriends';
import { PostCard } from './PostCard';
import { PICTURES_QUERY, useFeedState, usePairedFriends } from './use-feed';
import { usePostViewer } from './use-post-viewer';

/** Near the top a new post slides into view. Further down, what is being read stays put. */
const KEEP_POSITION = { autoscrollToTopThreshold: 100 };

/** Marks posts as seen while the tab is open, and gives the time from which they were new. */
function useNewSince(): number {
  const { feed } = useAccountServices();
  const [sinceMs, setSinceMs] = useState(Infinity);
  useFocusEffect(
    useCallback(() => {
      setSinceMs(feed.state.getState().seenUntilMs);
      feed.markPostsSeen();
      void feed.refresh();
      return feed.state.subscribe(() => feed.markPostsSeen());
    }, [feed]),
  );
  return sinceMs;
}

function usePosts(): FeedPost[] {
  const accountId = useAccountServices().session.account.id;
  const stored = useFeedState((state) => state.posts);
  const outbox = useFeedState((state) => state.outbox);
  return useMemo(
    () => uniqBy([...outgoingPosts(outbox, accountId), ...stored], ({ key }) => key),
    [outbox, accountId, stored],
  );
}

export function FeedScreen({ navigation }: TabScreenProps<'Feed'>) {
  const { t } = useTranslation();
  const { feed, session } = useAccountServices();
  const queries = useQueryClient();
  const paddingBottom = useTabBarInset() + spacing.gutter;
  const posts = usePosts();
  const hasFriends = usePairedFriends().length > 0;
  const isLoading = useFeedState(({ source, hasMore }) => source === 'nothing' || hasMore);
  const isOffline = useLasting(useFeedState((state) => state.isOutOfReach));
  const newSinceMs = useNewSince();
  const view = usePostViewer();
  const open = useCallback(
    (post: FeedPost) => navigation.navigate('FeedPost', { postKey: post.key }),
    [navigation],
  );

  const list = useRef<FlashListRef<FeedPost>>(null);
  useScrollToTop(list);
  const sendingKey = posts[0]?.delivery && posts[0].key;
  useEffect(() => {
    if (sendingKey) list.current?.scrollToTop();
  }, [sendingKey]);

  // The list tells of its end once, and a page may hold nothing that opens.
  const [countAtEnd, setCountAtEnd] = useState(0);
  useEffect(() => {
    if (isLoading && posts.length <= countAtEnd) feed.showMore();
  }, [feed, isLoading, posts, countAtEnd]);

  const refresh = useMutation({
    async mutationFn() {
      if (isOffline) session.reconnect();
      void queries.invalidateQueries({ queryKey: [PICTURES_QUERY] });
      await feed.refresh();
    },
  });
  const compose = {
    label: t('feed.compose.title'),
    onPress: () => navigation.navigate('FeedCompose'),
  };
  const offline = { icon: WifiOff, title: t('errors.DEVICE_UNREACHABLE') };

  function blank() {
    if (isOffline && (isLoading || hasFriends)) {
      const action = { label: t('common.tryAgain'), onPress: refresh.mutate };
      return (
        <EmptyState tone="warning" {...offline} message={t('feed.offlineEmpty')} action={action} />
      );
    }
    if (isLoading) return <Loading />;
    return hasFriends ? (
      <EmptyState
        icon={MessageCircleHeart}
        title={t('feed.noPosts.title')}
        message={t('feed.noPosts.message')}
        action={{ ...compose, label: t('feed.noPosts.action') }}
      />
    ) : (
      <NoFriends />
    );
  }

  return (
    <Screen
      title={t('common.tabs.Feed')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={UsersRound}
            label={t('feed.friends.title')}
            onPress={() => navigation.navigate('Friends')}
          />
          {hasFriends && <IconButton icon={SquarePen} tone="info" {...compose} />}
        </>
      }
    >
      {posts.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.blank, { paddingBottom }]}>{blank()}</ScrollView>
      ) : (
        <FlashList
          ref={list}
          testID="feed"
          data={posts}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => (
            <View style={[styles.column, styles.post]}>
              <PostCard
                post={item}
                isNew={isNewPost(item, newSinceMs)}
                onView={view}
                onOpen={open}
              />
            </View>
          )}
          maintainVisibleContentPosition={KEEP_POSITION}
          contentContainerStyle={{ paddingBottom }}
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          onEndReachedThreshold={1}
          onEndReached={() => setCountAtEnd(posts.length)}
          ListHeaderComponent={
            <View style={[styles.column, styles.header]}>
              {isOffline && <Notice tone="neutral" {...offline} message={t('feed.offline')} />}
              <NewComments />
            </View>
          }
          ListFooterComponent={isLoading && !isOffline ? <Loading /> : null}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.card,
  },
  header: { gap: spacing.gap, paddingBottom: spacing.tight },
  post: { paddingVertical: spacing.snug },
});
