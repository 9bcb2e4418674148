import { outgoingPosts, type FeedPost } from '@hearthroll/client';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, EmptyState, IconButton, Loading, Notice, Screen } from '../../components';
import type { TabScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { useLasting } from '../backup/use-lasting';
import { NewComments } from './NewComments';
import { NoFriends, NotLoaded } from './NoFriends';
import { PostList } from './PostList';
import { PICTURES_QUERY, useFeedState, usePairedFriends } from './use-feed';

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
  const posts = usePosts();
  const hasFriends = usePairedFriends().length > 0;
  const isLoading = useFeedState(({ source, hasMore }) => source === 'nothing' || hasMore);
  const isOffline = useLasting(useFeedState((state) => state.isOutOfReach));

  // The list tells of its end once, and a page may hold nothing that opens.
  const [countAtEnd, setCountAtEnd] = useState(0);
  useEffect(() => {
    if (isLoading && posts.length <= countAtEnd) feed.showMore();
  }, [feed, isLoading, posts, countAtEnd]);

  // With no friend nothing listens, and another of one's phones may have paired the first.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !hasFriends) void feed.refresh();
  }, [feed, isFocused, hasFriends]);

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

  function blank() {
    if (isLoading || (isOffline && hasFriends)) return <NotLoaded />;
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
        <Blank>{blank()}</Blank>
      ) : (
        <PostList
          posts={posts}
          header={
            <>
              {isOffline && (
                <Notice
                  tone="neutral"
                  icon={WifiOff}
                  title={t('errors.DEVICE_UNREACHABLE')}
                  message={t('feed.offline')}
                />
              )}
              <NewComments />
            </>
          }
          footer={isLoading && !isOffline && <Loading />}
          isRefreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          onEndReached={() => setCountAtEnd(posts.length)}
        />
      )}
    </Screen>
  );
}
