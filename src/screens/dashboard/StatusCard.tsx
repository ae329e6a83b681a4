import type {ProviderStatus} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {Card} from '../../components/layout/Card';
import {DecisionReason} from '../../components/provider/DecisionReason';
import {useLocale} from '../../hooks/useLocale';
import {IdentityResubmission} from './IdentityResubmission';
import {STATUS_APPEARANCES} from './statusAppearances';

interface StatusCardProps {
  status: Exclude<ProviderStatus, 'Verified'>;
  reason: string | null;
}

/** The lead block of an unlisted provider, with the admin's reason and the action for `status`. */
export function StatusCard({status, reason}: StatusCardProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <LeadCallout
        {...STATUS_APPEARANCES[status]}
        title={t(`dashboard.statusCard.${status}.title`)}
        message={t(`dashboard.statusCard.${status}.message`)}>
        <DecisionReason reason={reason} />
        {status === 'Suspended' && (
          <Button
            variant="leadSecondary"
            icon="message-text-outline"
            label={t('common.messageSupport')}
            onPress={() => navigation.navigate('SupportChat')}
          />
        )}
      </LeadCallout>
      {status === 'Rejected' && (
        <Card>
          <IdentityResubmission />
        </Card>
      )}
    </>
  );
}
