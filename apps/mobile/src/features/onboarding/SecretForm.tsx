import type { SignInOptions, SignInProgress } from '@hearthroll/client';
import { hasErrorCode } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Button, Card, Notice, type TextFieldProps } from '../../components';
import { describeError } from '../../i18n';
import { FormField } from './FormField';
import { Progress } from './Progress';

interface SecretFormProps extends TextFieldProps {
  schema: z.ZodString;
  /** Shown when the schema refuses what was typed. */
  invalid: string;
  submitLabel: string;
  onSubmit: (secret: string, options: SignInOptions) => Promise<void>;
  /** What to say beside the field, where a failure concerns it. */
  explain: (error: unknown) => string | undefined;
  /** The person has left the screen while the secret was being checked. */
  onAbandon?: () => void;
}

/** Asks for one code or password. */
export function SecretForm({
  schema,
  invalid,
  submitLabel,
  onSubmit,
  explain,
  onAbandon,
  ...field
}: SecretFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [progress, setProgress] = useState<SignInProgress>();
  // A schema's own message is in English, and would win over `invalid`.
  const checked = z
    .string()
    .refine((typed) => schema.safeParse(typed).success)
    .pipe(schema);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { secret: '' },
    resolver: zodResolver(z.object({ secret: checked }), { error: () => invalid }),
  });
  const { isSubmitting, errors } = formState;

  const send = handleSubmit(async ({ secret }) => {
    Keyboard.dismiss();
    await onSubmit(secret, { onProgress: setProgress }).catch((error: unknown) => {
      const message = explain(error);
      if (message) setError('secret', { message }, { shouldFocus: true });
      else if (!hasErrorCode(error, 'CANCELLED'))
        setError('root', { message: describeError(error) });
    });
    setProgress(undefined);
  });
  const submit = () => void (isSubmitting || send());

  useEffect(() => {
    if (isSubmitting && onAbandon) return navigation.addListener('beforeRemove', onAbandon);
  }, [isSubmitting, navigation, onAbandon]);

  return (
    <Card variant="hero">
      <FormField
        control={control}
        name="secret"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...field}
      />
      {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
      {progress && <Progress message={t(`onboarding.signIn.${progress}`)} />}
    </Card>
  );
}
