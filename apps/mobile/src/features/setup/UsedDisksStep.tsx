import type { NewDevice } from '@hearthroll/client';
import type { SetupDisk } from '@hearthroll/contracts';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Section } from '../../components';
import { formatBytes } from '../../utils/format';
import { Intro } from '../onboarding/Intro';
import { describeSetupError } from './StepForm';

interface UsedDisksStepProps {
  device: NewDevice;
  onRestore: () => void;
  /** Left out where this phone has come only to restore. */
  onSetUpNew?: () => void;
}

interface Look {
  disks: SetupDisk[];
  isBusy?: true;
  problem?: string;
}

export function UsedDisksStep({ device, onRestore, onSetUpNew }: UsedDisksStepProps) {
  const { t } = useTranslation();
  const [{ disks, isBusy, problem }, setLook] = useState<Look>({ disks: device.usedDisks });
  const found = disks.length > 0 ? 'found' : 'none';

  function lookAgain() {
    setLook({ disks, isBusy: true });
    device.findUsedDisks().then(
      (now) => setLook({ disks: now }),
      (error) => setLook({ disks, problem: describeSetupError(error) }),
    );
  }

  return (
    <>
      <Intro title={t(`setup.used.${found}.title`)} message={t(`setup.used.${found}.message`)} />
      <Section>
        {disks.length === 0 && (
          <Row
            icon={HardDrive}
            tone="neutral"
            title={t('setup.used.none.row')}
            subtitle={t('setup.used.none.rowDetail')}
          />
        )}
        {disks.map(({ id, name, sizeBytes }) => (
          <Row
            key={id}
            icon={HardDrive}
            title={t('setup.used.disk', { name, size: formatBytes(sizeBytes) })}
            subtitle={t('setup.erase.hearthroll')}
          />
        ))}
      </Section>
      {disks.length === 1 && <Notice message={t('setup.used.one')} />}
      {problem && <Notice tone="danger" message={problem} />}
      {disks.length > 0 && <Button label={t('setup.restore.action')} onPress={onRestore} />}
      {disks.length < 2 && (
        <Button
          label={t('setup.erase.checkAgain')}
          variant={disks.length > 0 ? 'secondary' : undefined}
          busy={isBusy}
          onPress={lookAgain}
        />
      )}
      {onSetUpNew && <Button label={t('setup.used.asNew')} variant="plain" onPress={onSetUpNew} />}
    </>
  );
}
