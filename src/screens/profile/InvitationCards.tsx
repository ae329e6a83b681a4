import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';

export function GuestCard(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <LeadCallout
      tone="primary"
      icon="home-map-marker"
      title={t('profile.guestTitle')}
      message={t('profile.guestMessage')}>
      <Button
        variant="lead"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </LeadCallout>
  );
}

/** The lead block of a signed-in customer, or a row below `GuestCard`. */
export function BecomeProviderCard(): ReactElement {
  const {t} = useLocale();
  const isGuest = useUserId() === null;
  const openSignedInRoute = useSignedInNavigation();
  const label = t('profile.becomeProvider');
  const message = t('profile.providerMessage');

  function openWizard(): void {
    openSignedInRoute({name: 'ProviderWizard'});
  }

  return isGuest ? (
    <ListCard>
      <ListRow
        icon="toolbox-outline"
        title={label}
        aria-label={label}
        subtitle={message}
        onPress={openWizard}
      />
    </ListCard>
  ) : (
    <LeadCallout tone="primary" icon="tools" title={t('profile.providerTitle')} message={message}>
      <Button variant="lead" label={label} onPress={openWizard} />
    </LeadCallout>
  );
}
