import { hasErrorCode, HearthrollError, type ErrorCode } from '@hearthroll/contracts';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, Card, Notice } from '../../components';
import { describeError, i18n } from '../../i18n';
import { Intro } from '../onboarding/Intro';
import { Progress } from '../onboarding/Progress';

/** The field that a refusal is about. Any other stands above the button. */
const FIELD_AT_FAULT: Partial<Record<ErrorCode, string>> = {
  ADDRESS_INVALID: 'address',
  NOT_A_DEVICE: 'address',
  SETUP_CODE_WRONG: 'code',
  WEAK_PASSWORD: 'password',
  WIFI_NOT_FOUND: 'ssid',
  WIFI_PASSWORD_WRONG: 'password',
  WRONG_PASSWORD: 'secret',
  WRONG_RECOVERY_CODE: 'secret',
};

/** The app's usual sentences for these do not say what to do during setup. */
export function describeSetupError(error: unknown): string {
  if (hasErrorCode(error, 'DEVICE_UNREACHABLE')) return i18n.t('setup.unreachable');
  if (hasErrorCode(error, 'WRONG_PASSWORD')) return i18n.t('setup.secret.password.wrong');
  if (hasErrorCode(error, 'WRONG_RECOVERY_CODE')) return i18n.t('setup.secret.recovery.wrong');
  return hasErrorCode(error, 'DEVICE_MISMATCH') ? i18n.t('setup.notYours') : describeError(error);
}

export function showInForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
) {
  const field = error instanceof HearthrollError ? FIELD_AT_FAULT[error.code] : undefined;
  form.setError((field ?? 'root') as Path<Values>, { message: describeSetupError(error) });
}

export interface StepProps<Values extends FieldValues> {
  /** Kept by the screen, so that going back a step loses nothing that was typed. */
  form: UseFormReturn<Values>;
  onSubmit: (values: Values) => unknown;
}

interface StepFormProps<Values extends FieldValues> extends StepProps<Values> {
  title: string;
  message: string;
  submitLabel: string;
  busyMessage: string;
  children: (submit: () => void) => ReactNode;
}

export function StepForm<Values extends FieldValues>(props: StepFormProps<Values>) {
  const { form, onSubmit, title, message, submitLabel, busyMessage, children } = props;
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const send = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      showInForm(form, error);
    }
  });
  const submit = () => void (isSubmitting || send());

  return (
    <>
      <Intro title={title} message={message} />
      <Card variant="hero">
        {children(submit)}
        {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
        {isSubmitting && <Progress message={busyMessage} />}
      </Card>
    </>
  );
}
