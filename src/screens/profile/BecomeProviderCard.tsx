import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';

export function BecomeProviderCard(): ReactElement {
  const {t} = useLocale();
  const openSignedInRoute = useSignedInNavigation();
  return (
    <LeadCallout
      tone="primary"
      icon="tools"
      title={t('profile.providerTitle')}
      message={t('profile.providerMessage')}>
      <Button
        variant="lead"
        label={t('profile.becomeProvider')}
        onPress={() => openSignedInRoute({name: 'ProviderWizard'})}
      />
    </LeadCallout>
  );
}
