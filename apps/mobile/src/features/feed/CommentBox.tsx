import type { FeedPost } from '@hearthroll/client';
import { commentContentSchema, MAX_COMMENT_CHARS } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChoiceRow,
  IconButton,
  Section,
  Sheet,
  TextField,
  useTabBarInset,
  useToastClearance,
} from '../../components';
import { COLUMN_WIDTH } from '../../components/Screen';
import { describeError } from '../../i18n';
import { useAccountServices } from '../../services';
import { makeStyles } from '../../theme';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { Counter } from './Counter';
import { useFeedAction, usePairedFriends } from './use-feed';

const COUNTER_FROM_CHARS = 0.8 * MAX_COMMENT_CHARS;

/** A comment goes to one friend, so under one's own post there is a choice of whom to answer. */
export function CommentBox({ post, suggestedId }: { post: FeedPost; suggestedId?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { feed } = useAccountServices();
  const paddingBottom = useTabBarInset() + spacing.gap;
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  const audience = usePairedFriends().filter(({ id }) => post.friendIds.includes(id));
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setChoosing] = useState(false);
  const friend = audience.find(({ id }) => id === (chosenId ?? suggestedId)) ?? audience[0];

  const [text, setText] = useState('');
  const { question } = useLeaveGuard(text.trim() !== '');
  const sending = useFeedAction(async (friendId: string) => {
    await feed.comment(post, friendId, text);
    setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
  });
  if (!friend) return null;

  function type(typed: string) {
    // From the first letter on, another friend's comment must not change whom this goes to.
    setChosenId(friend?.id);
    setText(typed);
    if (sending.isError) sending.reset();
  }
  function choose(id: string) {
    setChosenId(id);
    setChoosing(false);
  }

  return (
    <View
      style={[styles.bar, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={styles.column}>
        <View style={styles.field}>
          <TextField
            label={t('feed.comments.to', { name: friend.displayName })}
            labelLines={1}
            multiline
            maxLines={4}
            value={text}
            onChangeText={type}
            // The keyboard would cover a toast.
            error={sending.error ? describeError(sending.error) : undefined}
            trailing={
              <>
                {audience.length > 1 && (
                  <IconButton
                    icon={UsersRound}
                    variant="plain"
                    tone="neutral"
                    label={t('feed.comments.choose')}
                    onPress={() => setChoosing(true)}
                  />
                )}
                <IconButton
                  icon={SendHorizontal}
                  variant="plain"
                  tone="info"
                  label={t('feed.comments.send')}
                  disabled={sending.isPending || !commentContentSchema.safeParse({ text }).success}
                  onPress={() => sending.mutate(friend.id)}
                />
              </>
            }
          />
          {text.length >= COUNTER_FROM_CHARS && <Counter text={text} limit={MAX_COMMENT_CHARS} />}
        </View>
      </View>
      <Sheet
        visible={isChoosing}
        title={t('feed.comments.choose')}
        onClose={() => setChoosing(false)}
      >
        <Section footer={t('feed.comments.apart')}>
          {audience.map(({ id, displayName }) => (
            <ChoiceRow
              key={id}
              role="radio"
              title={displayName}
              checked={id === friend.id}
              onPress={() => choose(id)}
            />
          ))}
        </Section>
      </Sheet>
      {question}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  column: { width: '100%', maxWidth: COLUMN_WIDTH },
  field: { gap: spacing.tight, paddingHorizontal: spacing.gutter },
}));
