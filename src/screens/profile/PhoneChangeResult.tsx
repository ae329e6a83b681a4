import {formatPhoneNumber} from '@havali/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {LeadCallout} from '../../components/feedback/LeadCallout';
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
      <LeadCallout
        tone="primary"
        icon="check-circle"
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
