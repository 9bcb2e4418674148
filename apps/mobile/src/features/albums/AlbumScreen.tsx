import type { AlbumSummary, Asset } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import BookImage from 'lucide-react-native/icons/book-image';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Link from 'lucide-react-native/icons/link';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen, showToast, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import type { AssetAction } from '../actions/asset-action';
import { useChange } from '../actions/use-change';
import {
  AssetGrid,
  SelectButton,
  usePagedAssets,
  usePickAssets,
  useSelectionHeader,
} from '../grid';
import { ShareLinkSheet } from '../links';
import { AlbumMenu } from './AlbumMenu';
import { describeAlbum } from './describe-album';
import { PhotoMark } from './PhotoMark';
import { QuickAction } from './QuickAction';
import { tellAdded } from './use-add-to-album';
import { useAlbums } from './use-albums';
import { WithAlbum } from './WithAlbum';

const idsOf = (assets: Asset[]) => assets.map((asset) => asset.id);

export function AlbumScreen({ route }: RootScreenProps<'Album'>) {
  return <WithAlbum id={route.params.id}>{(album) => <OpenAlbum album={album} />}</WithAlbum>;
}

function OpenAlbum({ album }: { album: AlbumSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useAccountServices().session;
  const albums = useAlbums();
  const { tryChange } = useChange();
  const pickAssets = usePickAssets();
  const [isLinkOpen, setLinkOpen] = useState(false);
  const { id, members } = album;
  const paged = usePagedAssets(['album', id], (cursor) => albums.listAssets(id, cursor), {
    savedAs: `album/${id}`,
  });
  const selectionHeader = useSelectionHeader(paged.selection);
  const isMaker = album.accountId === account.id;

  async function addPhotos() {
    const assets = await pickAssets({ title: t('albums.addPhotos') });
    if (assets) await tryChange(async () => tellAdded(album, await albums.add(id, idsOf(assets))));
  }

  const remove: AssetAction = {
    label: t('albums.remove.action'),
    shortLabel: t('albums.remove.short'),
    icon: ImageMinus,
    async run(assets) {
      const areOwn = assets.every((asset) => asset.accountId === account.id);
      if (!areOwn && !isMaker) {
        showToast(t('albums.remove.onlyOwn'), { tone: 'warning' });
        return false;
      }
      const undo = {
        label: t('albums.remove.undo'),
        onPress: () => void tryChange(() => albums.add(id, idsOf(assets))),
      };
      return tryChange(async () => {
        await albums.remove(id, idsOf(assets));
        showToast(
          t('albums.remove.done', { count: assets.length }),
          areOwn ? { action: undo } : {},
        );
      });
    },
  };
  const makeCover: AssetAction = {
    label: t('albums.cover.action'),
    icon: BookImage,
    run: ([asset]) =>
      tryChange(async () => {
        await albums.change(id, { coverAssetId: asset?.id });
        showToast(t('albums.cover.done'));
      }),
  };

  function markOwner({ accountId }: Asset) {
    const owner = accountId !== account.id && members.find((member) => member.id === accountId);
    return owner && <PhotoMark edge="bottom" label={owner.username} />;
  }

  return (
    <Screen
      title=""
      onBack={navigation.goBack}
      scroll={false}
      actions={
        <>
          {paged.assets.length > 0 && <SelectButton selection={paged.selection} />}
          <AlbumMenu album={album} isMaker={isMaker} />
        </>
      }
      {...selectionHeader}
    >
      <AssetGrid
        assets={paged}
        extraAction={remove}
        singleAction={isMaker ? makeCover : undefined}
        tileMark={members.length > 0 ? markOwner : undefined}
        header={
          <>
            <Text role="heading" variant="section" style={styles.line}>
              {album.title}
            </Text>
            <View style={styles.actions}>
              <QuickAction
                icon={ImagePlus}
                label={t('albums.addPhotos')}
                onPress={() => void addPhotos()}
              />
              <QuickAction
                icon={Users}
                label={t('albums.people.action')}
                onPress={() => navigation.navigate('AlbumPeople', { id })}
              />
              {isMaker && (
                <QuickAction
                  icon={Link}
                  label={t('albums.link')}
                  onPress={() => setLinkOpen(true)}
                />
              )}
            </View>
            {album.assetCount > 0 && (
              <Text variant="row" tone="neutral" style={styles.line}>
                {describeAlbum(album, account.id)}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={BookImage}
            title={t('albums.blank.title')}
            message={t('albums.blank.message')}
          />
        }
      />
      {isMaker && (
        <ShareLinkSheet
          album={album}
          isFamilyAlbum={members.length > 0}
          visible={isLinkOpen}
          onClose={() => setLinkOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.snug },
  line: { paddingTop: spacing.tight },
});
