import { useTranslation } from 'react-i18next';
import { Screen, showError } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useClient } from '../../services';
import { RecoveryCodeEntry } from './RecoveryCodeEntry';

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const client = useClient();
  const { device } = route.params;

  return (
    <Screen title={t('onboarding.forgot.header')} onBack={() => navigation.goBack()}>
      <RecoveryCodeEntry
        message={t('onboarding.forgot.message', { device: device.name })}
        onSubmit={(code, options) => client.signInByRecoveryCode(device, code, options)}
        onAbandon={() => void client.signOut().catch(showError)}
      />
    </Screen>
  );
}
