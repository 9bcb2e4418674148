import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export function SearchScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Search')}>{null}</Screen>;
}
