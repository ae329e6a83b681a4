import {getErrorCode, type ReviewEligibility} from '@havali/domain';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Header} from '../../components/layout/Header';
import {QueryBoundary, type QueryState} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {useProviderEntry} from '../../hooks/directory/useProviderEntry';
import {useReviewEligibility} from '../../hooks/reviews/useReviewEligibility';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {UnlistedProviderState} from '../providerPage/UnlistedProviderState';
import {ReviewForm} from './ReviewForm';

function ReviewFormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={220} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={112} />
    </Skeleton>
  );
}

/** Rendered instead of the form until `query` has data. */
function ReviewFormFallback({query}: {query: QueryState<ReviewEligibility>}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  if (getErrorCode(query.error) === 'notFound') {
    return <UnlistedProviderState />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        hue="amber"
        title={t('common.offline')}
        message={t('writeReview.offline')}
        action={{label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch()}}
      />
    );
  }
  return (
    <QueryBoundary query={query} skeleton={<ReviewFormSkeleton />}>
      {() => null}
    </QueryBoundary>
  );
}

export function WriteReviewScreen({route}: RootScreenProps<'WriteReview'>): ReactElement {
  const {t} = useLocale();
  const {providerId} = route.params;
  const provider = useProviderEntry(providerId).data ?? undefined;
  const eligibilityQuery = useReviewEligibility(providerId);

  if (eligibilityQuery.data) {
    return (
      <ReviewForm providerId={providerId} provider={provider} eligibility={eligibilityQuery.data} />
    );
  }
  return (
    <ScrollScreen header={<Header backButton="close" title={t('providerPage.writeReview')} />}>
      <ReviewFormFallback query={eligibilityQuery} />
    </ScrollScreen>
  );
}
