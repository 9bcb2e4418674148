import type { FeedPost } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Dialog, IconButton, showToast, Text, TIGHT_TEXT_SCALE } from '../../components';
import { useAccountServices } from '../../services';
import { formatMoment } from '../progress/format-moment';
import { Avatar } from './Avatar';
import { useFeedAction, useFeedState, useFriendNames } from './use-feed';
import { nameSome } from './words';

function DeleteButton({ post }: { post: FeedPost }) {
  const { t } = useTranslation();
  const { feed } = useAccountServices();
  const [isAsking, setAsking] = useState(false);
  const deletion = useFeedAction(async () => {
    await feed.deletePost(post);
    showToast(t('feed.post.deleted'));
  });

  function confirm() {
    setAsking(false);
    deletion.mutate();
  }

  return (
    <>
      {deletion.isPending ? (
        <Badge icon={Clock} label={t('feed.post.deleting')} />
      ) : (
        <View style={styles.edgeButton}>
          <IconButton
            icon={Trash2}
            variant="plain"
            tone="neutral"
            label={t('feed.post.delete')}
            onPress={() => setAsking(true)}
          />
        </View>
      )}
      <Dialog
        visible={isAsking}
        destructive
        icon={Trash2}
        title={t('feed.post.deleteTitle')}
        message={t('feed.post.deleteMessage')}
        confirm={{ label: t('feed.delete'), onPress: confirm }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function PostHeader({ post, isNew }: { post: FeedPost; isNew?: boolean }) {
  const { t } = useTranslation();
  const ownName = useFeedState((state) => state.ownName);
  const names = nameSome(post.friendIds.map(useFriendNames()).sort());
  const { isOwn, delivery } = post;
  const when = formatMoment(post.createdAtMs);

  return (
    <View style={styles.header}>
      {isOwn ? <Avatar name={ownName} /> : <Avatar name={names} friendId={post.friendIds[0]} />}
      <View accessible style={styles.words}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {isOwn ? t('feed.you') : names}
        </Text>
        <Text tone="neutral" numberOfLines={2} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {isOwn ? t('feed.post.to', { when, names }) : when}
        </Text>
      </View>
      {isNew && <Badge tone="info" label={t('feed.post.new')} />}
      {delivery === 'sending' && <Badge icon={Clock} label={t('feed.sending')} />}
      {delivery === 'refused' && (
        <Badge tone="danger" icon={CircleAlert} label={t('feed.post.notSent')} />
      )}
      {isOwn && !delivery && <DeleteButton key={post.key} post={post} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
  },
  words: { flex: 1 },
  edgeButton: { marginRight: -spacing.snug },
});
