import { librarySearch } from '@hearthroll/client';
import type { Person } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, EmptyState, Screen, showToast, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { QuickAction } from '../albums/QuickAction';
import { useChange } from '../actions/use-change';
import { AssetGrid, SelectButton, usePagedAssets, useSelectionHeader } from '../grid';
import { Portrait } from './Portrait';
import { PEOPLE, usePeople } from './queries';
import { WithPerson } from './WithPerson';

export function PersonScreen({ route }: RootScreenProps<'Person'>) {
  return <WithPerson id={route.params.id}>{(person) => <Photos person={person} />}</WithPerson>;
}

export function NoPhotos() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Images}
      title={t('people.noPhotos.title')}
      message={t('people.noPhotos.message')}
    />
  );
}

function Photos({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useAccountServices();
  const paged = usePagedAssets([PEOPLE, 'photos', person.id], (cursor) =>
    librarySearch(session).assets({ person: person.id, cursor }),
  );
  return (
    <Screen
      scroll={false}
      title={person.name ?? t('people.unnamed')}
      onBack={() => navigation.goBack()}
      actions={paged.assets.length > 0 && <SelectButton selection={paged.selection} />}
      {...useSelectionHeader(paged.selection)}
    >
      <AssetGrid assets={paged} header={<Profile person={person} />} empty={<NoPhotos />} />
    </Screen>
  );
}

function Profile({ person: { id, name, hidden, faceCount, coverFaceId } }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = usePeople();
  const { tryChange } = useChange();

  async function toggleHidden() {
    await people.change(id, { hidden: !hidden });
    showToast(t(hidden ? 'people.hide.undone' : 'people.hide.done'));
  }

  return (
    <>
      <View style={styles.summary}>
        <Portrait faceId={coverFaceId} size={96} />
        <Text variant="row" tone="neutral">
          {t('people.photos', { count: faceCount })}
        </Text>
        {hidden && (
          <View>
            <Badge tone="warning" label={t('people.shelves.hidden.label')} />
          </View>
        )}
      </View>
      <View style={styles.actions}>
        <QuickAction
          icon={Pencil}
          label={t(name ? 'people.name.change' : 'people.name.add')}
          onPress={() => navigation.navigate('PersonName', { id })}
        />
        <QuickAction
          icon={Merge}
          label={t('people.merge.action')}
          onPress={() => navigation.navigate('MergePerson', { id })}
        />
        <QuickAction
          icon={ScanFace}
          label={t('people.review.action')}
          onPress={() => navigation.navigate('PersonFaces', { id })}
        />
        <QuickAction
          icon={hidden ? Eye : EyeOff}
          label={t(hidden ? 'people.hide.undo' : 'people.hide.action')}
          onPress={() => void tryChange(toggleHidden)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.snug, paddingVertical: spacing.tight },
  actions: { flexDirection: 'row', gap: spacing.snug, paddingBottom: spacing.tight },
});
