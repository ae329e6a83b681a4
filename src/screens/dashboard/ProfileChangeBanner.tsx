import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {useProfileChange} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';

const APPEARANCES = {
  Pending: {tone: 'warning', icon: 'timer-sand'},
  Rejected: {tone: 'danger', icon: 'alert-circle-outline'},
} as const;

/** Links to Edit profile, which has the details of a change that is Pending or Rejected. */
export function ProfileChangeBanner(): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const change = useProfileChange().data;
  if (!change) {
    return null;
  }
  return (
    <Banner
      {...APPEARANCES[change.status]}
      message={t(`dashboard.profileChange.${change.status}`)}
      action={{
        label: t('dashboard.profileChange.details'),
        onPress: () => navigation.navigate('EditProvider'),
      }}
    />
  );
}
