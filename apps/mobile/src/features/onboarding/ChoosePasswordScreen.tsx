import type { FoundDevice } from '@hearthroll/client';
import {
  hasErrorCode,
  MAX_PASSWORD_CHARS,
  MIN_PASSWORD_CHARS,
  newPasswordSchema,
} from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Button, Card, Notice, Screen, showError } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../services';
import { FormField } from './FormField';
import { Intro } from './Intro';
import { Progress } from './Progress';

const schema = z
  .object({ password: newPasswordSchema, repeated: z.string().normalize('NFC') })
  .refine(({ password, repeated }) => password === repeated, { path: ['repeated'] });

interface ChoosePasswordScreenProps {
  device: FoundDevice;
  username: string;
}

export function ChoosePasswordScreen({ device, username }: ChoosePasswordScreenProps) {
  const { t } = useTranslation();
  const client = useClient();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { password: '', repeated: '' },
    resolver: zodResolver(schema, {
      error: ({ code }) => {
        if (code === 'too_small')
          return t('onboarding.password.short', { min: MIN_PASSWORD_CHARS });
        if (code === 'too_big') return t('onboarding.password.long', { max: MAX_PASSWORD_CHARS });
        return t('onboarding.password.different');
      },
    }),
  });
  const { isSubmitting, errors } = formState;

  const save = handleSubmit(async ({ password }) => {
    Keyboard.dismiss();
    try {
      await client.choosePassword(password);
    } catch (error) {
      if (hasErrorCode(error, 'WEAK_PASSWORD')) {
        const message =
          error.params.reason === 'reused' ? t('onboarding.password.reused') : describeError(error);
        setError('password', { message }, { shouldFocus: true });
      } else if (!hasErrorCode(error, 'CANCELLED')) {
        setError('root', { message: describeError(error) });
      }
    }
  });
  const submit = () => void (isSubmitting || save());

  return (
    <Screen
      title={t('onboarding.password.header')}
      onBack={() => void client.signOut().catch(showError)}
    >
      <Intro
        title={t('onboarding.password.title')}
        message={t('onboarding.password.message', { username, device: device.name })}
      />
      <Card variant="hero">
        <FormField
          control={control}
          name="password"
          label={t('onboarding.password.label')}
          hint={t('onboarding.password.hint', { min: MIN_PASSWORD_CHARS })}
          secureTextEntry
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('repeated')}
        />
        <FormField
          control={control}
          name="repeated"
          label={t('onboarding.password.repeat')}
          secureTextEntry
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <Button label={t('onboarding.password.submit')} busy={isSubmitting} onPress={submit} />
        {isSubmitting && <Progress message={t('onboarding.password.saving')} />}
      </Card>
    </Screen>
  );
}
