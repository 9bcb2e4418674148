import { dayOf, yearOf } from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/format';
import { GridScreen } from './GridScreen';
import { useMemoryAssets } from './queries';

export function MemoryScreen({ route }: RootScreenProps<'Memory'>) {
  const { t } = useTranslation();
  const { today, year } = route.params;
  const paged = useMemoryAssets(today, year);
  const days = uniq(paged.assets.map(({ takenAt }) => dayOf(takenAt)));
  return (
    <GridScreen
      title={t('rediscover.yearsAgo', { count: yearOf(today) - year })}
      summary={days.reverse().map(formatDate).join(' – ')}
      paged={paged}
      empty={{
        icon: Calendar,
        title: t('rediscover.noMemory.title'),
        message: t('rediscover.noMemory.message'),
      }}
    />
  );
}
