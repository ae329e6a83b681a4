import type {ListingEntry, ReviewRefusalReason} from '@havali/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useHasPendingCall} from '../../hooks/reviews/useReviewEligibility';
import {useLocale} from '../../hooks/useLocale';

interface RefusalCalloutProps {
  reason: ReviewRefusalReason;
  providerId: string;
  provider: ListingEntry | undefined;
}

/** Renders the text of `reason`, with a Call button for `contactRequired`. */
export function RefusalCallout({reason, providerId, provider}: RefusalCalloutProps): ReactElement {
  const {t} = useLocale();
  const callProvider = useCallProvider();
  const hasPendingCall = useHasPendingCall(providerId);
  if (reason !== 'contactRequired') {
    return <Banner tone="warning" icon="lock-outline" message={t(`errors.${reason}`)} />;
  }
  return (
    <CalloutCard
      tone="info"
      icon="phone-lock"
      hue="blue"
      title={t('writeReview.contactRequiredTitle')}
      message={t(
        hasPendingCall ? 'writeReview.callPending' : 'writeReview.contactRequiredMessage',
      )}>
      {provider && (
        <Button
          icon="phone"
          label={t('providerPage.call')}
          onPress={() => callProvider(provider)}
        />
      )}
    </CalloutCard>
  );
}
