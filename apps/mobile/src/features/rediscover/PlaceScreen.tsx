import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { KIND_ICONS } from '../search/kind-icons';
import { useResults } from '../search/queries';
import { GridScreen } from './GridScreen';

/** Everything that was taken in one country or town. */
export function PlaceScreen({ route }: RootScreenProps<'Place'>) {
  const { t } = useTranslation();
  const { id, name, detail } = route.params;
  return (
    <GridScreen
      title={name}
      summary={detail}
      paged={useResults({ q: '', place: id }, { enabled: true })}
      empty={{
        icon: KIND_ICONS.place,
        title: t('rediscover.places.nothingHere'),
        message: t('search.places.howTo'),
      }}
    />
  );
}
