import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export function FeedScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Feed')}>{null}</Screen>;
}
