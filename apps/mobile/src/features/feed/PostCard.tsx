import type { FeedPost } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '../../components';
import { useAccountServices } from '../../services';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';
import { PostPictures, type ViewPictures } from './PostPictures';
import { useFeedAction, useFriendNames, usePairedFriends, useReactions } from './use-feed';

/** In the timeline a longer text is cut to these lines. */
const SHORT_TEXT = { chars: 400, lines: 6 };
const PREVIEWED_COMMENTS = 2;

const isLong = (text: string) =>
  text.length > SHORT_TEXT.chars || text.split('\n').length > SHORT_TEXT.lines;

function RefusedActions({ post }: { post: FeedPost }) {
  const { t } = useTranslation();
  const { feed } = useAccountServices();
  const sending = useFeedAction(() => feed.sendAgain(post.id));
  const hasAudience = usePairedFriends().some(({ id }) => post.friendIds.includes(id));
  return (
    <View style={[styles.padded, styles.buttons]}>
      {hasAudience && (
        <Button
          compact
          label={t('common.tryAgain')}
          busy={sending.isPending}
          onPress={sending.mutate}
        />
      )}
      <Button
        compact
        variant="danger"
        label={t('feed.discard')}
        onPress={() => feed.discard(post.id)}
      />
    </View>
  );
}

interface PostCardProps {
  post: FeedPost;
  isNew?: boolean;
  onView: ViewPictures;
  /** For the timeline, where the card leads to the post's own screen. */
  onOpen?: (post: FeedPost) => void;
}

export const PostCard = memo(function PostCard({ post, isNew, onView, onOpen }: PostCardProps) {
  const { t } = useTranslation();
  const nameOf = useFriendNames();
  const reactions = useReactions(post);
  const open = onOpen && !post.delivery ? () => onOpen(post) : undefined;
  const isCut = open !== undefined && isLong(post.text);
  const previewed = open ? reactions.comments.slice(-PREVIEWED_COMMENTS) : [];

  return (
    <Card role="article" variant="rows" style={styles.card}>
      <PostHeader post={post} isNew={isNew} />
      {post.text !== '' && (
        <View>
          <Text
            variant="lead"
            selectable={!open}
            numberOfLines={isCut ? SHORT_TEXT.lines : undefined}
            style={styles.padded}
          >
            {post.text}
          </Text>
          {isCut && (
            <Button
              compact
              variant="plain"
              label={t('feed.post.readAll')}
              onPress={open}
              style={styles.readAll}
            />
          )}
        </View>
      )}
      {post.assetIds.length > 0 && <PostPictures post={post} onView={onView} />}
      {post.delivery === 'refused' && <RefusedActions key={post.key} post={post} />}
      {!post.delivery && <PostActions post={post} reactions={reactions} onComments={open} />}
      {previewed.length > 0 && (
        <View style={[styles.padded, styles.comments]}>
          {previewed.map(({ id, isOwn, friendId, text }) => (
            <Text key={friendId + id} numberOfLines={2}>
              <Text style={styles.name}>{isOwn ? t('feed.you') : nameOf(friendId)}</Text>
              {`  ${text}`}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.gap, paddingVertical: spacing.gap },
  padded: { paddingHorizontal: spacing.card },
  readAll: { alignSelf: 'flex-start', marginBottom: -spacing.snug },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  comments: { gap: spacing.hair },
  name: { fontWeight: '600' },
});
