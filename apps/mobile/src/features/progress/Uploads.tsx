import type { ActiveUpload } from '@hearthroll/client';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ProgressBar, Section, Text } from '../../components';
import { useAccountServices } from '../../services';
import { formatBytes } from '../../utils/format';
import { JobPicture } from './JobPicture';
import { WorkRow } from './WorkRow';

function UploadRow({ job, step, fraction }: ActiveUpload) {
  const { t } = useTranslation();
  const sizes = {
    part: formatBytes(Math.round(job.total * fraction)),
    whole: formatBytes(job.total),
  };
  return (
    <WorkRow picture={<JobPicture job={job} />} title={job.fileName}>
      <Text tone="neutral">
        {step === 'sending' ? t('progress.of', sizes) : t(`progress.steps.${step}`)}
      </Text>
      <ProgressBar
        label={job.fileName}
        fraction={fraction}
        tone={step === 'sending' ? undefined : 'neutral'}
      />
    </WorkRow>
  );
}

export function Uploads() {
  const { t } = useTranslation();
  const status = useStore(useAccountServices().backup.status);
  const { active, remainingCount, faulted } = status;
  // During a pause, what is active is only a brief try at whether it has lifted.
  if (active.length === 0 || status.pauseReason) return null;

  const count = remainingCount - active.length - faulted.length;
  return (
    <Section
      title={t('progress.phone')}
      footer={count > 0 ? t('progress.waiting', { count }) : undefined}
    >
      {active.map((upload) => (
        <UploadRow key={upload.job.localId} {...upload} />
      ))}
    </Section>
  );
}
