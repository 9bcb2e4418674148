import type { NewDevice, SetupOutcome, SetupPlan, SetupStep } from '@hearthroll/client';
import { hasErrorCode, type SetupDisk } from '@hearthroll/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { Intro } from '../onboarding/Intro';
import { EraseStep } from './EraseStep';
import { ReadyStep } from './ReadyStep';
import { describeSetupError } from './StepForm';
import { StepList } from './StepList';

interface Attempt {
  /** An agreement to erase holds for one attempt only. */
  confirmed: SetupDisk[];
  step?: SetupStep;
  outcome?: SetupOutcome;
  error?: unknown;
}

interface RunStepProps extends Omit<SetupPlan, 'confirmed'> {
  device: NewDevice;
  onWifiRefused: (error: unknown) => void;
  onReady: () => void;
}

/** Sets the device up for as long as it is shown. */
export function RunStep({ device, wifi, owner, onWifiRefused, onReady }: RunStepProps) {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState<Attempt>({ confirmed: [] });
  const { confirmed, step = 'joiningWifi', outcome, error } = attempt;
  const tryWith = (disks: SetupDisk[]) => setAttempt({ confirmed: disks });

  const onChange = useEffectEvent((change: Partial<Attempt>) => {
    setAttempt((before) => ({ ...before, ...change }));
    if (change.outcome && 'device' in change.outcome) onReady();
    if (hasErrorCode(change.error, 'WIFI_PASSWORD_WRONG', 'WIFI_NOT_FOUND'))
      onWifiRefused(change.error);
  });

  useEffect(() => {
    const stop = new AbortController();
    const tell = (change: Partial<Attempt>) => void (stop.signal.aborted || onChange(change));
    device
      .run({ wifi, owner, confirmed }, { signal: stop.signal, onStep: (step) => tell({ step }) })
      .then(
        (outcome) => tell({ outcome }),
        (error: unknown) => tell({ error }),
      );
    return () => stop.abort();
  }, [device, wifi, owner, confirmed]);

  const usesWifi = wifi !== null;
  const hasFailed = error !== undefined;
  if (outcome && 'toErase' in outcome)
    return <EraseStep disks={outcome.toErase} onDecide={tryWith} />;
  if (outcome) return <ReadyStep {...outcome} usesWifi={usesWifi} />;
  return (
    <>
      <Intro
        title={t('setup.run.title', { name: owner.deviceName })}
        message={t('setup.run.message')}
      />
      {hasFailed && (
        <Notice
          tone="danger"
          message={describeSetupError(error)}
          action={{ label: t('common.tryAgain'), onPress: () => tryWith([]) }}
        />
      )}
      <StepList current={step} hasFailed={hasFailed} usesWifi={usesWifi} />
    </>
  );
}
