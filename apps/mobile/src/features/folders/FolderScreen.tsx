import type { Asset, CameraFolder } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import CardSim from 'lucide-react-native/icons/card-sim';
import Folder from 'lucide-react-native/icons/folder';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, Screen, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { CollectionMenu } from '../albums/CollectionMenu';
import { describeCount } from '../albums/describe-album';
import { NotListed } from '../albums/NotListed';
import { PhotoMark } from '../albums/PhotoMark';
import { AssetGrid, SelectButton, usePagedAssets, useSelectionHeader } from '../grid';
import { ImportCard } from './ImportCard';
import { useFolderList, useFolders } from './use-folders';
import { useImportFiles } from './use-import-files';
import { countEarlier } from './use-version-history';

export function FolderScreen({ route }: RootScreenProps<'Folder'>) {
  const { t } = useTranslation();
  const list = useFolderList();
  const folder = list.data?.find(({ id }) => id === route.params.id);
  if (folder) return <OpenFolder folder={folder} />;
  return (
    <NotListed
      list={list}
      icon={Folder}
      title={t('folders.gone.title')}
      message={t('folders.gone.message')}
    />
  );
}

/** Apart from the screen, so that its progress does not draw the grid again. */
function FolderImportCard({ folderId }: { folderId: string }) {
  const { imports } = useAccountServices();
  const work = useStore(imports.state, (all) => all.find((each) => each.folderId === folderId));
  return work && <ImportCard work={work} />;
}

function OpenFolder({ folder }: { folder: CameraFolder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imports } = useAccountServices();
  const folders = useFolders();
  const { importFiles, isPicking } = useImportFiles();
  const { id, name, keepVersions, assetCount } = folder;
  const paged = usePagedAssets(['folder', id], (cursor) => folders.listAssets(id, cursor), {
    savedAs: `folder/${id}`,
  });
  const selectionHeader = useSelectionHeader(paged.selection);

  const settings = {
    label: t('folders.settings'),
    icon: Settings2,
    onPress: () => navigation.navigate('FolderSettings', { folder: { id, name, keepVersions } }),
  };
  const deletion = {
    label: t('folders.delete.action'),
    icon: Trash,
    question: t('albums.delete.title', { title: name }),
    message: t('folders.delete.message'),
    async run() {
      await folders.delete(id);
      await imports.dismiss(id);
    },
  };

  function markVersions(asset: Asset) {
    const count = countEarlier(asset) + 1;
    return (
      count > 1 && (
        <PhotoMark
          icon={RotateCcwClock}
          label={String(count)}
          spokenLabel={t('folders.versions.count', { count })}
        />
      )
    );
  }

  return (
    <Screen
      title=""
      onBack={navigation.goBack}
      scroll={false}
      actions={
        <>
          {paged.assets.length > 0 && <SelectButton selection={paged.selection} />}
          <CollectionMenu label={t('folders.options')} items={[settings]} parting={deletion} />
        </>
      }
      {...selectionHeader}
    >
      <AssetGrid
        assets={paged}
        tileMark={markVersions}
        header={
          <>
            <Text role="heading" variant="section" style={styles.line}>
              {name}
            </Text>
            <Button
              icon={CardSim}
              variant="secondary"
              label={t('folders.import.action')}
              busy={isPicking}
              onPress={() => importFiles(id)}
            />
            <FolderImportCard folderId={id} />
            {assetCount > 0 && (
              <Text variant="row" tone="neutral" style={styles.line}>
                {t('folders.summary', { items: describeCount(assetCount), count: keepVersions })}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Folder}
            title={t('folders.blank.title')}
            message={t('folders.blank.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: spacing.tight },
});
