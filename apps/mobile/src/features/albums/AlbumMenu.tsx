import type { AlbumSummary } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { CollectionMenu } from './CollectionMenu';
import { useAlbums } from './use-albums';

export function AlbumMenu({ album, isMaker }: { album: AlbumSummary; isMaker: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const albums = useAlbums();
  const { id, title, members } = album;

  const rename = {
    label: t('albums.rename'),
    icon: Pencil,
    onPress: () => navigation.navigate('AlbumTitle', { id, title }),
  };
  const deletion = {
    label: t('albums.delete.action'),
    icon: Trash,
    question: t('albums.delete.title', { title }),
    message: t(members.length > 0 ? 'albums.delete.familyMessage' : 'albums.delete.message'),
    run: () => albums.delete(id),
  };
  const leaving = {
    label: t('albums.leave.action'),
    icon: LogOut,
    question: t('albums.leave.title', { title }),
    message: t('albums.leave.message'),
    run: () => albums.leave(id),
  };
  return (
    <CollectionMenu
      label={t('albums.options')}
      items={isMaker ? [rename] : []}
      parting={isMaker ? deletion : leaving}
    />
  );
}
