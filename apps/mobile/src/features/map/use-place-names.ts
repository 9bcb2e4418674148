import { librarySearch } from '@hearthroll/client';
import { countryNamesSchema } from '@hearthroll/contracts';
import { useShownLanguage } from '../../i18n/use-shown-language';
import { useAccountServices } from '../../services';
import { useSavedQuery } from '../../services/use-saved-query';

/**
 * Puts the country that ends a name such as "Lisbon, Portugal" into the app's language. The device
 * supplies the words, as Hermes has no `Intl.DisplayNames`; until it has, names stay in English.
 */
export function usePlaceNames(): (name: string) => string {
  const { session } = useAccountServices();
  const lang = useShownLanguage();
  const { data } = useSavedQuery({
    name: 'countries',
    schema: countryNamesSchema,
    queryKey: ['countries', lang],
    queryFn: () => librarySearch(session).countries(lang),
    enabled: lang !== 'en',
    staleTime: 'static',
  });
  return (name) => {
    const parts = name.split(', ');
    const country = parts.pop() ?? '';
    return [...parts, data?.names[country] ?? country].join(', ');
  };
}
