import type { FeedFriend } from '@hearthroll/client';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Button, Row, Screen, Section } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { formatMoment } from '../progress/format-moment';
import { hasExpired } from './InvitationScreen';
import { NoFriends } from './NoFriends';
import { PersonRow } from './PersonRow';
import { useFeedState, usePairedFriends } from './use-feed';

export function FriendsScreen({ navigation }: RootScreenProps<'Friends'>) {
  const { t } = useTranslation();
  const deviceId = useAccountServices().session.device.id;
  const all = useFeedState((state) => state.friends);
  const paired = usePairedFriends();
  const invitations = all.flatMap(({ id, invitation }) =>
    invitation ? { id, ...invitation } : [],
  );
  const removed = all.filter(({ state }) => state === 'removed');

  function whereIs({ state, peerDeviceId, isHomeOnly }: FeedFriend) {
    if (state === 'removed') return 'unpaired';
    if (peerDeviceId === deviceId) return 'here';
    return isHomeOnly ? 'homeOnly' : 'elsewhere';
  }
  const people = (title: string, friends: FeedFriend[]) =>
    friends.length > 0 && (
      <Section title={title}>
        {friends.map((friend) => (
          <PersonRow
            key={friend.id}
            friendId={friend.id}
            name={friend.displayName}
            detail={t(`feed.friends.${whereIs(friend)}`)}
            onPress={() => navigation.navigate('Friend', { id: friend.id })}
          />
        ))}
      </Section>
    );

  return (
    <Screen title={t('feed.friends.title')} onBack={navigation.goBack}>
      {paired.length + invitations.length + removed.length === 0 ? (
        <NoFriends />
      ) : (
        <Button
          icon={UserRoundPlus}
          label={t('feed.pair.title')}
          onPress={() => navigation.navigate('PairFriend')}
        />
      )}
      {invitations.length > 0 && (
        <Section title={t('feed.friends.invited')}>
          {invitations.map((invitation) => (
            <Row
              key={invitation.id}
              icon={MailOpen}
              title={t('feed.friends.invitation', { start: invitation.code.slice(0, 4) })}
              subtitle={
                hasExpired(invitation)
                  ? t('feed.invitation.expired')
                  : t('feed.invitation.validity', {
                      when: formatMoment(Date.parse(invitation.expiresAt)),
                    })
              }
              onPress={() => navigation.navigate('FriendInvitation', { id: invitation.id })}
            />
          ))}
        </Section>
      )}
      {people(t('feed.friends.paired'), paired)}
      {people(t('feed.friends.removed'), removed)}
    </Screen>
  );
}
