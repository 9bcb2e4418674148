import { spacing } from '@hearthroll/design-tokens';
import { chunk } from 'es-toolkit';
import BookImage from 'lucide-react-native/icons/book-image';
import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Blank,
  EmptyState,
  IconButton,
  List,
  Menu,
  NotLoaded,
  Row,
  Screen,
  Section,
  Text,
  useTabBarInset,
} from '../../components';
import type { TabScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { useFolderList } from '../folders/use-folders';
import { OfflineNotice } from '../library/OfflineNotice';
import { CategoryCards } from '../rediscover/CategoryCards';
import { CoverButton, type Covered } from './CoverButton';
import { describeAlbum, describeCount } from './describe-album';
import { PhotoMark } from './PhotoMark';
import { useAlbumList } from './use-albums';

const LEAST_COLUMNS = 2;
const CARD_POINTS = 190;

type Line = 'noAlbums' | 'foldersHeading' | Covered[];

export function AlbumsScreen({ navigation }: TabScreenProps<'Albums'>) {
  const { t } = useTranslation();
  const { account } = useAccountServices().session;
  const [albums, folders] = [useAlbumList(), useFolderList()];
  const [isMenuOpen, setMenuOpen] = useState(false);
  const paddingBottom = useTabBarInset();
  const columns = Math.max(LEAST_COLUMNS, Math.floor(useWindowDimensions().width / CARD_POINTS));

  const newAlbum = { label: t('albums.new'), onPress: () => navigation.navigate('AlbumTitle') };
  const newFolder = {
    label: t('folders.new'),
    onPress: () => navigation.navigate('FolderSettings'),
  };
  const cameraImport = {
    label: t('folders.import.title'),
    onPress: () => navigation.navigate('CameraImport'),
  };

  const albumCards = albums.data?.map((album): Covered => ({
    cover: album.cover,
    icon: BookImage,
    title: album.title,
    detail: describeAlbum(album, account.id),
    mark: album.members.length > 0 && <PhotoMark icon={Users} inset={spacing.snug} />,
    onPress: () => navigation.navigate('Album', { id: album.id }),
  }));
  const folderCards = folders.data?.map((folder): Covered => ({
    cover: folder.cover,
    icon: Folder,
    title: folder.name,
    detail: describeCount(folder.assetCount),
    onPress: () => navigation.navigate('Folder', { id: folder.id }),
  }));

  function renderLine({ item: line }: { item: Line }) {
    if (line === 'noAlbums') {
      return (
        <EmptyState
          icon={BookImage}
          title={t('albums.empty.title')}
          message={t('albums.empty.message')}
          action={newAlbum}
        />
      );
    }
    if (line === 'foldersHeading') {
      return (
        <View style={styles.heading}>
          <Text role="heading" variant="section">
            {t('folders.heading')}
          </Text>
          <Section>
            <Row
              icon={Camera}
              title={cameraImport.label}
              subtitle={t('folders.import.hint')}
              onPress={cameraImport.onPress}
            />
          </Section>
        </View>
      );
    }
    return (
      <View style={styles.cards}>
        {line.map((card, index) => (
          <View key={index} style={[styles.card, { width: `${100 / columns}%` }]}>
            <CoverButton shape="card" {...card} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <Screen
      title={t('common.tabs.Albums')}
      scroll={false}
      actions={
        <IconButton icon={Plus} label={t('albums.create')} onPress={() => setMenuOpen(true)} />
      }
    >
      {albumCards && folderCards ? (
        <List<Line>
          data={[
            ...(albumCards.length > 0 ? chunk(albumCards, columns) : (['noAlbums'] as const)),
            'foldersHeading',
            ...chunk(folderCards, columns),
          ]}
          renderItem={renderLine}
          ListHeaderComponent={
            <View style={styles.header}>
              <OfflineNotice />
              <CategoryCards columns={columns} />
              {albumCards.length > 0 && (
                <Text role="heading" variant="section" style={styles.albumsHeading}>
                  {t('albums.heading')}
                </Text>
              )}
            </View>
          }
          getItemType={(line) => (typeof line === 'string' ? line : 'cards')}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingTop: spacing.snug, paddingBottom }}
        />
      ) : (
        <Blank>
          <NotLoaded
            shape="cards"
            queries={[albums, folders]}
            words={{ offline: t('albums.offline') }}
          />
        </Blank>
      )}
      <Menu
        visible={isMenuOpen}
        title={t('albums.create')}
        items={[
          { ...newAlbum, icon: BookImage },
          { ...newFolder, icon: FolderPlus },
          { ...cameraImport, icon: Camera },
        ]}
        onClose={() => setMenuOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  albumsHeading: { paddingTop: spacing.gap },
  heading: { gap: spacing.gap, padding: spacing.gutter, paddingTop: spacing.snug },
  cards: {
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter - spacing.gap / 2,
    paddingBottom: spacing.gutter,
  },
  card: { paddingHorizontal: spacing.gap / 2 },
});
