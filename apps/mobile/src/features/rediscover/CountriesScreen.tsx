import { MAX_PAGE_SIZE, type VisitedPlace } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank, EmptyState, List, NotLoaded, Screen, Text, useTabBarInset } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { describeCount } from '../albums/describe-album';
import { KIND_ICONS } from '../search/kind-icons';
import { usePlaces } from '../search/queries';
import { Shelf } from '../search/Shelf';
import { PhotoCard } from './PhotoCard';

const TOWNS_ON_A_SHELF = 10;

/** A shelf for each country, the most photographed first. */
export function CountriesScreen({ navigation }: RootScreenProps<'Countries'>) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset() + spacing.gutter;
  const countries = usePlaces({ level: 'country', limit: MAX_PAGE_SIZE });

  return (
    <Screen scroll={false} title={t('search.places.title')} onBack={navigation.goBack}>
      {!countries.data?.length ? (
        <Blank>
          {countries.data ? (
            <EmptyState
              icon={KIND_ICONS.place}
              title={t('search.places.none')}
              message={t('search.places.howTo')}
            />
          ) : (
            <NotLoaded
              shape="cards"
              queries={[countries]}
              words={{ offline: t('rediscover.places.offline') }}
            />
          )}
        </Blank>
      ) : (
        <List
          data={countries.data}
          keyExtractor={({ id }) => id}
          // Without its key, a recycled shelf would stay scrolled as the last one was.
          renderItem={({ item }) => <CountryShelf key={item.id} country={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          ListFooterComponent={
            <Text tone="neutral" centered style={styles.credit}>
              {t('search.credit')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}

function CountryShelf({ country }: { country: VisitedPlace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const towns = usePlaces({ within: country.id, limit: TOWNS_ON_A_SHELF });
  const seeAll = {
    label: t('search.seeAll'),
    spokenLabel: t('rediscover.places.allTowns', { country: country.name }),
    onPress: () => navigation.navigate('Places', { browse: country.id }),
  };

  return (
    <View style={styles.country}>
      <Shelf title={country.name} action={towns.hasNextPage ? seeAll : undefined}>
        {[country, ...(towns.data ?? [])].map(({ id, name, detail, count, cover }) => (
          <PhotoCard
            key={id}
            cover={cover}
            icon={id === country.id ? Globe : undefined}
            title={id === country.id ? t('rediscover.places.everywhere') : name}
            detail={describeCount(count)}
            style={styles.card}
            onPress={() => navigation.navigate('Place', { id, name, detail })}
          />
        ))}
      </Shelf>
    </View>
  );
}

const styles = StyleSheet.create({
  country: { paddingBottom: spacing.gap },
  card: { width: 128, minHeight: 128 },
  credit: { paddingTop: spacing.gutter, paddingHorizontal: spacing.section },
});
