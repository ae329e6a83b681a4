import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {useOwnLicenses} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';

/** Links to Licenses, which has the reason and can remove the license. */
export function RejectedLicenseBanner(): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const license = useOwnLicenses().data?.find(({status}) => status === 'Rejected');
  return license ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t('dashboard.rejectedLicense.message', {title: license.title})}
      action={{
        label: t('dashboard.rejectedLicense.action'),
        onPress: () => navigation.navigate('Licenses'),
      }}
    />
  ) : null;
}
