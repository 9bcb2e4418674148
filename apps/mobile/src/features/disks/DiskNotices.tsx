import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';
import { DiskWarning } from '../settings/DiskWarning';
import { useDiskNews } from './use-disks';

const RENEWAL_SCREENS = { password: 'ChangePassword', recovery: 'NewRecoveryCode' } as const;

/** What both disks have lost of this account. */
export function DamageNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const news = useDiskNews();
  if (!news) return null;
  return (
    <>
      {news.damagedCount > 0 && (
        <Notice
          tone="danger"
          title={t('disks.damaged.count', { count: news.damagedCount })}
          message={t('disks.damaged.notice')}
          action={{
            label: t('disks.damaged.show'),
            onPress: () => navigation.navigate('DamagedFiles'),
          }}
        />
      )}
      {news.damagedSecrets.map((secret) => (
        <Notice
          key={secret}
          tone="danger"
          title={t(`disks.secrets.${secret}.title`)}
          message={t('disks.secrets.message')}
          action={{
            label: t(`disks.secrets.${secret}.action`),
            onPress: () => navigation.navigate(RENEWAL_SCREENS[secret]),
          }}
        />
      ))}
    </>
  );
}

/** The Library's cards. Only the owner can do anything about a disk, so only they see that one. */
export function DiskNotices() {
  const { role } = useAccountServices().session.account;
  const news = useDiskNews();
  return (
    <>
      {news && role === 'owner' && <DiskWarning disks={news.states} />}
      <DamageNotices />
    </>
  );
}
