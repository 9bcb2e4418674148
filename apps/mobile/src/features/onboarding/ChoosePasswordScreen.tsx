import type { FoundDevice } from '@hearthroll/client';
import { useTranslation } from 'react-i18next';
import { Screen, showError } from '../../components';
import { useClient } from '../../services';
import { Intro } from './Intro';
import { NewPasswordForm } from './NewPasswordForm';

interface ChoosePasswordScreenProps {
  device: FoundDevice;
  username: string;
  isRecovery?: boolean;
}

export function ChoosePasswordScreen({ device, username, isRecovery }: ChoosePasswordScreenProps) {
  const { t } = useTranslation();
  const client = useClient();
  const words = isRecovery ? 'onboarding.renewed' : 'onboarding.password';

  return (
    <Screen title={t(`${words}.header`)} onBack={() => void client.signOut().catch(showError)}>
      <Intro
        title={t(`${words}.title`)}
        message={t(`${words}.message`, { username, device: device.name })}
      />
      <NewPasswordForm
        progress={t(`onboarding.password.${isRecovery ? 'changing' : 'saving'}`)}
        onSave={(password) => client.choosePassword(password)}
      />
    </Screen>
  );
}
