import type { Invitation } from '@hearthroll/contracts';
import { chunk } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Share from 'lucide-react-native/icons/share';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Screen, showError, showToast, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { assertReachable, useAccountServices, usePlatform } from '../../services';
import { formatMoment } from '../progress/format-moment';
import { useFeedAction, useFeedState } from './use-feed';

const GROUPS_PER_LINE = 3;

export const hasExpired = ({ expiresAt }: Invitation) => Date.parse(expiresAt) <= Date.now();

function Code({ code, expiresAt }: Invitation) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const lines = chunk(code.split('-'), GROUPS_PER_LINE).map((groups) => groups.join(' '));

  function copy() {
    sharing.copyText(code);
    showToast(t('feed.invitation.copied'));
  }
  const send = () =>
    void sharing.shareText(t('feed.invitation.message', { code })).catch(showError);

  return (
    <>
      <Text variant="lead" tone="neutral">
        {t('feed.invitation.intro')}
      </Text>
      <Card variant="hero">
        <Text selectable centered variant="section" maxFontSizeMultiplier={1.3} style={styles.code}>
          {lines.join('\n')}
        </Text>
        <Text tone="neutral" centered>
          {t('feed.invitation.validity', { when: formatMoment(Date.parse(expiresAt)) })}
        </Text>
        <Button icon={Share} label={t('feed.invitation.send')} onPress={send} />
        <Button variant="secondary" icon={Copy} label={t('feed.invitation.copy')} onPress={copy} />
      </Card>
      <Text tone="neutral">{t('feed.invitation.note')}</Text>
    </>
  );
}

export function InvitationScreen({ navigation, route }: RootScreenProps<'FriendInvitation'>) {
  const { t } = useTranslation();
  const { feed, session } = useAccountServices();
  const { id } = route.params;
  const friend = useFeedState(({ friends }) => friends.find((each) => each.id === id));
  const cancelling = useFeedAction(async () => {
    assertReachable(session);
    await feed.friends.remove(id);
    if (navigation.isFocused()) navigation.goBack();
  });
  const invitation = friend?.invitation;

  return (
    <Screen
      title={t('feed.invitation.title')}
      onBack={navigation.goBack}
      footer={
        invitation && (
          <Button
            variant="plain"
            label={t('feed.invitation.cancel')}
            busy={cancelling.isPending}
            onPress={cancelling.mutate}
          />
        )
      }
    >
      {friend?.state === 'paired' ? (
        <EmptyState
          icon={HeartHandshake}
          tone="success"
          title={t('feed.pair.paired', { name: friend.displayName })}
          message={t('feed.invitation.pairedMessage')}
          action={{ label: t('feed.done'), onPress: navigation.goBack }}
        />
      ) : invitation && !hasExpired(invitation) ? (
        <Code {...invitation} />
      ) : (
        <EmptyState
          icon={TimerOff}
          tone="neutral"
          title={t('feed.invitation.expired')}
          action={{
            label: t('feed.invitation.again'),
            onPress: () => navigation.replace('PairFriend'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 30 },
});
