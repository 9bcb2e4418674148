import { deviceUpdates } from '@hearthroll/client';
import type { UpdateStatus } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Screen, Section, showError, Text } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { formatBytes } from '../../utils/format';
import { RestartNotice } from '../route/RestartNotice';
import { UpdateCard } from './UpdateCard';
import { UPDATE_QUERY_KEY, useUpdate } from './use-update';

function Outcome({ status: { outcome, version } }: { status: UpdateStatus }) {
  const { t } = useTranslation();
  if (!outcome) return null;
  if (!outcome.failure) return <Notice tone="success" message={t('update.done', { version })} />;
  return (
    <Notice
      tone="warning"
      title={t('update.failed', { version: outcome.version })}
      message={t('update.unchanged', { reason: t(`update.failures.${outcome.failure}`), version })}
    />
  );
}

function Notes({ version, notes, byteSize }: NonNullable<UpdateStatus['release']>) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('update.notes', { version })}
      footer={byteSize === null ? undefined : t('update.size', { size: formatBytes(byteSize) })}
    >
      <Text selectable style={styles.notes}>
        {notes}
      </Text>
    </Section>
  );
}

export function DeviceUpdateScreen({ navigation }: RootScreenProps<'DeviceUpdate'>) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const queries = useQueryClient();
  const { status, error, refetch, progress } = useUpdate();

  const updates = deviceUpdates(session);
  const handlers = {
    async onSuccess(answer: UpdateStatus) {
      await queries.cancelQueries({ queryKey: UPDATE_QUERY_KEY });
      queries.setQueryData(UPDATE_QUERY_KEY, answer);
    },
    onError(fault: Error) {
      showError(fault);
      void refetch();
    },
  };
  const check = useMutation({ mutationFn: updates.check, ...handlers });
  const start = useMutation({ mutationFn: updates.start, ...handlers });

  const isOwner = session.account.role === 'owner';
  const isIdle = progress === null;
  const fault = isIdle && !check.isPending && error;
  const offer = isIdle && status?.check === 'available' && !status.obstacle ? status.release : null;

  const checkButton = (
    <Button
      variant="secondary"
      label={t('update.check')}
      busy={check.isPending || (!status && !error)}
      onPress={() => check.mutate()}
    />
  );

  return (
    <Screen
      title={t('update.title')}
      onBack={() => navigation.goBack()}
      footer={isIdle && (fault || status?.check !== 'noSource') && checkButton}
    >
      {status && isIdle && <Outcome status={status} />}
      {fault ? (
        <Notice
          tone="warning"
          title={t('update.headline.unreachable')}
          message={describeError(fault)}
        />
      ) : (
        <UpdateCard status={status} progress={progress} isChecking={check.isPending}>
          {offer && isOwner && (
            <Button
              label={t('update.start')}
              busy={start.isPending}
              disabled={check.isPending}
              onPress={() => start.mutate(offer.version)}
            />
          )}
        </UpdateCard>
      )}
      <RestartNotice />
      {status?.obstacle && (
        <Notice tone="warning" message={t(`update.obstacles.${status.obstacle}`)} />
      )}
      {offer && !isOwner && <Notice message={t('update.ownerOnly')} />}
      {status?.release && <Notes {...status.release} byteSize={offer?.byteSize ?? null} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { padding: spacing.card },
});
