import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export function AlbumsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Albums')}>{null}</Screen>;
}
