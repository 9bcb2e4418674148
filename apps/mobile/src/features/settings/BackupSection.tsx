import type { BackupSettings } from '@hearthroll/client';
import { RECENTLY_DELETED_DAYS } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { compact, sumBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Row, Section } from '../../components';
import { useAccountServices } from '../../services';
import { useBackupSummary } from '../backup/use-backup-summary';

function describeSettings(t: TFunction, settings: BackupSettings): string {
  if (!settings.enabled) return t('settings.backup.off');
  return compact([
    t('settings.backup.on'),
    t(settings.wifiOnly ? 'settings.backup.wifiOnly' : 'settings.backup.anyNetwork'),
    !settings.includeVideos && t('settings.backup.noVideos'),
    settings.albumIds && t('settings.backup.albums', { count: settings.albumIds.length }),
  ]).join(' · ');
}

export function BackupSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, backup } = useAccountServices();
  const { line } = useBackupSummary();
  const settings = useStore(backup.status, (status) => status.settings);
  const deviceWork = useStore(session.live, ({ tasks }) =>
    sumBy(tasks, (task) => (task.state === 'running' ? task.remaining : 0)),
  );

  return (
    <Section title={t('settings.sections.backup')}>
      <Row
        icon={Activity}
        title={t('settings.inProgress.title')}
        subtitle={compact([
          line,
          deviceWork > 0 && t('settings.inProgress.deviceBusy', { count: deviceWork }),
        ]).join('\n')}
        onPress={() => navigation.navigate('InProgress')}
      />
      <Row
        icon={HardDriveUpload}
        tone={settings.enabled ? 'success' : 'neutral'}
        title={t('settings.backup.title')}
        subtitle={describeSettings(t, settings)}
        onPress={() => navigation.navigate('Backup')}
      />
      <Row
        icon={BrushCleaning}
        title={t('space.title')}
        subtitle={t('space.summary')}
        onPress={() => navigation.navigate('FreeSpace')}
      />
      <Row
        icon={Trash}
        tone="warning"
        title={t('settings.deleted.title')}
        subtitle={t('settings.deleted.subtitle', { days: RECENTLY_DELETED_DAYS })}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </Section>
  );
}
