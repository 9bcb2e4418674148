import { findFriendCode, friendNameSchema, MAX_FRIEND_NAME_CHARS } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Card,
  IconButton,
  Notice,
  Screen,
  showError,
  showToast,
  Text,
} from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { assertReachable, useAccountServices, usePlatform } from '../../services';
import { FormField } from '../onboarding/FormField';

const formSchema = z.object({ name: friendNameSchema, pasted: z.string() });

export function PairFriendScreen({ navigation }: RootScreenProps<'PairFriend'>) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { feed, session } = useAccountServices();
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: { name: feed.state.getState().ownName || session.account.username, pasted: '' },
    resolver: zodResolver(formSchema, {
      error: () => t('feed.pair.nameInvalid', { limit: MAX_FRIEND_NAME_CHARS }),
    }),
  });
  /** Named after where its failure shows. */
  const [busy, setBusy] = useState<'root' | 'pasted'>();

  const submitter = (
    place: 'root' | 'pasted',
    work: (form: z.infer<typeof formSchema>) => Promise<void>,
  ) => ({
    busy: busy === place,
    disabled: busy !== undefined && busy !== place,
    onPress: () =>
      void handleSubmit(async (form) => {
        Keyboard.dismiss();
        setBusy(place);
        await work(form).catch((error) => setError(place, { message: describeError(error) }));
        setBusy(undefined);
      })(),
  });

  const invite = submitter('root', async ({ name }) => {
    assertReachable(session);
    const id = await feed.friends.invite(name);
    if (navigation.isFocused()) navigation.replace('FriendInvitation', { id });
  });

  const accept = submitter('pasted', async ({ name, pasted }) => {
    const code = findFriendCode(pasted);
    if (!code) return setError('pasted', { message: t('feed.pair.notACode') });
    assertReachable(session);
    const id = await feed.friends.accept(code, name);
    const friend = feed.state.getState().friends.find((each) => each.id === id);
    showToast(t('feed.pair.paired', { name: friend?.displayName ?? '' }));
    if (navigation.isFocused()) navigation.goBack();
  });

  const paste = async () => setValue('pasted', await sharing.pasteText(), { shouldValidate: true });

  const failure = formState.errors.root?.message;
  return (
    <Screen title={t('feed.pair.title')} onBack={navigation.goBack}>
      <FormField
        control={control}
        name="name"
        label={t('feed.pair.name')}
        hint={t('feed.pair.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Card>
        <Text role="heading" variant="heading">
          {t('feed.pair.inviteTitle')}
        </Text>
        <Text tone="neutral">{t('feed.pair.inviteMessage')}</Text>
        {failure && <Notice tone="danger" message={failure} />}
        <Button label={t('feed.pair.invite')} {...invite} />
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          {t('feed.pair.acceptTitle')}
        </Text>
        <FormField
          control={control}
          name="pasted"
          label={t('feed.pair.code')}
          hint={t('feed.pair.codeHint')}
          autoComplete="off"
          multiline
          minLines={2}
          maxLines={4}
          trailing={
            <IconButton
              icon={ClipboardPaste}
              variant="plain"
              tone="info"
              label={t('feed.pair.paste')}
              onPress={() => void paste().catch(showError)}
            />
          }
        />
        <Button variant="secondary" label={t('feed.pair.accept')} {...accept} />
      </Card>
    </Screen>
  );
}
