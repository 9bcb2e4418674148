import { deviceDisks } from '@hearthroll/client';
import type { DamagedFile } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  Notice,
  NotLoaded,
  Screen,
  Text,
  useTabBarInset,
} from '../../components';
import { COLUMN_WIDTH } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { touchStyles, useTheme } from '../../theme';
import { formatBytes, formatDayTitle } from '../../utils/format';
import { itemOf, useAssetList } from '../grid';
import { Thumbnail } from '../pictures/Thumbnail';
import { useDiskNews } from './use-disks';

const PICTURE_SIZE = 56;

function FileRow({ file, onPress }: { file: DamagedFile; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { asset, fileName, byteSize, role } = file;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => pressed && touchStyles.pressed}
    >
      <Card style={styles.row}>
        <View style={styles.picture}>
          <Thumbnail item={itemOf(asset)} size={PICTURE_SIZE} />
        </View>
        <View style={styles.words}>
          <Text variant="row">{fileName}</Text>
          <Text tone="neutral">{`${formatDayTitle(asset.takenAt)} · ${formatBytes(byteSize)}`}</Text>
          {role !== 'original' && <Text tone="neutral">{t(`disks.damaged.roles.${role}`)}</Text>}
        </View>
        <ChevronRight size={18} color={colors.inputOutline} />
      </Card>
    </Pressable>
  );
}

export function DamagedFilesScreen({ navigation }: RootScreenProps<'DamagedFiles'>) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const news = useDiskNews();
  const paddingBottom = useTabBarInset() + spacing.gutter;
  const query = useInfiniteQuery({
    queryKey: ['damaged-files', news?.damagedCount, news?.damageMark],
    queryFn: ({ pageParam }) => deviceDisks(session).damagedFiles(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const files = useMemo(() => query.data?.pages.flatMap((page) => page.files) ?? [], [query.data]);
  const assets = useMemo(
    () =>
      uniqBy(
        files.map((file) => file.asset),
        (asset) => asset.id,
      ),
    [files],
  );
  const { view } = useAssetList(assets);

  return (
    <Screen title={t('disks.damaged.title')} onBack={() => navigation.goBack()} scroll={false}>
      <FlatList
        data={files}
        keyExtractor={(file) => file.id}
        renderItem={({ item }) => <FileRow file={item} onPress={() => view(item.asset.id)} />}
        onEndReached={() =>
          void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))
        }
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          files.length > 0 ? (
            <Notice title={t('disks.damaged.howTitle')} message={t('disks.damaged.how')} />
          ) : null
        }
        ListFooterComponent={
          files.length > 0 && (query.error || query.hasNextPage) ? (
            <NotLoaded queries={[query]} />
          ) : null
        }
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyState
              icon={ShieldCheck}
              tone="success"
              title={t('disks.damaged.none')}
              message={t('disks.damaged.noneMessage')}
            />
          ) : (
            <NotLoaded queries={[query]} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.snug,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
  picture: { borderRadius: radii.tile, overflow: 'hidden' },
  words: { flex: 1, gap: spacing.hair },
});
