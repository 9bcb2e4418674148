import { MAX_SEARCH_CHIPS, type VisitedPlace } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { debounce, differenceBy, xorBy } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState, Screen, Text } from '../../components';
import type { TabScreenProps } from '../../navigation/routes';
import { AssetGrid, SelectButton, useSelectionHeader } from '../grid';
import { GRID_GUTTER } from '../library/layout';
import { PeopleRow } from '../people/PeopleRow';
import { useVisionStatus } from '../vision/use-vision';
import { Chip } from './Chip';
import { Explore, TOP_PLACES } from './Explore';
import { KIND_ICONS } from './kind-icons';
import { usePlaces, useResults, useSuggestions, useUnindexedCount } from './queries';
import { SearchField } from './SearchField';
import { Strip } from './Shelf';
import { SuggestionList } from './SuggestionList';
import { useRecentSearches } from './use-recent-searches';

const TYPING_PAUSE_MS = 200;
/** Fewer are done before the note could be read. */
const NOTABLE_BACKLOG = 5;

/** What is in the field, and `q`, which follows it once the typing pauses. */
function useTyping() {
  const [{ text, isTyping }, setField] = useState({ text: '', isTyping: false });
  const [q, setQ] = useState('');
  const [follow] = useState(() => debounce(setQ, TYPING_PAUSE_MS));
  useEffect(() => follow.cancel, [follow]);

  function change(next: string, byTyping: boolean): void {
    setField({ text: next, isTyping: byTyping });
    follow(next.trim());
    if (!byTyping) follow.flush();
  }
  return { text, q, isTyping, change };
}

export function SearchScreen({ route, navigation }: TabScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { people = [], places = [] } = route.params ?? {};
  const arePeopleGone = useVisionStatus().data?.faceRecognition === false && people.length > 0;
  useEffect(() => {
    if (arePeopleGone) navigation.setParams({ people: [] });
  }, [arePeopleGone, navigation]);
  const { text, q, isTyping, change } = useTyping();
  const recent = useRecentSearches();
  const unindexed = useUnindexedCount();

  const hasChips = people.length + places.length > 0;
  const isSearching = q !== '' || hasChips;
  const search = { q, person: people.map(idOf), place: places.map(idOf) };
  const results = useResults(search, { enabled: isSearching });
  const wantsSuggestions = isTyping && q !== '';
  const offered = useSuggestions(search, { enabled: wantsSuggestions });
  const suggestions = (wantsSuggestions && offered.data) || [];
  const { data: topPlaces = [] } = usePlaces(TOP_PLACES);
  const { assets, query, selection } = results;

  // What was selected among other results must not be acted on unseen.
  const searchKey = JSON.stringify(search);
  useEffect(() => selection.end, [selection, searchKey]);

  function searchFor(words: string): void {
    change(words, false);
    recent.add(words.trim());
    Keyboard.dismiss();
  }
  function clear(): void {
    change('', false);
    navigation.setParams({ people: [], places: [] });
  }
  const togglePerson = (person: (typeof people)[number]) =>
    navigation.setParams({ people: toggled(people, person) });
  const togglePlace = (place: Pick<VisitedPlace, 'id' | 'name'>) =>
    navigation.setParams({ places: toggled(places, place) });

  const peopleRow = <PeopleRow selectedIds={search.person} onToggle={togglePerson} />;
  const backlogNote =
    unindexed >= NOTABLE_BACKLOG && t('search.stillIndexing', { count: unindexed });

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.Search')}
      actions={assets.length > 0 && <SelectButton selection={selection} />}
      {...useSelectionHeader(selection)}
    >
      <View style={styles.controls}>
        <SearchField
          value={text}
          onChange={(typed) => change(typed, true)}
          onSubmit={() => searchFor(text)}
          onClear={text !== '' || hasChips ? clear : undefined}
        />
        {hasChips && (
          <Strip>
            {people.map((person) => (
              <Chip
                key={person.id}
                label={person.name ?? t('search.unnamedPerson')}
                icon={KIND_ICONS.person}
                chosen
                onPress={() => togglePerson(person)}
              />
            ))}
            {[...places, ...differenceBy(topPlaces, places, idOf)].map((place, at) => (
              <Chip
                key={place.id}
                label={place.name}
                icon={KIND_ICONS.place}
                chosen={at < places.length}
                onPress={() => togglePlace(place)}
              />
            ))}
          </Strip>
        )}
      </View>
      {suggestions.length > 0 && (
        <SuggestionList
          suggestions={suggestions}
          compact={assets.length > 0}
          onChoose={searchFor}
        />
      )}
      {isSearching ? (
        <AssetGrid
          assets={results}
          words={{ offline: t('search.offline'), failed: t('search.failed') }}
          header={
            <>
              {people.length > 0 && q === '' && <View style={styles.edgeToEdge}>{peopleRow}</View>}
              {assets.length > 0 && (
                <Text aria-live="polite" tone="neutral" style={styles.summary}>
                  {t(query.hasNextPage ? 'search.manyResults' : 'search.results', {
                    count: assets.length,
                  })}
                  {backlogNote && ` · ${backlogNote}`}
                </Text>
              )}
            </>
          }
          empty={
            suggestions.length === 0 &&
            !offered.isFetching && (
              <EmptyState
                icon={SearchX}
                title={t('search.none.title')}
                message={backlogNote || t('search.none.message')}
              />
            )
          }
        />
      ) : (
        <Explore
          recent={recent}
          peopleRow={peopleRow}
          onSearch={searchFor}
          onPlace={togglePlace}
          onAllPlaces={() => navigation.navigate('Places')}
        />
      )}
    </Screen>
  );
}

const idOf = ({ id }: { id: string }) => id;

function toggled<Name>(chips: { id: string; name: Name }[], { id, name }: (typeof chips)[number]) {
  return xorBy(chips, [{ id, name }], idOf).slice(-MAX_SEARCH_CHIPS);
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingTop: spacing.tight, paddingBottom: spacing.gap },
  edgeToEdge: { marginHorizontal: -GRID_GUTTER },
  summary: { paddingHorizontal: spacing.gutter - GRID_GUTTER },
});
