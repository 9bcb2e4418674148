import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';

/** For the owner alone. */
export function FamilyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={Users}
      title={t('family.title')}
      subtitle={t('family.subtitle')}
      onPress={() => navigation.navigate('Family')}
    />
  );
}

export function DeleteDataRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={Trash}
      tone="danger"
      title={t('family.delete.title')}
      onPress={() => navigation.navigate('DeleteData')}
    />
  );
}
