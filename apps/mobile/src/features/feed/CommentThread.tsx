import type { FeedComment } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, IconButton, Section, Text } from '../../components';
import { useAccountServices } from '../../services';
import { formatMoment } from '../progress/format-moment';
import { Avatar } from './Avatar';
import { useFeedAction, useFeedState, useFriendNames } from './use-feed';

/** The comments between the viewer and one friend. */
export function CommentThread({
  friendId,
  comments,
}: {
  friendId: string;
  comments: FeedComment[];
}) {
  const { t } = useTranslation();
  const { feed } = useAccountServices();
  const ownName = useFeedState((state) => state.ownName);
  const name = useFriendNames()(friendId);
  const [doomed, setDoomed] = useState<FeedComment>();
  const deletion = useFeedAction((comment: FeedComment) => feed.deleteComment(comment));

  function confirm() {
    if (doomed) deletion.mutate(doomed);
    setDoomed(undefined);
  }

  return (
    <>
      <Section title={t('feed.comments.between', { name })}>
        {comments.map((comment) => (
          <View key={comment.id} style={styles.comment}>
            <Avatar size={32} {...(comment.isOwn ? { name: ownName } : { name, friendId })} />
            <View accessible style={styles.words}>
              <Text tone="neutral">
                <Text variant="row">{comment.isOwn ? t('feed.you') : name}</Text>
                {'  '}
                {comment.delivery ? t('feed.sending') : formatMoment(comment.createdAtMs)}
              </Text>
              <Text variant="lead" selectable>
                {comment.text}
              </Text>
            </View>
            {comment.isOwn && !comment.delivery && (
              <IconButton
                icon={Trash2}
                variant="plain"
                tone="neutral"
                label={t('feed.comments.delete')}
                onPress={() => setDoomed(comment)}
              />
            )}
          </View>
        ))}
      </Section>
      <Dialog
        visible={doomed !== undefined}
        destructive
        icon={Trash2}
        title={t('feed.comments.deleteTitle')}
        message={t('feed.comments.deleteMessage', { name })}
        confirm={{ label: t('feed.delete'), onPress: confirm }}
        onCancel={() => setDoomed(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
    paddingLeft: spacing.card,
    paddingRight: spacing.snug,
  },
  words: { flex: 1 },
});
