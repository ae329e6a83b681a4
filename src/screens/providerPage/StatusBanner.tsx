import type {ProviderStatus} from '@havali/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../hooks/useLocale';

/** Only the owner can load a provider whose `status` is not Verified. */
export function StatusBanner({status}: {status: ProviderStatus}): ReactElement | null {
  const {t} = useLocale();
  if (status === 'Verified') {
    return null;
  }
  return (
    <Banner
      tone={status === 'PendingVerification' ? 'warning' : 'danger'}
      icon="eye-off-outline"
      message={t(`providerPage.statusBanner.${status}`)}
    />
  );
}
