import {
  SETUP_STEPS,
  type NewDevice,
  type RunOptions,
  type SetupPlan,
  type SetupStep,
} from '@hearthroll/client';
import type { SetupDisk } from '@hearthroll/contracts';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../services';
import { EraseStep } from './EraseStep';
import { justSetUp } from './first-screens';
import { ReadyStep } from './ReadyStep';
import { RunProgress } from './RunProgress';
import { useAttempt, type AttemptHandlers } from './use-attempt';

interface RunStepProps extends Omit<SetupPlan, 'confirmed'>, AttemptHandlers {
  device: NewDevice;
  onRestore: () => void;
}

/** Sets the device up for as long as it is shown. */
export function RunStep({ device, wifi, owner, onRestore, ...handlers }: RunStepProps) {
  const { t } = useTranslation();
  const client = useClient();
  /** An agreement to erase holds for one attempt only. */
  const erasing = (confirmed: SetupDisk[]) => (options: RunOptions<SetupStep>) =>
    device.run({ wifi, owner, confirmed }, options);
  const { step = 'joiningWifi', outcome, error, retry } = useAttempt(erasing([]), handlers);
  const list = { steps: SETUP_STEPS, usesWifi: wifi !== null };

  if (!outcome) {
    return (
      <RunProgress
        {...list}
        title={t('setup.run.title', { name: owner.deviceName })}
        message={t('setup.run.message')}
        current={step}
        error={error}
        onRetry={retry}
      />
    );
  }
  if ('toErase' in outcome) {
    return (
      <EraseStep
        disks={outcome.toErase}
        onDecide={(disks) => retry(erasing(disks))}
        onRestore={onRestore}
      />
    );
  }
  const { username, password } = outcome.owner;
  return (
    <ReadyStep
      {...list}
      title={t('setup.ready.title', { name: outcome.device.name })}
      message={t('setup.ready.message', { username })}
      onContinue={() => {
        justSetUp.add(outcome.device.id);
        return client.signIn(outcome.device, username, password);
      }}
    />
  );
}
