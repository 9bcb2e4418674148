import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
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

/** The Library's cards. Members see a bad disk too, as they must keep their phones' copies. */
export function DiskNotices() {
  const news = useDiskNews();
  return (
    <>
      {news && <DiskWarning disks={news.states} />}
      <DamageNotices />
    </>
  );
}
