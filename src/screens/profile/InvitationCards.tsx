import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';

export function GuestCard(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <NoticeCard
      tone="info"
      icon="account"
      hue="blue"
      title={t('profile.guestTitle')}
      message={t('profile.guestMessage')}>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </NoticeCard>
  );
}

export function BecomeProviderCard(): ReactElement {
  const {t} = useLocale();
  const isGuest = useUserId() === null;
  const openSignedInRoute = useSignedInNavigation();
  return (
    <NoticeCard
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
    </NoticeCard>
  );
}
