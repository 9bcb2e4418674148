import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { TitleForm } from './TitleForm';
import { useAlbums } from './use-albums';

export function AlbumTitleScreen({ route, navigation }: RootScreenProps<'AlbumTitle'>) {
  const { t } = useTranslation();
  const albums = useAlbums();
  const album = route.params;
  return (
    <Screen title={t(album ? 'albums.rename' : 'albums.new')} onBack={navigation.goBack}>
      {album ? (
        <TitleForm
          title={album.title}
          submitLabel={t('albums.form.save')}
          save={(title) => albums.change(album.id, { title })}
          onSaved={() => navigation.goBack()}
        />
      ) : (
        <TitleForm
          submitLabel={t('albums.form.create')}
          save={(title) => albums.create(title)}
          onSaved={({ id }) => navigation.replace('Album', { id })}
        />
      )}
    </Screen>
  );
}
