import { RECENTLY_DELETED_DAYS, type Asset } from '@hearthroll/contracts';
import { difference } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { AssetGrid, usePagedAssets } from '../grid';
import { daysLeft } from './days-left';
import { DeletedActions } from './DeletedActions';
import { DeletedTile } from './DeletedTile';

const KEPT = { days: RECENTLY_DELETED_DAYS };

export function RecentlyDeletedScreen({ navigation }: RootScreenProps<'RecentlyDeleted'>) {
  const { t } = useTranslation();
  const { media } = useAccountServices().session;
  const deleted = usePagedAssets(['deleted'], (cursor) => media.listDeleted({ cursor }));
  const { query, assets, loadAll } = deleted;

  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = assets.filter(({ id }) => chosenIds.has(id));
  const chooseNone = () => setChosenIds(new Set());
  const toggle = useCallback((id: string) => {
    setChosenIds((before) => {
      const ids = new Set(before);
      return ids.delete(id) ? ids : ids.add(id);
    });
  }, []);

  const renderTile = (asset: Asset, size: number) => (
    <DeletedTile
      asset={asset}
      daysLeft={asset.deletedAt ? daysLeft(asset.deletedAt, query.dataUpdatedAt) : KEPT.days}
      size={size}
      isChosen={chosenIds.has(asset.id)}
      onToggle={toggle}
    />
  );

  return (
    <Screen
      title={chosen.length ? t('library.selected', { count: chosen.length }) : t('deleted.title')}
      onBack={() => navigation.goBack()}
      actions={
        chosen.length > 0 && (
          <IconButton icon={X} label={t('library.stopSelecting')} onPress={chooseNone} />
        )
      }
      scroll={false}
    >
      <AssetGrid
        assets={deleted}
        renderTile={renderTile}
        header={assets.length > 0 && <Text tone="neutral">{t('deleted.hint', KEPT)}</Text>}
        empty={
          <EmptyState
            icon={Trash}
            title={t('deleted.empty')}
            message={t('deleted.emptyHint', KEPT)}
          />
        }
        words={{ offline: t('deleted.offline'), failed: t('deleted.failed') }}
      />
      {assets.length > 0 && (
        <DeletedActions
          chosen={chosen}
          loadAll={loadAll}
          onDone={async (gone) => {
            await query.refetch();
            const goneIds = gone.map(({ id }) => id);
            setChosenIds((ids) => new Set(difference([...ids], goneIds)));
          }}
        />
      )}
    </Screen>
  );
}
