import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {FallbackScreen} from '../../components/layout/FallbackScreen';
import {useLocale} from '../../hooks/useLocale';
import {useOpenHome} from '../../navigation/useOpenHome';

export function InvalidLinkScreen(): ReactElement {
  const {t} = useLocale();
  const openHome = useOpenHome();
  return (
    <FallbackScreen>
      <EmptyState
        icon="link-variant-off"
        hue="amber"
        title={t('system.invalidLinkTitle')}
        message={t('system.invalidLinkMessage')}
        action={{label: t('system.goHome'), onPress: openHome}}
      />
    </FallbackScreen>
  );
}
