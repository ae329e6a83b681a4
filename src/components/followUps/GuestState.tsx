import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../feedback/EmptyState';
import {useLocale} from '../../hooks/useLocale';

export function GuestState(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-clock"
      hue="green"
      title={t('followUps.guestTitle')}
      message={t('followUps.guestMessage')}
      action={{
        label: t('common.signIn'),
        icon: 'login',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
