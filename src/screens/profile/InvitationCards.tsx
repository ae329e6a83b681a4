import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';

export function GuestCard(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <CalloutCard
      tone="info"
      icon="account"
      hue="blue"
      title={t('profile.guestTitle')}
      message={t('profile.guestMessage')}>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </CalloutCard>
  );
}

export function BecomeProviderCard(): ReactElement {
  const {t} = useLocale();
  const isGuest = useUserId() === null;
  const openSignedInRoute = useSignedInNavigation();
  return (
    <CalloutCard
      tone="primary"
      icon="toolbox"
      hue="green"
      title={t('profile.providerTitle')}
      message={t('profile.providerMessage')}>
      <Button
        label={t('profile.becomeProvider')}
        variant={isGuest ? 'outline' : 'primary'}
        onPress={() => openSignedInRoute({name: 'ProviderWizard'})}
      />
    </CalloutCard>
  );
}
