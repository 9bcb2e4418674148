import { unreadComments, type FeedPost } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import { groupBy } from 'es-toolkit';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button, EmptyState, Screen, Text } from '../../components';
import { COLUMN_WIDTH } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { CommentBox } from './CommentBox';
import { CommentThread } from './CommentThread';
import { PostCard } from './PostCard';
import { useFeedState, useReactions } from './use-feed';
import { usePostViewer } from './use-post-viewer';

function Conversation({ post, friendId }: { post: FeedPost; friendId?: string }) {
  const { t } = useTranslation();
  const { feed } = useAccountServices();
  const view = usePostViewer();
  const { comments, hasEarlierComments } = useReactions(post);
  const threads = Object.entries(groupBy(comments, (comment) => comment.friendId));
  const lastSpokenMs = ([, thread]: (typeof threads)[number]) => thread.at(-1)?.createdAtMs ?? 0;
  const latest = comments.at(-1);

  const unread = useFeedState(useShallow(unreadComments));
  useEffect(() => {
    feed.markCommentsRead(unread.filter(({ postId }) => postId === post.id));
  }, [feed, unread, post.id]);

  const scroll = useRef<ScrollView>(null);
  /** Whoever came for a friend's comment, or has just written one, is taken to it. */
  const shownId = useRef<string>(undefined);
  function followLatest() {
    const isWanted = latest?.delivery !== undefined || (friendId !== undefined && !shownId.current);
    if (!latest || !isWanted || shownId.current === latest.id) return;
    shownId.current = latest.id;
    scroll.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={followLatest}
        contentContainerStyle={styles.content}
      >
        <PostCard post={post} onView={view} />
        {hasEarlierComments && (
          <Button
            compact
            variant="plain"
            label={t('feed.comments.earlier')}
            onPress={() => feed.showEarlierComments(post)}
          />
        )}
        {threads
          .sort((a, b) => lastSpokenMs(a) - lastSpokenMs(b))
          .map(([id, thread]) => (
            <CommentThread key={id} friendId={id} comments={thread} />
          ))}
        {!latest && (
          <Text tone="neutral" centered>
            {t('feed.comments.none')}
          </Text>
        )}
      </ScrollView>
      <CommentBox post={post} suggestedId={friendId ?? latest?.friendId} />
    </>
  );
}

export function PostScreen({ navigation, route }: RootScreenProps<'FeedPost'>) {
  const { t } = useTranslation();
  const { postKey, friendId } = route.params;
  const post = useFeedState(({ posts }) => posts.find(({ key }) => key === postKey));
  return (
    <Screen title={t('feed.post.title')} onBack={navigation.goBack} scroll={false}>
      {post ? (
        <Conversation post={post} friendId={friendId} />
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          tone="neutral"
          title={t('feed.post.gone')}
          action={{ label: t('feed.post.backToFeed'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: spacing.card,
    padding: spacing.gutter,
    paddingTop: spacing.snug,
  },
});
