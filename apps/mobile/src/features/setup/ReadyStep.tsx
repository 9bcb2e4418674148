import type { ReadyDevice } from '@hearthroll/client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { useClient } from '../../services';
import { Intro } from '../onboarding/Intro';
import { justSetUp } from './first-screens';
import { describeSetupError } from './StepForm';
import { StepList } from './StepList';

export function ReadyStep({ device, owner, usesWifi }: ReadyDevice & { usesWifi: boolean }) {
  const { t } = useTranslation();
  const client = useClient();
  const [{ isBusy, problem }, setAttempt] = useState<{ isBusy?: true; problem?: string }>({});

  function signIn() {
    setAttempt({ isBusy: true });
    justSetUp.add(device.id);
    client
      .signIn(device, owner.username, owner.password)
      .catch((error) => setAttempt({ problem: describeSetupError(error) }));
  }

  return (
    <>
      <Intro
        title={t('setup.ready.title', { name: device.name })}
        message={t('setup.ready.message', { username: owner.username })}
      />
      <StepList current="ready" usesWifi={usesWifi} />
      {problem && <Notice tone="danger" message={problem} />}
      <Button label={t('setup.continue')} busy={isBusy} onPress={signIn} />
    </>
  );
}
