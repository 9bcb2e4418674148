import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { Intro } from '../onboarding/Intro';
import { describeSetupError } from './StepForm';
import { StepList, type StepListProps } from './StepList';

interface RunProgressProps extends Omit<StepListProps, 'hasFailed'> {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
}

export function RunProgress({ title, message, error, onRetry, ...list }: RunProgressProps) {
  const { t } = useTranslation();
  const hasFailed = error !== undefined;
  return (
    <>
      <Intro title={title} message={message} />
      {hasFailed && (
        <Notice
          tone="danger"
          message={describeSetupError(error)}
          action={{ label: t('common.tryAgain'), onPress: () => onRetry() }}
        />
      )}
      <StepList {...list} hasFailed={hasFailed} />
    </>
  );
}
