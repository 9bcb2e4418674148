import { hasErrorCode, RECENTLY_DELETED_DAYS, type Asset } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { difference } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, IconButton, Loading, Notice, Screen, Text } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { daysLeft } from './days-left';
import { DeletedActions } from './DeletedActions';
import { DeletedTile } from './DeletedTile';
import { useDeletedAssets } from './use-deleted-assets';

const LEAST_COLUMNS = 3;
const TILE_POINTS = 124;
const KEPT = { days: RECENTLY_DELETED_DAYS };

export function RecentlyDeletedScreen({ navigation }: RootScreenProps<'RecentlyDeleted'>) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const isOffline = useStore(session.live, ({ connection }) => connection === 'offline');
  const { query, loadAll } = useDeletedAssets();
  const { data: assets = [], error } = query;

  const [width, setWidth] = useState(0);
  const columns = Math.max(LEAST_COLUMNS, Math.floor(width / TILE_POINTS));

  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = assets.filter(({ id }) => chosenIds.has(id));
  const chooseNone = () => setChosenIds(new Set());
  const toggle = useCallback((id: string) => {
    setChosenIds((before) => {
      const ids = new Set(before);
      return ids.delete(id) ? ids : ids.add(id);
    });
  }, []);

  const tryAgain = {
    label: t('common.tryAgain'),
    onPress() {
      session.reconnect();
      void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
    },
  };
  const trouble =
    isOffline || hasErrorCode(error, 'DEVICE_UNREACHABLE')
      ? { icon: WifiOff, title: t('errors.DEVICE_UNREACHABLE'), message: t('deleted.offline') }
      : error && { icon: CircleAlert, title: t('deleted.failed'), message: describeError(error) };
  const notice = trouble && <Notice tone="warning" {...trouble} action={tryAgain} />;

  const renderTile = ({ item: asset }: { item: Asset }) => (
    <DeletedTile
      asset={asset}
      daysLeft={asset.deletedAt ? daysLeft(asset.deletedAt, query.dataUpdatedAt) : KEPT.days}
      size={width / columns}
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
      {assets.length === 0 ? (
        <ScrollView contentContainerStyle={styles.grow}>
          {trouble ? (
            <EmptyState tone="warning" {...trouble} action={tryAgain} />
          ) : query.isPending ? (
            <Loading />
          ) : (
            <EmptyState
              icon={Trash}
              title={t('deleted.empty')}
              message={t('deleted.emptyHint', KEPT)}
            />
          )}
        </ScrollView>
      ) : (
        <>
          <View style={styles.grid} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            {width > 0 && (
              <FlashList
                data={assets}
                numColumns={columns}
                keyExtractor={({ id }) => id}
                renderItem={renderTile}
                showsVerticalScrollIndicator={false}
                onEndReachedThreshold={2}
                onEndReached={() => {
                  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
                }}
                ListHeaderComponent={
                  <View style={styles.header}>
                    {(!query.isFetchNextPageError && notice) || (
                      <Text tone="neutral">{t('deleted.hint', KEPT)}</Text>
                    )}
                  </View>
                }
                ListFooterComponent={
                  <View style={styles.footer}>
                    {query.isFetchingNextPage ? <Loading /> : query.isFetchNextPageError && notice}
                  </View>
                }
              />
            )}
          </View>
          <DeletedActions
            chosen={chosen}
            loadAll={loadAll}
            onDone={async (gone) => {
              await query.refetch();
              const goneIds = gone.map(({ id }) => id);
              setChosenIds((ids) => new Set(difference([...ids], goneIds)));
            }}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  grid: { flex: 1, marginHorizontal: spacing.gutter },
  header: { paddingBottom: spacing.gap },
  footer: { paddingVertical: spacing.snug },
});
