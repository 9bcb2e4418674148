import { categorySchema, type CategoryList } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeCount } from '../albums/describe-album';
import { KIND_ICONS } from '../search/kind-icons';
import { CATEGORY_ICONS } from './category-icons';
import { PhotoCard } from './PhotoCard';
import { useCategoryList } from './queries';

/** Favourites, Videos, RAW, Screenshots and Places. They open even while their counts are unknown. */
export function CategoryCards({ columns }: { columns: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: list } = useCategoryList();
  const cell = [styles.cell, { width: `${100 / columns}%` } as const];

  function describePlaces({ countryCount, townCount }: CategoryList['places']): string {
    if (countryCount === 0) return describeCount(0);
    return compact([
      t('rediscover.places.countries', { count: countryCount }),
      townCount > 0 && t('rediscover.places.towns', { count: townCount }),
    ]).join(' · ');
  }

  return (
    <View style={styles.cards}>
      {categorySchema.options.map((category) => {
        const listed = list?.categories.find((each) => each.category === category);
        return (
          <View key={category} style={cell}>
            <PhotoCard
              large
              blurred={category === 'screenshot'}
              cover={listed?.cover ?? null}
              icon={CATEGORY_ICONS[category]}
              title={t(`rediscover.category.${category}.title`)}
              detail={listed && describeCount(listed.count)}
              style={styles.card}
              onPress={() => navigation.navigate('Category', { category })}
            />
          </View>
        );
      })}
      <View style={cell}>
        <PhotoCard
          large
          cover={list?.places.cover ?? null}
          icon={KIND_ICONS.place}
          title={t('search.places.title')}
          detail={list && describePlaces(list.places)}
          style={styles.card}
          onPress={() => navigation.navigate('Countries')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.gap,
    marginHorizontal: -spacing.gap / 2,
  },
  cell: { flexGrow: 1, paddingHorizontal: spacing.gap / 2 },
  card: { flexGrow: 1, minHeight: 100 },
});
