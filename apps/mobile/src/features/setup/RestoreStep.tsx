import {
  RESTORE_STEPS,
  type NewDevice,
  type RestoredDevice,
  type RestorePlan,
  type RestoreStep as Step,
  type RunOptions,
} from '@hearthroll/client';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useClient } from '../../services';
import { ReadyStep } from './ReadyStep';
import { RunProgress } from './RunProgress';
import { useAttempt, type AttemptHandlers } from './use-attempt';

interface RestoreStepProps extends RestorePlan, AttemptHandlers {
  device: NewDevice;
  /** The old device's. */
  name: string;
  /** For a phone that is still signed in. Any other signs in as the owner. */
  onDone?: (restored: RestoredDevice) => Promise<void>;
}

/** Restores the old device for as long as it is shown. Once begun, the device finishes unaided. */
export function RestoreStep({ device, wifi, secret, name, onDone, ...handlers }: RestoreStepProps) {
  const { t } = useTranslation();
  const client = useClient();
  const restore = (options: RunOptions<Step>) => device.restore({ wifi, secret }, options);
  const { step = 'joiningWifi', outcome, error, retry } = useAttempt(restore, handlers);
  const list = { steps: RESTORE_STEPS, usesWifi: wifi !== null };

  const signIn = ({ device, username }: RestoredDevice) =>
    secret.proof === 'password'
      ? client.signIn(device, username, secret.secret)
      : client.signInByRecoveryCode(device, secret.secret);

  if (!outcome) {
    return (
      <RunProgress
        {...list}
        title={t('setup.restore.running', { name })}
        message={t(step === 'restoring' ? 'setup.restore.wait' : 'setup.run.message')}
        current={step}
        error={error}
        onRetry={retry}
      />
    );
  }
  return (
    <ReadyStep
      {...list}
      title={t('setup.restore.done', { name })}
      message={t('setup.restore.next')}
      onContinue={() => (onDone ?? signIn)(outcome)}
    >
      {outcome.diskCount < 2 && (
        <Notice
          tone="warning"
          title={t('setup.restore.oneDiskTitle')}
          message={t('setup.restore.oneDisk')}
        />
      )}
    </ReadyStep>
  );
}
