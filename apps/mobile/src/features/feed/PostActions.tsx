import type { FeedPost, Reactions } from '@hearthroll/client';
import { sizes, spacing } from '@hearthroll/design-tokens';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type PressableStateCallbackType } from 'react-native';
import { Text } from '../../components';
import { useAccountServices } from '../../services';
import { touchStyles, useTheme } from '../../theme';
import { useFeedAction, useFriendNames } from './use-feed';
import { nameSome } from './words';

const ICON_SIZE = 22;

const actionStyle = ({ pressed }: PressableStateCallbackType) => [
  styles.action,
  pressed && touchStyles.pressed,
];

function LikeButton({ post, isLiked }: { post: FeedPost; isLiked: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { feed } = useAccountServices();
  const liking = useFeedAction((isOn: boolean) => feed.setLiked(post, isOn));
  const isOn = liking.isPending ? liking.variables : isLiked;
  return (
    <Pressable
      role="checkbox"
      aria-label={t('feed.likes.like')}
      aria-checked={isOn}
      onPress={() => liking.mutate(!isOn)}
      style={actionStyle}
    >
      <Heart
        size={ICON_SIZE}
        color={isOn ? colors.danger : colors.text}
        fill={isOn ? colors.danger : 'none'}
      />
      <Text variant="row" tone={isOn ? 'danger' : undefined}>
        {t(isOn ? 'feed.likes.liked' : 'feed.likes.like')}
      </Text>
    </Pressable>
  );
}

interface PostActionsProps {
  post: FeedPost;
  reactions: Reactions;
  /** Without it the comments are on this screen, which also names everyone who likes the post. */
  onComments?: () => void;
}

export function PostActions({ post, reactions, onComments }: PostActionsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nameOf = useFriendNames();
  const { likes, comments, hasEarlierComments } = reactions;
  const likers = likes.filter(({ isOwn }) => !isOwn).map(({ friendId }) => nameOf(friendId));
  const names = onComments ? nameSome(likers) : likers.join(t('feed.names.separator'));
  const count = comments.length;
  const counted = t(hasEarlierComments ? 'feed.comments.atLeast' : 'feed.comments.count', {
    count,
  });

  return (
    <View style={styles.actions}>
      {!post.isOwn && (
        <LikeButton key={post.key} post={post} isLiked={likes.some(({ isOwn }) => isOwn)} />
      )}
      {post.isOwn && likers.length > 0 && (
        <View style={styles.action}>
          <View>
            <Heart size={ICON_SIZE} color={colors.danger} fill={colors.danger} />
          </View>
          <Text variant="row" style={styles.shrinking}>
            {t('feed.likes.by', { names })}
          </Text>
        </View>
      )}
      {onComments && (
        <Pressable role="button" onPress={onComments} style={actionStyle}>
          <MessageCircle size={ICON_SIZE} color={colors.text} />
          <Text variant="row">{count > 0 ? counted : t('feed.comments.comment')}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    marginVertical: -spacing.snug,
    paddingHorizontal: spacing.card,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.snug,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  shrinking: { flexShrink: 1, paddingVertical: spacing.gap },
});
