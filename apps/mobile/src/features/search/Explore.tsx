import type { Suggestion, VisitedPlace } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Blank, EmptyState, NotLoaded, Text, useTabBarInset } from '../../components';
import { Chip } from './Chip';
import { CoverTile, PlaceTile } from './CoverTile';
import { KIND_ICONS } from './kind-icons';
import { usePlaces, useSuggestions } from './queries';
import { Shelf } from './Shelf';
import type { RecentSearches } from './use-recent-searches';

export const TOP_PLACES = { limit: 12 };
const TILE_SIZE = 104;

interface ExploreProps {
  recent: RecentSearches;
  peopleRow: ReactNode;
  onSearch: (text: string) => void;
  onPlace: (place: VisitedPlace) => void;
  onAllPlaces: () => void;
}

/** What the library holds, to search for with a tap. */
export function Explore({ recent, peopleRow, onSearch, onPlace, onAllPlaces }: ExploreProps) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset() + spacing.gutter;
  const starters = useSuggestions({ q: '' });
  const { data: places = [] } = usePlaces(TOP_PLACES);
  const ofKind = (kind: Suggestion['kind']) =>
    starters.data?.filter((one) => one.kind === kind) ?? [];

  if (!starters.data?.length) {
    const words = { offline: t('search.offline'), failed: t('search.failed') };
    return (
      <Blank>
        {starters.data ? (
          <EmptyState
            icon={Search}
            title={t('search.blank.title')}
            message={t('search.blank.message')}
          />
        ) : (
          <NotLoaded shape="cards" queries={[starters]} words={words} />
        )}
      </Blank>
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Shelf
        title={t('search.recent')}
        action={{
          label: t('search.forget'),
          spokenLabel: t('search.forgetRecent'),
          onPress: recent.clear,
        }}
      >
        {recent.texts.map((text) => (
          <Chip key={text} label={text} icon={Clock} onPress={() => onSearch(text)} />
        ))}
      </Shelf>
      {peopleRow}
      <Shelf
        title={t('search.places.title')}
        action={{
          label: t('search.seeAll'),
          spokenLabel: t('search.places.seeAll'),
          onPress: onAllPlaces,
        }}
      >
        {places.map((place) => (
          <PlaceTile key={place.id} place={place} size={TILE_SIZE} onPress={onPlace} />
        ))}
      </Shelf>
      <Shelf title={t('search.shelf.thing')}>
        {ofKind('thing').map(({ text, cover }) => (
          <CoverTile
            key={text}
            label={text}
            cover={cover}
            icon={KIND_ICONS.thing}
            size={TILE_SIZE}
            onPress={() => onSearch(text)}
          />
        ))}
      </Shelf>
      {(['type', 'date', 'camera'] as const).map((kind) => (
        <Shelf key={kind} title={t(`search.shelf.${kind}`)} wraps={kind !== 'date'}>
          {ofKind(kind).map(({ text }) => (
            <Chip key={text} label={text} onPress={() => onSearch(text)} />
          ))}
        </Shelf>
      ))}
      <View style={styles.smallPrint}>
        <Text tone="neutral" centered>
          {t('search.private')}
        </Text>
        <Text tone="neutral" centered>
          {t('search.credit')}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap },
  smallPrint: {
    marginTop: 'auto',
    gap: spacing.snug,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.section,
  },
});
