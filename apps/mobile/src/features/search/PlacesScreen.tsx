import { MAX_PAGE_SIZE, type VisitedPlace } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, List, NotLoaded, Screen, useTabBarInset } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { Chip } from './Chip';
import { PlaceTile } from './CoverTile';
import { KIND_ICONS } from './kind-icons';
import { usePlaces } from './queries';
import { Strip } from './Shelf';

const LEAST_COLUMNS = 2;
const COLUMN_POINTS = 116;

/** Every town in the library, or one country and its towns. */
export function PlacesScreen({ route, navigation }: RootScreenProps<'Places'>) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const [within, setWithin] = useState(route.params?.browse);
  const { data: countries = [] } = usePlaces({ level: 'country', limit: MAX_PAGE_SIZE });
  const towns = usePlaces({ within });
  const shown = compact([countries.find(({ id }) => id === within), ...(towns.data ?? [])]);

  const [width, setWidth] = useState(0);
  const columns = Math.max(LEAST_COLUMNS, Math.floor(width / COLUMN_POINTS));
  const open = ({ id, name, detail }: VisitedPlace) =>
    route.params
      ? navigation.navigate('Place', { id, name, detail })
      : navigation.popTo('Tabs', { screen: 'Search', params: { places: [{ id, name }] } });

  return (
    <Screen scroll={false} title={t('search.places.title')} onBack={() => navigation.goBack()}>
      <Strip>
        {countries.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            chosen={id === within}
            onPress={() => setWithin(id === within ? undefined : id)}
          />
        ))}
      </Strip>
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {!towns.data ? (
          <NotLoaded shape="cards" queries={[towns]} />
        ) : shown.length === 0 ? (
          <EmptyState
            icon={KIND_ICONS.place}
            title={t('search.places.none')}
            message={t('search.places.howTo')}
          />
        ) : (
          width > 0 && (
            <List
              key={within}
              data={shown}
              numColumns={columns}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <View style={styles.cell}>
                  <PlaceTile place={item} size={width / columns - spacing.gap} onPress={open} />
                </View>
              )}
              contentContainerStyle={{ paddingBottom }}
              onEndReached={() =>
                towns.hasNextPage && void towns.fetchNextPage({ cancelRefetch: false })
              }
              ListFooterComponent={
                towns.hasNextPage ? <NotLoaded shape="cards" queries={[towns]} /> : null
              }
            />
          )
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginTop: spacing.card, marginHorizontal: spacing.gutter - spacing.gap / 2 },
  cell: { paddingHorizontal: spacing.gap / 2, paddingBottom: spacing.card },
});
