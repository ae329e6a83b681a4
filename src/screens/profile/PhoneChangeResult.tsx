import {formatPhoneNumber} from '@havali/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';

export function PhoneChangeResult({
  phone,
  previousPhone,
}: {
  phone: string;
  previousPhone: string;
}): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const isContactOutdated = useOwnProvider().data?.contactPhone === previousPhone;
  return (
    <>
      <EmptyState
        icon="cellphone-check"
        hue="teal"
        title={t('changePhone.doneTitle')}
        message={t('changePhone.doneMessage', {phone: formatPhoneNumber(phone, language)})}
      />
      {isContactOutdated && (
        <CalloutCard
          tone="warning"
          icon="phone-alert-outline"
          hue="amber"
          title={t('changePhone.contactTitle')}
          message={t('changePhone.contactMessage')}>
          <Button
            label={t('editProvider.title')}
            onPress={() => navigation.dispatch(StackActions.replace('EditProvider'))}
          />
        </CalloutCard>
      )}
      <Button
        variant={isContactOutdated ? 'outline' : 'primary'}
        label={t('common.understood')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
