import { keepRecoveryCode, makeRecoveryCode } from '@hearthroll/client';
import { hasErrorCode, passwordSchema } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, showToast, Text } from '../../components';
import { useAccountServices } from '../../services';
import { RecoveryCodeScreen } from '../onboarding/RecoveryCodeScreen';
import { SecretForm } from '../onboarding/SecretForm';

export function NewRecoveryCodeScreen() {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const navigation = useNavigation();
  const [code, setCode] = useState<string>();
  const header = { title: t('account.recovery.title'), onBack: () => navigation.goBack() };

  if (code) {
    const onSaved = async () => {
      await keepRecoveryCode(session, code);
      showToast(t('account.recovery.done'), { tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    };
    const replacing = { ...header, submitLabel: t('account.recovery.keep'), onSaved };
    return <RecoveryCodeScreen recoveryCode={code} replacing={replacing} />;
  }

  return (
    <Screen {...header}>
      <Text variant="lead" tone="neutral">
        {t('account.recovery.message')}
      </Text>
      <SecretForm
        schema={passwordSchema}
        label={t('onboarding.signIn.password.label')}
        invalid={t('onboarding.signIn.password.missing')}
        secureTextEntry
        autoComplete="current-password"
        autoFocus
        submitLabel={t('account.recovery.submit')}
        onSubmit={async (password) => setCode(await makeRecoveryCode(session, password))}
        explain={(error) =>
          hasErrorCode(error, 'WRONG_PASSWORD') ? t('onboarding.password.wrong') : undefined
        }
      />
    </Screen>
  );
}
