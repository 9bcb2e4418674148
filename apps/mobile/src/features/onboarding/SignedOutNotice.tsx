import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../services';

/** Says why, when the person did not sign out themselves. */
export function SignedOutNotice() {
  const { t } = useTranslation();
  const code = useStore(useClient().state, (state) => state.step === 'signedOut' && state.reason);
  if (!code) return null;
  return (
    <Notice tone="warning" title={t('onboarding.signedOut')} message={describeError({ code })} />
  );
}
