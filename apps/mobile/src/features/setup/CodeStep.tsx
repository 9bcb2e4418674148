import type { NearbyDevice } from '@hearthroll/client';
import { setupCodeSchema } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../onboarding/FormField';
import { StepForm, type StepProps } from './StepForm';

const schema = z.object({
  address: z.string(),
  code: z.string().refine((code) => setupCodeSchema.safeParse(code).success),
});

export function useCodeForm(address = '') {
  const { t } = useTranslation();
  return useForm({
    defaultValues: { address, code: '' },
    resolver: zodResolver(schema, { error: () => t('setup.code.invalid') }),
  });
}

interface CodeStepProps extends StepProps<z.infer<typeof schema>> {
  /** With none, the form also asks for an address. */
  device: NearbyDevice | undefined;
}

export function CodeStep({ device, ...step }: CodeStepProps) {
  const { t } = useTranslation();
  const { control, setFocus } = step.form;
  return (
    <StepForm
      {...step}
      title={t(device ? 'setup.code.title' : 'setup.address.title')}
      message={device ? t('setup.code.message', { name: device.name }) : t('setup.address.message')}
      submitLabel={t('setup.continue')}
      busyMessage={t('setup.code.checking')}
    >
      {(submit) => (
        <>
          {!device && (
            <FormField
              control={control}
              name="address"
              label={t('setup.address.label')}
              hint={t('setup.address.hint')}
              inputMode="url"
              autoComplete="off"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('code')}
            />
          )}
          <FormField
            control={control}
            name="code"
            label={t('setup.code.label')}
            hint={t('setup.code.hint')}
            placeholder="XXXX-XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </>
      )}
    </StepForm>
  );
}
