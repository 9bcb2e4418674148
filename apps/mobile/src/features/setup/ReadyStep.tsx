import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { Intro } from '../onboarding/Intro';
import { describeSetupError } from './StepForm';
import { StepList, type StepListProps } from './StepList';

interface ReadyStepProps extends Pick<StepListProps, 'steps' | 'usesWifi'> {
  title: string;
  message: string;
  /** The button stays busy after a success, which leaves this screen. */
  onContinue: () => Promise<void>;
  children?: ReactNode;
}

export function ReadyStep({ title, message, onContinue, children, ...list }: ReadyStepProps) {
  const { t } = useTranslation();
  const [{ isBusy, problem }, setAttempt] = useState<{ isBusy?: true; problem?: string }>({});

  function goOn() {
    setAttempt({ isBusy: true });
    onContinue().catch((error) => setAttempt({ problem: describeSetupError(error) }));
  }

  return (
    <>
      <Intro title={title} message={message} />
      <StepList {...list} current="ready" />
      {children}
      {problem && <Notice tone="danger" message={problem} />}
      <Button label={t('setup.continue')} busy={isBusy} onPress={goOn} />
    </>
  );
}
