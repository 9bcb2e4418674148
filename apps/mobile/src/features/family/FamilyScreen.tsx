import { REMOVED_MEMBER_DAYS, type Member } from '@hearthroll/contracts';
import { partition } from 'es-toolkit';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button, Notice, NotLoaded, Row, Screen, Section } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { describeMember } from './describe-member';
import { useMembers } from './use-family';

export function FamilyScreen({ navigation }: RootScreenProps<'Family'>) {
  const { t } = useTranslation();
  const members = useMembers();
  const [removed, present] = partition(members.data ?? [], ({ erasesAt }) => erasesAt !== null);

  function rowOf(member: Member) {
    const { id, username, role, hasJoined, erasesAt } = member;
    const isOwner = role === 'owner';
    return (
      <Row
        key={id}
        icon={erasesAt ? UserX : User}
        tone={hasJoined && !erasesAt ? 'info' : 'neutral'}
        title={isOwner ? t('family.you', { username }) : username}
        subtitle={describeMember(member)}
        onPress={isOwner ? undefined : () => navigation.navigate('Member', { id })}
      />
    );
  }

  return (
    <Screen
      title={t('family.title')}
      onBack={navigation.goBack}
      footer={
        members.data && (
          <Button
            icon={UserPlus}
            label={t('family.add.title')}
            onPress={() => navigation.navigate('AddMember')}
          />
        )
      }
    >
      {members.data && members.error && (
        <Notice
          tone="warning"
          title={t('family.outdated')}
          message={describeError(members.error)}
        />
      )}
      {members.data ? (
        <Section footer={t('family.privacy')}>{present.map(rowOf)}</Section>
      ) : (
        <NotLoaded queries={[members]} words={{ failed: t('family.loadFailed') }} />
      )}
      {removed.length > 0 && (
        <Section
          title={t('family.removed')}
          footer={t('family.removedNote', { days: REMOVED_MEMBER_DAYS })}
        >
          {removed.map(rowOf)}
        </Section>
      )}
    </Screen>
  );
}
