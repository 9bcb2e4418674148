import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Dialog, Notice, showError } from '../../components';
import { useAccountServices } from '../../services';

/** Away from home, asks before this phone's key goes to a device that has restarted. */
export function RestartNotice() {
  const { t } = useTranslation();
  const { routes } = useAccountServices().session;
  const isLocked = useStore(routes.state, (state) => state.isLocked);
  const [isAsking, setAsking] = useState(false);
  if (isAsking && !isLocked) setAsking(false);
  if (!isLocked) return null;

  function unlock() {
    setAsking(false);
    routes.confirmRestart().catch(showError);
  }

  return (
    <>
      <Notice
        tone="warning"
        icon={Lock}
        title={t('route.restart.title')}
        message={t('route.restart.message')}
        action={{ label: t('route.restart.action'), onPress: () => setAsking(true) }}
      />
      <Dialog
        visible={isAsking}
        icon={Lock}
        title={t('route.restart.question')}
        message={t('route.restart.warning')}
        confirm={{ label: t('route.restart.confirm'), onPress: unlock }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
