import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice, Row, showError } from '../../components';
import { useAccountServices, useClient } from '../../services';
import { useBackupSummary } from '../backup/use-backup-summary';

/** Stays silent only when everything on the phone is known to be backed up. */
function UnfinishedBackup() {
  const { t } = useTranslation();
  const { state, status, line } = useBackupSummary();
  const count = status.remainingCount;
  if (count > 0) return <Notice tone="warning" message={t('settings.signOut.left', { count })} />;
  if (state === 'complete' || state === 'empty') return null;
  return <Notice tone="warning" title={t('settings.signOut.unsure')} message={line} />;
}

export function SignOutRow() {
  const { t } = useTranslation();
  const client = useClient();
  const { device } = useAccountServices().session;
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Row
        icon={LogOut}
        tone="danger"
        title={t('settings.signOut.action')}
        trailing={false}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon={LogOut}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message', { device: device.name })}
        destructive
        confirm={{
          label: t('settings.signOut.action'),
          onPress: () => void client.signOut().catch(showError),
        }}
        onCancel={() => setAsking(false)}
      >
        <UnfinishedBackup />
      </Dialog>
    </>
  );
}
