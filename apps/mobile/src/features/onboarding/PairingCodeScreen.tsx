import { hasErrorCode, pairingCodeSchema } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, showError } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../services';
import { Intro } from './Intro';
import { SecretForm } from './SecretForm';

export function PairingCodeScreen() {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();

  function explain(error: unknown): string | undefined {
    if (hasErrorCode(error, 'PAIRING_CODE_INVALID')) return describeError(error);
    return hasErrorCode(error, 'DEVICE_UNREACHABLE')
      ? t('onboarding.pairing.unreachable')
      : undefined;
  }

  return (
    <Screen title={t('onboarding.pairing.header')} onBack={() => navigation.goBack()}>
      <Intro title={t('onboarding.pairing.title')} message={t('onboarding.pairing.message')} />
      <SecretForm
        schema={pairingCodeSchema}
        label={t('onboarding.pairing.header')}
        hint={t('onboarding.pairing.hint')}
        invalid={t('onboarding.pairing.invalid')}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus
        submitLabel={t('onboarding.pairing.submit')}
        onSubmit={(code, options) => client.signInByPairingCode(code, options)}
        explain={explain}
        onAbandon={() => void client.signOut().catch(showError)}
      />
    </Screen>
  );
}
