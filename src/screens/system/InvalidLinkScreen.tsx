import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {BackButton, SkyHeader} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {useLocale} from '../../hooks/useLocale';
import {useOpenHome} from '../../navigation/useOpenHome';

export function InvalidLinkScreen(): ReactElement {
  const {t} = useLocale();
  const openHome = useOpenHome();
  return (
    <ScrollScreen
      header={
        <SkyHeader>
          <BackButton variant="surface" />
        </SkyHeader>
      }>
      <EmptyState
        icon="link-variant-off"
        hue="amber"
        title={t('system.invalidLinkTitle')}
        message={t('system.invalidLinkMessage')}
        action={{label: t('system.goHome'), onPress: openHome}}
      />
    </ScrollScreen>
  );
}
