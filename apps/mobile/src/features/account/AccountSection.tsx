import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Row, Section } from '../../components';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('account.section')}>
      <Row
        icon={KeyRound}
        title={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Row
        icon={LifeBuoy}
        title={t('account.recovery.title')}
        subtitle={t('account.recovery.subtitle')}
        onPress={() => navigation.navigate('NewRecoveryCode')}
      />
      <Row
        icon={Smartphone}
        title={t('account.phones.title')}
        subtitle={t('account.phones.subtitle')}
        onPress={() => navigation.navigate('SignedInPhones')}
      />
    </Section>
  );
}
