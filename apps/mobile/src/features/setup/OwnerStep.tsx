import {
  MAX_DEVICE_NAME_CHARS,
  MAX_PASSWORD_CHARS,
  MIN_PASSWORD_CHARS,
  ownerDetailsSchema,
} from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../onboarding/FormField';
import { StepForm, type StepProps } from './StepForm';

const schema = ownerDetailsSchema
  .extend({ repeated: z.string().normalize('NFC') })
  .refine(({ password, repeated }) => password === repeated, { path: ['repeated'] });
type Values = z.infer<typeof schema>;

export function useOwnerForm() {
  const { t } = useTranslation();
  const advice = {
    deviceName: t('setup.owner.nameInvalid', { max: MAX_DEVICE_NAME_CHARS }),
    username: t('onboarding.signIn.username.invalid'),
    password: t('setup.owner.passwordInvalid', {
      min: MIN_PASSWORD_CHARS,
      max: MAX_PASSWORD_CHARS,
    }),
    repeated: t('onboarding.password.different'),
  };
  return useForm({
    defaultValues: { deviceName: '', username: '', password: '', repeated: '' },
    resolver: zodResolver(schema, { error: ({ path }) => advice[path?.[0] as keyof Values] }),
  });
}

export function OwnerStep(step: StepProps<Values>) {
  const { t } = useTranslation();
  const { control, setFocus } = step.form;
  const before = (next: keyof Values) =>
    ({
      control,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(next),
    }) as const;

  return (
    <StepForm
      {...step}
      title={t('setup.owner.title')}
      message={t('setup.owner.message')}
      submitLabel={t('setup.owner.submit')}
      busyMessage={t('setup.owner.checking')}
    >
      {(submit) => (
        <>
          <FormField
            {...before('username')}
            name="deviceName"
            label={t('setup.owner.name')}
            placeholder={t('setup.owner.nameExample')}
            autoCapitalize="sentences"
            autoComplete="off"
          />
          <FormField
            {...before('password')}
            name="username"
            label={t('onboarding.signIn.username.label')}
            autoComplete="username"
          />
          <FormField
            {...before('repeated')}
            name="password"
            label={t('onboarding.signIn.password.label')}
            hint={t('onboarding.password.hint', { min: MIN_PASSWORD_CHARS })}
            secureTextEntry
            autoComplete="new-password"
          />
          <FormField
            control={control}
            name="repeated"
            label={t('onboarding.password.repeat')}
            secureTextEntry
            autoComplete="new-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </>
      )}
    </StepForm>
  );
}
