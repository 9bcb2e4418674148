import type { AlbumSummary } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { sumBy, xor } from 'es-toolkit';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  EmptyState,
  Notice,
  NotLoaded,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { useChange } from '../actions/use-change';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { describeCount } from './describe-album';
import { useAlbums } from './use-albums';
import { WithAlbum } from './WithAlbum';

export function AlbumPeopleScreen({ route, navigation }: RootScreenProps<'AlbumPeople'>) {
  const { t } = useTranslation();
  const { account } = useAccountServices().session;
  return (
    <WithAlbum id={route.params.id}>
      {(album) => (
        <Screen title={t('albums.people.title')} onBack={navigation.goBack}>
          {album.accountId === account.id ? (
            <MemberChoice album={album} />
          ) : (
            <Members album={album} />
          )}
        </Screen>
      )}
    </WithAlbum>
  );
}

function Members({ album }: { album: AlbumSummary }) {
  const { t } = useTranslation();
  return (
    <Section footer={t('albums.people.memberNote')}>
      {album.members.map(({ id, username, assetCount }) => {
        const items = describeCount(assetCount);
        const subtitle = id === album.accountId ? t('albums.people.maker', { items }) : items;
        return <Row key={id} icon={UserRound} title={username} subtitle={subtitle} />;
      })}
    </Section>
  );
}

function MemberChoice({ album }: { album: AlbumSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const albums = useAlbums();
  const { tryChange } = useChange();
  const relatives = useQuery({ queryKey: ['relatives'], queryFn: albums.listRelatives });
  const members = album.members.filter(({ id }) => id !== album.accountId);
  const memberIds = members.map(({ id }) => id);
  const [chosenIds = memberIds, setChosenIds] = useState<string[]>();
  const [isSaving, startSaving] = useTransition();
  const isChanged = xor(chosenIds, memberIds).length > 0;
  const { question, unguarded } = useLeaveGuard(isChanged);

  if (!relatives.data) return <NotLoaded queries={[relatives]} />;
  if (relatives.data.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('albums.people.nobody.title')}
        message={t('albums.people.nobody.message')}
      />
    );
  }

  const save = () =>
    startSaving(async () => {
      if (await tryChange(() => albums.setMembers(album.id, chosenIds)))
        unguarded(navigation.goBack);
    });
  const leavingCount = sumBy(members, ({ id, assetCount }) =>
    chosenIds.includes(id) ? 0 : assetCount,
  );

  return (
    <>
      <Text variant="lead" tone="neutral">
        {t('albums.people.message', { title: album.title })}
      </Text>
      <Section footer={t('albums.people.makerNote')}>
        {relatives.data.map(({ id, username }) => {
          const member = members.find((each) => each.id === id);
          return (
            <ChoiceRow
              key={id}
              role="checkbox"
              icon={UserRound}
              title={username}
              subtitle={member && describeCount(member.assetCount)}
              checked={chosenIds.includes(id)}
              disabled={isSaving}
              onPress={() => setChosenIds(xor(chosenIds, [id]))}
            />
          );
        })}
      </Section>
      {leavingCount > 0 && (
        <Notice tone="warning" message={t('albums.people.leaving', { count: leavingCount })} />
      )}
      <Button label={t('albums.form.save')} busy={isSaving} disabled={!isChanged} onPress={save} />
      {question}
    </>
  );
}
