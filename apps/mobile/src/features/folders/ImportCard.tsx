import type { FolderImport, PauseReason } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import { compact } from 'es-toolkit';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Beside,
  Button,
  Card,
  Dialog,
  IconTile,
  ProgressBar,
  showError,
  Text,
} from '../../components';
import { describeError, i18n } from '../../i18n';
import { useAccountServices } from '../../services';
import { STATE_LOOKS } from '../backup/state-looks';

const FAULTS_PER_PAGE = 3;

function headlineOf(work: FolderImport, pause: PauseReason | null) {
  const { count, remainingCount, faulted } = work;
  if (remainingCount === 0)
    return { ...STATE_LOOKS.complete, title: i18n.t('folders.progress.finished') };
  if (remainingCount === faulted.length) {
    return {
      ...STATE_LOOKS.faulted,
      title: i18n.t('folders.progress.failed', { count: faulted.length }),
    };
  }
  if (pause && pause !== 'turnedOff')
    return { ...STATE_LOOKS[pause], title: i18n.t(`backup.reason.${pause}`) };
  return { ...STATE_LOOKS.sending, title: i18n.t('folders.progress.sending', { count }) };
}

function detailOf({ count, remainingCount, sentCount, duplicateCount, prunedCount }: FolderImport) {
  if (remainingCount > 0)
    return i18n.t('folders.progress.done', { done: count - remainingCount, all: count });
  return compact([
    sentCount && i18n.t('folders.progress.sent', { count: sentCount }),
    duplicateCount && i18n.t('folders.progress.duplicates', { count: duplicateCount }),
    prunedCount && i18n.t('folders.progress.pruned', { count: prunedCount }),
  ]).join(' · ');
}

/** How one folder's import is going. `name` is for where the folder is not the screen's subject. */
export function ImportCard({ work, name }: { work: FolderImport; name?: string }) {
  const { t } = useTranslation();
  const { imports } = useAccountServices();
  const pause = useStore(imports.engine.status, (status) => status.pauseReason);
  const [isAsking, setAsking] = useState(false);
  const [shownCount, setShownCount] = useState(FAULTS_PER_PAGE);
  const { remainingCount, faulted } = work;
  const { icon, tone, title } = headlineOf(work, pause);

  function dismiss() {
    setAsking(false);
    imports.dismiss(work.folderId).catch(showError);
  }

  return (
    <Card style={name === undefined && styles.inList}>
      <View style={styles.head}>
        <IconTile icon={icon} tone={tone} size={42} />
        <Beside
          end={
            <Button
              compact
              variant="secondary"
              label={t(remainingCount > 0 ? 'folders.progress.stop' : 'folders.progress.dismiss')}
              onPress={remainingCount > 0 ? () => setAsking(true) : dismiss}
            />
          }
        >
          {name !== undefined && (
            <Text variant="label" tone="neutral" numberOfLines={1}>
              {name}
            </Text>
          )}
          <Text aria-live="polite" variant="row">
            {title}
          </Text>
          <Text tone="neutral">{detailOf(work)}</Text>
        </Beside>
      </View>
      {remainingCount > faulted.length && (
        <>
          <ProgressBar
            label={t('folders.import.title')}
            fraction={work.fraction}
            tone={pause ? 'neutral' : undefined}
          />
          <Text tone="neutral">{t('folders.progress.advice')}</Text>
        </>
      )}
      {faulted.slice(0, shownCount).map(({ localId, fileName, fault }) => (
        <View key={localId}>
          <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text tone="danger">
            {fault?.code === 'FILE_MISSING' || fault?.code === 'FILE_UNREADABLE'
              ? t('folders.progress.unreadable')
              : describeError(fault)}
          </Text>
        </View>
      ))}
      {faulted.length > shownCount && (
        <Button
          compact
          variant="plain"
          label={t('progress.failures.showMore')}
          onPress={() => setShownCount(shownCount * FAULTS_PER_PAGE)}
        />
      )}
      {faulted.length > 0 && (
        <Button
          compact
          variant="secondary"
          label={t('progress.failures.retry')}
          onPress={() => imports.engine.retry()}
        />
      )}
      <Dialog
        visible={isAsking}
        destructive
        icon={CircleStop}
        title={t('folders.stop.title')}
        message={t('folders.stop.message', { count: remainingCount })}
        confirm={{ label: t('folders.stop.confirm'), onPress: dismiss }}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A list cuts off whatever reaches past its edges.
  inList: { boxShadow: 'none' },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
