import type { FeedFriend } from '@hearthroll/client';
import { friendNameSchema, MAX_FRIEND_NAME_CHARS } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Card,
  Dialog,
  EmptyState,
  Notice,
  Screen,
  showError,
  showToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { assertReachable, useAccountServices } from '../../services';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { FormField } from '../onboarding/FormField';
import { useFeedAction, useFeedState } from './use-feed';

const formSchema = z.object({ name: friendNameSchema });

function Paired({ friend, onRemoved }: { friend: FeedFriend; onRemoved: () => void }) {
  const { t } = useTranslation();
  const { feed, session } = useAccountServices();
  const { id, displayName: name } = friend;
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { name },
    resolver: zodResolver(formSchema, {
      error: () => t('feed.pair.nameInvalid', { limit: MAX_FRIEND_NAME_CHARS }),
    }),
  });
  const { question, unguarded } = useLeaveGuard(formState.isDirty);
  const rename = handleSubmit(async (form) => {
    Keyboard.dismiss();
    assertReachable(session);
    await feed.friends.rename(id, form.name);
    reset(form);
  });

  const [isAsking, setAsking] = useState(false);
  const removal = useFeedAction(async () => {
    setAsking(false);
    assertReachable(session);
    await feed.friends.remove(id);
    showToast(t('feed.friends.removedToast', { name }));
    unguarded(onRemoved);
  });

  return (
    <>
      {friend.isHomeOnly && friend.peerDeviceId !== session.device.id && (
        <Notice tone="warning" message={t('feed.friends.homeOnlyNote', { name })} />
      )}
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('feed.friends.name')}
          hint={t('feed.friends.nameHint')}
          autoCapitalize="words"
        />
        <Button
          variant="secondary"
          label={t('feed.friends.save')}
          busy={formState.isSubmitting}
          disabled={!formState.isDirty}
          onPress={() => void rename().catch(showError)}
        />
      </Card>
      <Button
        variant="danger"
        icon={UserRoundX}
        label={t('feed.friends.remove')}
        busy={removal.isPending}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        destructive
        icon={UserRoundX}
        title={t('feed.friends.removeTitle', { name })}
        message={t('feed.friends.removeMessage')}
        confirm={{ label: t('feed.friends.confirmRemove'), onPress: removal.mutate }}
        onCancel={() => setAsking(false)}
      />
      {question}
    </>
  );
}

export function FriendScreen({ navigation, route }: RootScreenProps<'Friend'>) {
  const { t } = useTranslation();
  const { feed, session } = useAccountServices();
  const { id } = route.params;
  const friend = useFeedState(({ friends }) => friends.find((each) => each.id === id));
  const leave = () => (navigation.isFocused() ? navigation.goBack() : undefined);
  const forgetting = useFeedAction(async () => {
    assertReachable(session);
    await feed.friends.forget(id);
    leave();
  });

  return (
    <Screen title={friend?.displayName ?? t('feed.friends.title')} onBack={navigation.goBack}>
      {friend?.state === 'paired' ? (
        <Paired friend={friend} onRemoved={leave} />
      ) : (
        <EmptyState
          icon={UserRoundX}
          tone="neutral"
          title={t('feed.friends.unpaired')}
          message={t('feed.friends.unpairedMessage')}
          action={friend && { label: t('feed.friends.forget'), onPress: forgetting.mutate }}
        />
      )}
    </Screen>
  );
}
