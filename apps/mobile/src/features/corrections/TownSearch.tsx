import { librarySearch } from '@hearthroll/client';
import { MAX_SEARCH_LENGTH, type Town } from '@hearthroll/contracts';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, NotLoaded, Row, Section, TextField } from '../../components';
import { useAccountServices } from '../../services';
import { usePlaceNames } from '../map/use-place-names';

export const areaOf = ({ region, country }: Town) => uniq(compact([region, country])).join(', ');

interface TownSearchProps {
  hint: string;
  autoFocus?: boolean;
  onChoose: (town: Town) => void;
  /** Shown until something is typed. */
  children?: ReactNode;
}

/** Finds a town in the home device's own list. */
export function TownSearch({ hint, autoFocus, onChoose, children }: TownSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const name = text.trim();
  return (
    <>
      <TextField
        label={t('corrections.town.label')}
        placeholder={t('corrections.town.placeholder')}
        hint={name ? undefined : hint}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
      />
      {name ? <Towns name={name} onChoose={onChoose} /> : children}
    </>
  );
}

function Towns({ name, onChoose }: Pick<TownSearchProps, 'onChoose'> & { name: string }) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const translate = usePlaceNames();
  const towns = useQuery({
    queryKey: ['towns', name],
    queryFn: () => librarySearch(session).towns(name),
    placeholderData: keepPreviousData,
  });

  if (!towns.data || (towns.isPlaceholderData && towns.data.length === 0)) {
    const words = { offline: t('corrections.town.offline'), failed: t('search.failed') };
    return <NotLoaded queries={[towns]} words={words} />;
  }
  if (towns.data.length === 0) return <Notice message={t('corrections.town.none')} />;
  return (
    <Section>
      {towns.data.map((town) => (
        <Row
          key={town.id}
          icon={MapPin}
          title={town.name}
          subtitle={translate(areaOf(town))}
          onPress={() => onChoose(town)}
        />
      ))}
    </Section>
  );
}
