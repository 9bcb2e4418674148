import { ownerSecretSchema, type OwnerSecret } from '@hearthroll/contracts';
import { useForm, useWatch, type ResolverResult } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { FormField } from '../onboarding/FormField';
import { StepForm, type StepProps } from './StepForm';

const FIELDS = {
  password: { secureTextEntry: true, autoComplete: 'current-password' },
  recovery: {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    multiline: true,
    submitBehavior: 'blurAndSubmit',
  },
} as const;

export function useSecretForm() {
  const { t } = useTranslation();
  return useForm<OwnerSecret>({
    defaultValues: { proof: 'password', secret: '' },
    // The schema's own message for a code is in English, and would win over any given to it.
    resolver(typed): ResolverResult<OwnerSecret> {
      const { data } = ownerSecretSchema.safeParse(typed);
      if (data) return { values: data, errors: {} };
      const message = t(
        typed.proof === 'password' ? 'setup.secret.password.invalid' : 'onboarding.code.invalid',
      );
      return { values: {}, errors: { secret: { type: 'validate', message } } };
    },
  });
}

export function SecretStep(step: StepProps<OwnerSecret>) {
  const { t } = useTranslation();
  const { control, reset } = step.form;
  const proof = useWatch({ control, name: 'proof' });
  const other = proof === 'password' ? 'recovery' : 'password';

  return (
    <>
      <StepForm
        {...step}
        title={t('setup.secret.title')}
        message={t('setup.secret.message')}
        submitLabel={t('setup.continue')}
        busyMessage={t('setup.secret.checking')}
      >
        {(submit) => (
          <FormField
            key={proof}
            {...FIELDS[proof]}
            control={control}
            name="secret"
            label={t(`setup.secret.${proof}.label`)}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        )}
      </StepForm>
      <Button
        label={t(`setup.secret.${other}.use`)}
        variant="plain"
        onPress={() => reset({ proof: other, secret: '' })}
      />
    </>
  );
}
