import CardSim from 'lucide-react-native/icons/card-sim';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, NotLoaded, Row, Screen, Section, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { describeCount } from '../albums/describe-album';
import { useFolderList } from './use-folders';
import { useImportFiles } from './use-import-files';

export function CameraImportScreen({ route, navigation }: RootScreenProps<'CameraImport'>) {
  const { t } = useTranslation();
  const list = useFolderList();
  const { importFiles, isPicking } = useImportFiles();
  const { data: folders } = list;
  const chosen = folders?.find(({ id }) => id === route.params?.folderId || folders.length === 1);

  function chooseFiles() {
    if (chosen) importFiles(chosen.id, () => navigation.replace('Folder', { id: chosen.id }));
  }

  return (
    <Screen
      title={t('folders.import.title')}
      onBack={navigation.goBack}
      footer={
        folders && (
          <Button
            icon={CardSim}
            label={t('folders.import.choose')}
            busy={isPicking}
            disabled={!chosen}
            onPress={chooseFiles}
          />
        )
      }
    >
      {folders ? (
        <>
          <Text variant="lead" tone="neutral">
            {t('folders.import.message')}
          </Text>
          <Section title={t('folders.import.into')} footer={t('folders.import.note')}>
            <Row
              icon={FolderPlus}
              title={t('folders.new')}
              subtitle={folders.length === 0 ? t('folders.import.firstFolder') : undefined}
              onPress={() => navigation.navigate('FolderSettings', { isForImport: true })}
            />
            {folders.map((folder) => (
              <ChoiceRow
                key={folder.id}
                role="radio"
                icon={Folder}
                title={folder.name}
                subtitle={describeCount(folder.assetCount)}
                checked={folder === chosen}
                onPress={() => navigation.setParams({ folderId: folder.id })}
              />
            ))}
          </Section>
        </>
      ) : (
        <NotLoaded queries={[list]} />
      )}
    </Screen>
  );
}
