import { isNewPost, type FeedPost } from '@hearthroll/client';
import { radii, spacing } from '@hearthroll/design-tokens';
import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, List, useTabBarInset, type ListRef } from '../../components';
import { COLUMN_WIDTH } from '../../components/Screen';
import { useAccountServices } from '../../services';
import { PostCard } from './PostCard';
import { useFeedState } from './use-feed';
import { usePostViewer } from './use-post-viewer';

const NEAR_THE_TOP_POINTS = 120;

interface PostListProps {
  posts: FeedPost[];
  header: ReactNode;
  footer: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
  onEndReached: () => void;
}

/** At the top, new posts just appear. Further down they wait, so that nothing moves under a thumb. */
export function PostList({ posts, header, footer, isRefreshing, ...handlers }: PostListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feed } = useAccountServices();
  const paddingBottom = useTabBarInset() + spacing.gutter;
  const view = usePostViewer();
  const open = useCallback(
    (post: FeedPost) => navigation.navigate('FeedPost', { postKey: post.key }),
    [navigation],
  );

  const isFocused = useIsFocused();
  const seenUntilMs = useFeedState((state) => state.seenUntilMs);
  // A post is marked as new for the whole of the visit on which it is first seen.
  const [newSinceMs, setNewSinceMs] = useState(seenUntilMs);
  if (!isFocused && newSinceMs !== seenUntilMs) setNewSinceMs(seenUntilMs);
  const [isAtTop, setAtTop] = useState(true);
  const isLooking = isFocused && isAtTop;
  useEffect(() => {
    if (isLooking) feed.markPostsSeen();
  }, [feed, isLooking, posts]);
  const shown = useMemo(
    () => (isAtTop ? posts : posts.filter((post) => !isNewPost(post, seenUntilMs))),
    [isAtTop, posts, seenUntilMs],
  );

  const list = useRef<ListRef<FeedPost>>(null);
  useScrollToTop(list);
  const sendingKey = posts[0]?.delivery && posts[0].key;
  const hasPosted = useRef(false);
  useEffect(() => {
    if (sendingKey) hasPosted.current = true;
  }, [sendingKey]);
  // A list that another screen covers cannot be scrolled.
  useEffect(() => {
    if (!isFocused || !hasPosted.current) return;
    hasPosted.current = false;
    requestAnimationFrame(() => list.current?.scrollToTop({ animated: false }));
  }, [isFocused, sendingKey]);

  return (
    <>
      <List
        ref={list}
        testID="feed"
        data={shown}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <View style={[styles.column, styles.post]}>
            <PostCard post={item} isNew={isNewPost(item, newSinceMs)} onView={view} onOpen={open} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < NEAR_THE_TOP_POINTS)}
        refreshing={isRefreshing}
        onEndReachedThreshold={1}
        ListHeaderComponent={<View style={[styles.column, styles.header]}>{header}</View>}
        ListFooterComponent={<View>{footer}</View>}
        {...handlers}
      />
      {shown.length < posts.length && (
        <Button
          compact
          icon={ArrowUp}
          label={t('feed.newPosts')}
          onPress={() => list.current?.scrollToTop({ animated: true })}
          style={styles.newPosts}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  header: { gap: spacing.gap, paddingBottom: spacing.tight },
  post: { paddingVertical: spacing.snug },
  newPosts: {
    position: 'absolute',
    top: spacing.snug,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
});
