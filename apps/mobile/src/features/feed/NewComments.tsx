import { unreadComments, type FeedComment } from '@hearthroll/client';
import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Button, Section } from '../../components';
import { useAccountServices } from '../../services';
import { PersonRow } from './PersonRow';
import { useFeedAction, useFeedState, useFriendNames } from './use-feed';

const MAX_ROWS = 3;

/** A comment may be on a post far down the timeline, where nobody would come across it. */
export function NewComments() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feed } = useAccountServices();
  const nameOf = useFriendNames();
  const unread = useFeedState(useShallow(unreadComments));
  const opening = useFeedAction(async (comment: FeedComment) => {
    const { friendId, postId } = comment;
    const postKey = await feed.findPost(friendId, postId);
    if (postKey) navigation.navigate('FeedPost', { postKey, friendId });
    else feed.markCommentsRead([comment]);
  });
  if (unread.length === 0) return null;

  const latest = uniqBy(unread, ({ friendId, postId }) => friendId + postId).slice(0, MAX_ROWS);
  return (
    <Section title={t('feed.comments.new')}>
      {latest.map((comment) => (
        <PersonRow
          key={comment.friendId + comment.id}
          friendId={comment.friendId}
          name={nameOf(comment.friendId)}
          detail={comment.text}
          onPress={() => opening.mutate(comment)}
        />
      ))}
      <Button
        compact
        variant="plain"
        label={t('feed.comments.markRead')}
        onPress={() => feed.markCommentsRead(unread)}
      />
    </Section>
  );
}
