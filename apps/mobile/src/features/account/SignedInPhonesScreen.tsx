import { listPhones, signOutPhone } from '@hearthroll/client';
import type { SignedInPhone } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Dialog,
  NotLoaded,
  Row,
  Screen,
  Section,
  showError,
  showToast,
} from '../../components';
import { useAccountServices } from '../../services';
import { formatMoment } from '../progress/format-moment';

const queryKey = ['signed-in-phones'];

function PhoneRow({ phone }: { phone: SignedInPhone }) {
  const { t } = useTranslation();
  const line = (fact: 'since' | 'seen', time: string) =>
    t(`account.phones.${fact}`, { moment: formatMoment(Date.parse(time)) });
  const lines = [line('since', phone.signedInAt)];
  if (phone.lastSeenAt && !phone.isCurrent) lines.push(line('seen', phone.lastSeenAt));
  return (
    <Row
      icon={Smartphone}
      tone={phone.isCurrent ? 'success' : 'info'}
      title={phone.name}
      subtitle={lines.join('\n')}
    />
  );
}

function OtherPhone({ phone }: { phone: SignedInPhone }) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const queries = useQueryClient();
  const [isAsking, setAsking] = useState(false);
  const { id, name } = phone;
  const signOut = useMutation({
    mutationFn: () => signOutPhone(session, id),
    onMutate: () => setAsking(false),
    onSuccess() {
      showToast(t('account.phones.done', { name }), { tone: 'success' });
      return queries.invalidateQueries({ queryKey });
    },
    onError: showError,
  });

  return (
    <View>
      <PhoneRow phone={phone} />
      <Button
        variant="secondary"
        compact
        icon={LogOut}
        label={t('account.phones.signOut')}
        spokenLabel={t('account.phones.signOutNamed', { name })}
        busy={signOut.isPending}
        onPress={() => setAsking(true)}
        style={styles.signOut}
      />
      <Dialog
        visible={isAsking}
        icon={LogOut}
        title={t('account.phones.question', { name })}
        message={t('account.phones.consequence')}
        destructive
        confirm={{ label: t('account.phones.signOut'), onPress: () => signOut.mutate() }}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}

function PhoneList({ phones }: { phones: SignedInPhone[] }) {
  const { t } = useTranslation();
  const [[current], others] = partition(phones, (phone) => phone.isCurrent);
  const isAlone = others.length === 0;
  return (
    <>
      <Section
        title={t('account.phones.current')}
        footer={isAlone ? t('account.phones.alone') : undefined}
      >
        {current && <PhoneRow phone={current} />}
      </Section>
      {!isAlone && (
        <Section title={t('account.phones.others')} footer={t('account.phones.advice')}>
          {others.map((phone) => (
            <OtherPhone key={phone.id} phone={phone} />
          ))}
        </Section>
      )}
    </>
  );
}

export function SignedInPhonesScreen() {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const navigation = useNavigation();
  const phones = useQuery({ queryKey, queryFn: () => listPhones(session) });

  return (
    <Screen title={t('account.phones.title')} onBack={() => navigation.goBack()}>
      {phones.isSuccess ? (
        <PhoneList phones={phones.data} />
      ) : (
        <NotLoaded queries={[phones]} words={{ failed: t('account.phones.failed') }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginHorizontal: spacing.card, marginBottom: spacing.card },
});
