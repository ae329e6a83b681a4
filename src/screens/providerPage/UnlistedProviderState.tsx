import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useLocale} from '../../hooks/useLocale';
import {useOpenHome} from '../../navigation/useOpenHome';
import {useIsProviderMode} from '../../store/sessionStore';

export function UnlistedProviderState(): ReactElement {
  const {t} = useLocale();
  const openHome = useOpenHome({keepsHomeStack: true});
  const isProviderMode = useIsProviderMode();
  return (
    <EmptyState
      icon="account-off-outline"
      hue="brown"
      title={t('directory.noLongerListed')}
      message={t('providerPage.unlistedMessage')}
      action={
        isProviderMode
          ? {label: t('tabs.DashboardTab'), onPress: openHome}
          : {label: t('providerPage.findAnother'), icon: 'magnify', onPress: openHome}
      }
    />
  );
}
