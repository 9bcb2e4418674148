import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Dialog, Notice, Row, showError } from '../../components';
import { useAccountServices, useClient } from '../../services';

/** Stays silent only when a finished scan has found nothing left. */
function UnfinishedBackup() {
  const { t } = useTranslation();
  const { remainingCount, activity, settings } = useStore(useAccountServices().backup.status);
  if (remainingCount > 0) {
    return (
      <Notice tone="warning" message={t('settings.signOut.left', { count: remainingCount })} />
    );
  }
  if (activity === 'idle' && settings.enabled) return null;
  return <Notice tone="warning" message={t('settings.signOut.unchecked')} />;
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
