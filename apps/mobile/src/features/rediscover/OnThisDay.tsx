import { yearOf } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeCount } from '../albums/describe-album';
import { Shelf } from '../search/Shelf';
import { BlankCard, PhotoCard } from './PhotoCard';
import { useMemories } from './use-memories';

/** A card for each earlier year. It neither comes nor goes during a selection, which would move the grid. */
export function OnThisDay({ isSelecting }: { isSelecting: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, memories, awaitedCount } = useMemories({ isHeld: isSelecting });
  if (memories.length + awaitedCount === 0) return null;

  return (
    <View style={styles.edgeToEdge}>
      <Shelf title={t('rediscover.onThisDay')}>
        {range(awaitedCount).map((at) => (
          <BlankCard key={at} style={styles.card} />
        ))}
        {memories.map(({ year, count, cover }) => (
          <PhotoCard
            key={year}
            cover={cover}
            title={t('rediscover.yearsAgo', { count: yearOf(today) - year })}
            detail={`${year} · ${describeCount(count)}`}
            disabled={isSelecting}
            style={styles.card}
            onPress={() => navigation.navigate('Memory', { today, year })}
          />
        ))}
      </Shelf>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.gutter },
  card: { width: 136, height: 168 },
});
