import { hasErrorCode, REMOVED_MEMBER_DAYS } from '@hearthroll/contracts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';

const RECHECK_MS = 30_000;

/** Goes around a notice of being offline: a refused socket looks the same as an absent device. */
export function UnlessRemoved({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const { data: isRemoved } = useQuery({
    queryKey: ['is-removed'],
    queryFn: () =>
      session.call('GET', '/account').then(
        () => false,
        (error: unknown) => hasErrorCode(error, 'ACCOUNT_DISABLED'),
      ),
    refetchInterval: RECHECK_MS,
    gcTime: 0,
  });
  if (!isRemoved) return children;
  return (
    <Notice
      tone="danger"
      title={t('family.shutOut.title')}
      message={t('family.shutOut.message', { days: REMOVED_MEMBER_DAYS })}
    />
  );
}
