import type { UploadJob } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Section, Text } from '../../components';
import { describeError } from '../../i18n';
import { useAccountServices } from '../../services';
import { formatMoment } from './format-moment';
import { JobPicture } from './JobPicture';
import { WorkRow } from './WorkRow';

const ROWS_PER_PAGE = 20;

function FailureRow({ job, onRetry }: { job: UploadJob; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <WorkRow picture={<JobPicture job={job} />} title={job.fileName}>
      <Text tone="danger">{describeError(job.fault)}</Text>
      <View style={styles.next}>
        <Text tone="neutral" style={styles.when}>
          {job.retryAtMs === null
            ? t('progress.failures.gaveUp', { count: job.attempts })
            : t('progress.failures.nextTry', { time: formatMoment(job.retryAtMs) })}
        </Text>
        <Button
          compact
          variant="secondary"
          label={t('progress.failures.retry')}
          spokenLabel={t('progress.failures.retryFile', { name: job.fileName })}
          onPress={onRetry}
        />
      </View>
    </WorkRow>
  );
}

export function Failures() {
  const { t } = useTranslation();
  const { backup } = useAccountServices();
  const faulted = useStore(backup.status, (status) => status.faulted);
  const [shownCount, setShownCount] = useState(ROWS_PER_PAGE);
  if (faulted.length === 0) return null;

  return (
    <Section title={t('progress.failures.title')}>
      {faulted.slice(0, shownCount).map((job) => (
        <FailureRow key={job.localId} job={job} onRetry={() => backup.retry(job.localId)} />
      ))}
      {faulted.length > shownCount && (
        <Button
          compact
          variant="plain"
          label={t('progress.failures.showMore')}
          onPress={() => setShownCount(shownCount + ROWS_PER_PAGE)}
        />
      )}
      {faulted.length > 1 && (
        <Button
          compact
          variant="plain"
          label={t('progress.failures.retryAll')}
          onPress={() => backup.retry()}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  next: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.snug },
  when: { flexGrow: 1, flexShrink: 1 },
});
