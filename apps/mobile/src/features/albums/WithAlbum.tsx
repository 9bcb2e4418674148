import type { AlbumSummary } from '@hearthroll/contracts';
import BookImage from 'lucide-react-native/icons/book-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotListed } from './NotListed';
import { useAlbumList } from './use-albums';

interface WithAlbumProps {
  id: string;
  children: (album: AlbumSummary) => ReactNode;
}

/** Shows a screen for as long as its album is there, which another person may end at any moment. */
export function WithAlbum({ id, children }: WithAlbumProps) {
  const { t } = useTranslation();
  const list = useAlbumList();
  const album = list.data?.find((each) => each.id === id);
  if (album) return children(album);
  return (
    <NotListed
      list={list}
      icon={BookImage}
      title={t('albums.gone.title')}
      message={t('albums.gone.message')}
    />
  );
}
