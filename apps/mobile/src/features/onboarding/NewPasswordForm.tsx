import {
  hasErrorCode,
  MAX_PASSWORD_CHARS,
  MIN_PASSWORD_CHARS,
  newPasswordSchema,
  passwordSchema,
} from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Button, Card, Notice } from '../../components';
import { describeError } from '../../i18n';
import { FormField } from './FormField';
import { Progress } from './Progress';

const schemaFor = (asksCurrent: boolean) =>
  z
    .object({
      current: asksCurrent ? passwordSchema : z.string(),
      password: newPasswordSchema,
      repeated: z.string().normalize('NFC'),
    })
    .refine(({ password, repeated }) => password === repeated, { path: ['repeated'] });

interface NewPasswordFormProps {
  asksCurrent?: boolean;
  /** What the wait is for. */
  progress: string;
  onSave: (password: string, current?: string) => Promise<void>;
}

export function NewPasswordForm({ asksCurrent = false, progress, onSave }: NewPasswordFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { current: '', password: '', repeated: '' },
    resolver: zodResolver(schemaFor(asksCurrent), {
      error: ({ code, path }) => {
        if (code === 'too_big') return t('onboarding.password.long', { max: MAX_PASSWORD_CHARS });
        if (path?.[0] === 'current') return t('onboarding.signIn.password.missing');
        if (code === 'too_small')
          return t('onboarding.password.short', { min: MIN_PASSWORD_CHARS });
        return t('onboarding.password.different');
      },
    }),
  });
  const { isSubmitting, errors } = formState;

  const save = handleSubmit(async ({ current, password }) => {
    Keyboard.dismiss();
    try {
      await onSave(password, asksCurrent ? current : undefined);
    } catch (error) {
      if (hasErrorCode(error, 'WEAK_PASSWORD')) {
        const message =
          error.params.reason === 'reused' ? t('onboarding.password.reused') : describeError(error);
        setError('password', { message }, { shouldFocus: true });
      } else if (asksCurrent && hasErrorCode(error, 'WRONG_PASSWORD')) {
        setError('current', { message: t('onboarding.password.wrong') }, { shouldFocus: true });
      } else if (!hasErrorCode(error, 'CANCELLED')) {
        setError('root', { message: describeError(error) });
      }
    }
  });
  const submit = () => void (isSubmitting || save());

  return (
    <Card variant="hero">
      {asksCurrent && (
        <FormField
          control={control}
          name="current"
          label={t('onboarding.password.current')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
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
      {isSubmitting && <Progress message={progress} />}
    </Card>
  );
}
