import { useQuery } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Loading, Notice, Row, Section, SwitchRow } from '../../components';
import { describeError } from '../../i18n';
import { usePlatform } from '../../services';
import { useChangeSettings } from './use-change-settings';

export function AlbumChoice({ albumIds }: { albumIds: string[] | null }) {
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const change = useChangeSettings();
  const albums = useQuery({
    queryKey: ['phone-albums'],
    queryFn: () => photos.albums(),
    enabled: albumIds !== null,
  });
  const note = albumIds?.length === 0 ? t('backup.albums.noneChosen') : t('backup.albums.note');

  return (
    <>
      <Section title={t('backup.albums.title')} footer={albumIds ? note : undefined}>
        <SwitchRow
          icon={Images}
          title={t('backup.albums.all')}
          subtitle={t(albumIds ? 'backup.albums.onlyChosen' : 'backup.albums.everything')}
          value={albumIds === null}
          // Whoever turns this off wants something left out, so nothing is sent until it is chosen.
          onValueChange={(all) => change({ albumIds: all ? null : [] })}
        />
        {albumIds && albums.isPending && <Loading />}
        {albumIds && albums.data?.length === 0 && (
          <Row title={t('backup.albums.empty')} subtitle={t('backup.albums.emptyHint')} />
        )}
        {albumIds &&
          albums.data?.map(({ id, title, count }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              title={title}
              subtitle={t('backup.albums.items', { count })}
              checked={albumIds.includes(id)}
              onPress={() => change({ albumIds: xor(albumIds, [id]) })}
            />
          ))}
      </Section>
      {albumIds && albums.isError && (
        <Notice
          tone="danger"
          title={t('backup.albums.failed')}
          message={describeError(albums.error)}
          action={{ label: t('common.tryAgain'), onPress: () => void albums.refetch() }}
        />
      )}
    </>
  );
}
