import type { SetupDisk } from '@hearthroll/contracts';
import { xor } from 'es-toolkit';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, Notice, Section } from '../../components';
import { formatBytes } from '../../utils/format';
import { Intro } from '../onboarding/Intro';

interface EraseStepProps {
  disks: SetupDisk[];
  onDecide: (confirmed: SetupDisk[]) => void;
  onRestore: () => void;
}

export function EraseStep({ disks, onDecide, onRestore }: EraseStepProps) {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<SetupDisk[]>([]);
  const count = disks.length;

  return (
    <>
      <Intro
        title={t('setup.erase.title', { count })}
        message={t('setup.erase.message', { count })}
      />
      {disks.some(({ holds }) => holds === 'hearthroll') && (
        <Notice
          tone="danger"
          title={t('setup.erase.warningTitle')}
          message={t('setup.erase.warning')}
          action={{ label: t('setup.erase.restore'), onPress: onRestore }}
        />
      )}
      <Section>
        {disks.map((disk) => (
          <ChoiceRow
            key={disk.id}
            role="checkbox"
            icon={HardDrive}
            tone="danger"
            title={t('setup.erase.disk', { name: disk.name, size: formatBytes(disk.sizeBytes) })}
            subtitle={t(
              disk.holds === 'hearthroll' ? 'setup.erase.hearthroll' : 'setup.erase.data',
            )}
            checked={ticked.includes(disk)}
            onPress={() => setTicked(xor(ticked, [disk]))}
          />
        ))}
      </Section>
      <Button
        label={t('setup.erase.submit')}
        variant="danger"
        disabled={ticked.length < count}
        onPress={() => onDecide(ticked)}
      />
      <Button label={t('setup.erase.checkAgain')} variant="plain" onPress={() => onDecide([])} />
    </>
  );
}
