import { MAX_POST_CHARS, postDraftSchema, type Asset } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Screen, TextField } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { Attachments } from './Attachments';
import { Audience, RouteWarning } from './Audience';
import { Counter } from './Counter';
import { NoFriends } from './NoFriends';
import { useFeedAction, usePairedFriends } from './use-feed';

const NONE: Asset[] = [];

export function ComposeScreen({ navigation, route }: RootScreenProps<'FeedCompose'>) {
  const { t } = useTranslation();
  const { feed } = useAccountServices();
  const given = route.params?.assets ?? NONE;
  const [text, setText] = useState('');
  const [assets, setAssets] = useState(given);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const friends = usePairedFriends();
  const chosen = friends.filter(({ id }) => chosenIds?.includes(id) ?? true);
  const { question, unguarded } = useLeaveGuard(text.trim() !== '' || assets !== given);

  const draft = {
    text,
    assetIds: assets.map(({ id }) => id),
    friendIds: chosen.map(({ id }) => id),
  };
  const posting = useFeedAction(async () => {
    Keyboard.dismiss();
    await feed.post(draft);
    unguarded(() => navigation.popTo('Tabs', { screen: 'Feed' }));
  });

  return (
    <Screen
      title={t('feed.compose.title')}
      onBack={navigation.goBack}
      actions={
        <Button
          compact
          tight
          label={t('feed.compose.post')}
          busy={posting.isPending}
          disabled={posting.isSuccess || !postDraftSchema.safeParse(draft).success}
          onPress={posting.mutate}
        />
      }
    >
      {friends.length === 0 ? (
        <NoFriends />
      ) : (
        <>
          <Audience chosen={chosen} onChange={setChosenIds} />
          {assets.length > 0 && <RouteWarning friends={chosen} />}
          <View style={styles.text}>
            <TextField
              label={t('feed.compose.text')}
              placeholder={t('feed.compose.placeholder')}
              multiline
              minLines={4}
              maxLines={7}
              value={text}
              onChangeText={setText}
            />
            <Counter text={text} limit={MAX_POST_CHARS} />
          </View>
          <Attachments assets={assets} onChange={setAssets} />
        </>
      )}
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.tight } });
