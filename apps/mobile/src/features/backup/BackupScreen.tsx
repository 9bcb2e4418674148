import { canList } from '@hearthroll/client';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Film from 'lucide-react-native/icons/film';
import Sun from 'lucide-react-native/icons/sun';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen, Section, SwitchRow } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { AccessNotices } from './AccessNotices';
import { AlbumChoice } from './AlbumChoice';
import { BackupStatusLine } from './BackupStatusLine';
import { useChangeSettings } from './use-change-settings';

const ICONS = { enabled: CircleArrowUp, wifiOnly: Wifi, includeVideos: Film, keepAwake: Sun };

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const { backup } = useAccountServices();
  const settings = useStore(backup.status, (status) => status.settings);
  const seesAlbums = useStore(backup.status, ({ access }) => canList(access));
  const change = useChangeSettings();

  const switchFor = (name: keyof typeof ICONS) => (
    <SwitchRow
      icon={ICONS[name]}
      title={t(`backup.settings.${name}.title`)}
      subtitle={t(`backup.settings.${name}.${settings[name] ? 'on' : 'off'}`)}
      value={settings[name] === true}
      onValueChange={(value) => change({ [name]: value })}
    />
  );

  return (
    <Screen title={t('backup.title')} onBack={() => navigation.goBack()}>
      <BackupStatusLine />
      <AccessNotices />
      <Section footer={t('backup.settings.note')}>{switchFor('enabled')}</Section>
      <Section title={t('backup.settings.options')}>
        {switchFor('wifiOnly')}
        {switchFor('includeVideos')}
        {switchFor('keepAwake')}
      </Section>
      {seesAlbums && <AlbumChoice albumIds={settings.albumIds} />}
    </Screen>
  );
}
