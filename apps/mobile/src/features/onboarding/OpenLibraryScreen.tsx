import type { FoundDevice } from '@hearthroll/client';
import { useTranslation } from 'react-i18next';
import { Screen, showError, Text } from '../../components';
import { useClient } from '../../services';
import { RecoveryCodeEntry } from './RecoveryCodeEntry';

/** After the owner's reset, which restores the sign-in and no more. */
export function OpenLibraryScreen({ device, username }: { device: FoundDevice; username: string }) {
  const { t } = useTranslation();
  const client = useClient();

  return (
    <Screen
      title={t('onboarding.reset.header')}
      onBack={() => void client.signOut().catch(showError)}
    >
      <RecoveryCodeEntry
        message={t('onboarding.reset.message', { username, device: device.name })}
        onSubmit={(code) => client.openLibrary(code)}
      />
      <Text tone="neutral" centered>
        {t('onboarding.reset.alreadyChosen')}
      </Text>
    </Screen>
  );
}
