import type { FeedFriend } from '@hearthroll/client';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, Notice, Row, Section, Sheet } from '../../components';
import { useAccountServices } from '../../services';
import { usePairedFriends } from './use-feed';
import { nameSome } from './words';

const namesOf = (friends: FeedFriend[]) => nameSome(friends.map(({ displayName }) => displayName));

export function Audience({
  chosen,
  onChange,
}: {
  chosen: FeedFriend[];
  onChange: (ids: string[]) => void;
}) {
  const { t } = useTranslation();
  const friends = usePairedFriends();
  const [isOpen, setOpen] = useState(false);
  const chosenIds = chosen.map(({ id }) => id);
  const isEveryone = chosen.length === friends.length;
  const everyone = t('feed.compose.everyone', { total: friends.length });

  return (
    <>
      <Section>
        <Row
          icon={UsersRound}
          title={t('feed.compose.audience')}
          subtitle={
            isEveryone && friends.length > 1
              ? everyone
              : namesOf(chosen) || t('feed.compose.nobody')
          }
          onPress={() => setOpen(true)}
        />
      </Section>
      <Sheet visible={isOpen} title={t('feed.compose.audience')} onClose={() => setOpen(false)}>
        <Section footer={t('feed.comments.apart')}>
          <ChoiceRow
            role="checkbox"
            title={everyone}
            checked={isEveryone}
            onPress={() => onChange(isEveryone ? [] : friends.map(({ id }) => id))}
          />
          {friends.map(({ id, displayName }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              title={displayName}
              checked={chosenIds.includes(id)}
              onPress={() => onChange(xor(chosenIds, [id]))}
            />
          ))}
        </Section>
        <Button label={t('feed.done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

/** Says which of these friends a connection route keeps the pictures from. */
export function RouteWarning({ friends }: { friends: FeedFriend[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useAccountServices();
  const { data: route } = useQuery({
    queryKey: ['route-for-friends'],
    queryFn: () => session.routes.status(),
    subscribed: useIsFocused(),
  });
  const elsewhere = friends.filter(({ peerDeviceId }) => peerDeviceId !== session.device.id);
  const own = route?.state === 'off' || route?.state === 'failed' ? route.state : undefined;
  const cutOff = own ? elsewhere : elsewhere.filter(({ isHomeOnly }) => isHomeOnly);
  if (cutOff.length === 0) return null;

  const onPress = () => navigation.navigate('ConnectionRoute');
  return (
    <Notice
      tone="warning"
      title={t('feed.compose.route.title', { names: namesOf(cutOff) })}
      message={t(`feed.compose.route.${own ?? 'theirs'}`)}
      action={own && { label: t('feed.compose.route.action'), onPress }}
    />
  );
}
