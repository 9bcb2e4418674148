import type { AlbumSummary } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import BookImage from 'lucide-react-native/icons/book-image';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Blank, Card, List, NotLoaded, Screen, useTabBarInset } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { useChange } from '../actions/use-change';
import { CoverButton, type Covered } from './CoverButton';
import { describeAlbum } from './describe-album';
import { TitleForm } from './TitleForm';
import { finishAdding, tellAdded } from './use-add-to-album';
import { useAlbumList, useAlbums } from './use-albums';

export function AddToAlbumScreen({ route, navigation }: RootScreenProps<'AddToAlbum'>) {
  const { t } = useTranslation();
  const { assetIds } = route.params;
  const { account } = useAccountServices().session;
  const albums = useAlbums();
  const list = useAlbumList();
  const { tryChange } = useChange();
  const [isNaming, setNaming] = useState(false);
  const [isBusy, startAdding] = useTransition();
  const paddingBottom = useTabBarInset() + spacing.gutter;
  useEffect(() => () => finishAdding(false), []);

  function finish() {
    finishAdding(true);
    if (navigation.isFocused()) navigation.goBack();
  }
  const addTo = (album: AlbumSummary) =>
    startAdding(async () => {
      const add = async () => tellAdded(album, await albums.add(album.id, assetIds));
      if (await tryChange(add)) finish();
    });

  if (isNaming) {
    return (
      <Screen title={t('albums.new')} onBack={navigation.goBack}>
        <TitleForm
          submitLabel={t('albums.form.create')}
          save={(title) => albums.create(title, assetIds)}
          onSaved={(album) => {
            tellAdded(album, album.assetCount);
            finish();
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('albums.add.title')} onBack={navigation.goBack} scroll={false}>
      {list.data ? (
        <List
          data={list.data}
          keyExtractor={(album) => album.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.gutter,
            paddingTop: spacing.snug,
            paddingBottom,
          }}
          ListHeaderComponent={
            <Choice
              cover={null}
              icon={Plus}
              title={t('albums.new')}
              detail={t('albums.add.newHint', { count: assetIds.length })}
              disabled={isBusy}
              onPress={() => setNaming(true)}
            />
          }
          renderItem={({ item: album }) => (
            <Choice
              cover={album.cover}
              icon={BookImage}
              title={album.title}
              detail={describeAlbum(album, account.id)}
              disabled={isBusy}
              onPress={() => addTo(album)}
            />
          )}
        />
      ) : (
        <Blank>
          <NotLoaded queries={[list]} />
        </Blank>
      )}
    </Screen>
  );
}

function Choice(props: Covered & { disabled: boolean }) {
  return (
    <Card variant="rows" style={styles.choice}>
      <CoverButton shape="row" {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { marginBottom: spacing.snug, paddingHorizontal: spacing.snug },
});
