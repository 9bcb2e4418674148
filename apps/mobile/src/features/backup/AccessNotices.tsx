import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice, showError } from '../../components';
import { useAccountServices, usePlatform } from '../../services';

/** Whatever the phone's permissions keep from being backed up, each with the way to allow it. */
export function AccessNotices() {
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const { backup } = useAccountServices();
  const { level, keepsLocation } = useStore(backup.status, ({ access }) => access);

  async function ask() {
    const access = await photos.requestAccess();
    backup.setAccess(access);
    // An answer that changes nothing means that the system no longer shows its prompt.
    if (access.level === level && access.keepsLocation === keepsLocation) {
      await photos.openSystemSettings();
    }
  }

  const allow = { label: t('backup.access.allow'), onPress: () => void ask().catch(showError) };
  const openSettings = {
    label: t('backup.access.openSettings'),
    onPress: () => void photos.openSystemSettings().catch(showError),
  };

  if (level === 'unasked' || level === 'denied') {
    return (
      <Notice
        icon={Images}
        title={t('backup.access.title')}
        message={t(`backup.access.${level}`)}
        action={level === 'unasked' ? allow : openSettings}
      />
    );
  }
  return (
    <>
      {!keepsLocation && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          title={t('backup.location.title')}
          message={t('backup.location.message')}
          action={allow}
        />
      )}
      {level === 'limited' && (
        <Notice
          tone="warning"
          icon={Images}
          title={t('backup.limited.title')}
          message={t('backup.limited.message')}
          action={openSettings}
        />
      )}
    </>
  );
}
