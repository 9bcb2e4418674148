import { REMOVED_MEMBER_DAYS, type Member } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Dialog,
  EmptyState,
  Notice,
  Row,
  Screen,
  Section,
  showError,
} from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { describeMember } from './describe-member';
import { useFamilyChange, useMembers } from './use-family';

function MemberActions({ member: { id, username, hasJoined, erasesAt } }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [question, setQuestion] = useState<'reset' | 'remove'>();
  const reset = useFamilyChange((family) => family.reset(id));
  const standing = useFamilyChange((family) => (erasesAt ? family.restore(id) : family.remove(id)));
  const dismiss = () => setQuestion(undefined);

  function makeCode() {
    dismiss();
    reset.mutate(undefined, {
      onSuccess: (code) => navigation.navigate('MemberCode', { ...code, username, hasJoined }),
      onError: showError,
    });
  }

  function changeStanding() {
    dismiss();
    standing.mutateAsync().catch(showError);
  }

  if (erasesAt) {
    return (
      <>
        <Notice tone="warning" title={t('family.removed')} message={t('family.remove.standing')} />
        <Button
          icon={Undo2}
          label={t('family.remove.undo')}
          busy={standing.isPending}
          onPress={changeStanding}
        />
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t(hasJoined ? 'family.reset.action' : 'family.code.again')}
        busy={reset.isPending}
        disabled={standing.isPending}
        onPress={hasJoined ? () => setQuestion('reset') : makeCode}
      />
      <Button
        variant="danger"
        icon={UserX}
        label={t('family.remove.action')}
        busy={standing.isPending}
        disabled={reset.isPending}
        onPress={() => setQuestion('remove')}
      />
      <Dialog
        visible={question === 'reset'}
        icon={KeyRound}
        title={t('family.reset.title', { username })}
        message={t('family.reset.message')}
        confirm={{ label: t('family.reset.confirm'), onPress: makeCode }}
        onCancel={dismiss}
      >
        <Notice tone="warning" message={t('family.reset.warning')} />
      </Dialog>
      <Dialog
        visible={question === 'remove'}
        icon={UserX}
        destructive
        title={t('family.remove.title', { username })}
        message={
          hasJoined
            ? t('family.remove.message', { days: REMOVED_MEMBER_DAYS })
            : t('family.remove.invited')
        }
        confirm={{ label: t('family.remove.confirm'), onPress: changeStanding }}
        onCancel={dismiss}
      />
    </>
  );
}

export function MemberScreen({ navigation, route }: RootScreenProps<'Member'>) {
  const { t } = useTranslation();
  const member = useMembers().data?.find(({ id }) => id === route.params.id);

  return (
    <Screen title={t('family.member.title')} onBack={navigation.goBack}>
      {member ? (
        <>
          <Section>
            <Row icon={User} title={member.username} subtitle={describeMember(member)} />
          </Section>
          <MemberActions member={member} />
        </>
      ) : (
        <EmptyState
          icon={UserX}
          tone="neutral"
          title={t('family.member.gone')}
          action={{ label: t('family.code.done'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
