import type { SignInOptions } from '@hearthroll/client';
import { hasErrorCode, recoveryCodeSchema } from '@hearthroll/contracts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { Intro } from './Intro';
import { SecretForm } from './SecretForm';

interface RecoveryCodeEntryProps {
  message: string;
  onSubmit: (code: string, options: SignInOptions) => Promise<void>;
  onAbandon?: () => void;
}

export function RecoveryCodeEntry({ message, ...handlers }: RecoveryCodeEntryProps) {
  const { t } = useTranslation();

  function explain(error: unknown): string | undefined {
    if (!hasErrorCode(error, 'WRONG_RECOVERY_CODE')) return undefined;
    return t(`onboarding.code.${error.params.reason === 'mismatch' ? 'mismatch' : 'wrong'}`);
  }

  return (
    <>
      <Intro title={t('onboarding.forgot.title')} message={message} />
      <SecretForm
        schema={recoveryCodeSchema}
        label={t('onboarding.code.label')}
        hint={t('onboarding.code.hint')}
        invalid={t('onboarding.code.invalid')}
        autoCapitalize="characters"
        autoComplete="off"
        multiline
        submitBehavior="blurAndSubmit"
        submitLabel={t('onboarding.recovery.submit')}
        explain={explain}
        {...handlers}
      />
      <Notice title={t('onboarding.forgot.noCodeTitle')} message={t('onboarding.forgot.noCode')} />
    </>
  );
}
