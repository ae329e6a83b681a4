import type {ProviderProfile, ReviewFilter} from '@havali/domain';
import type {ReactElement} from 'react';
import {Card, ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {RatingBreakdown} from '../../components/reviews/RatingBreakdown';
import {ReviewFilterBar} from '../../components/reviews/ReviewFilterBar';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId} from '../../store/sessionStore';

interface ReviewOverviewProps {
  provider: ProviderProfile;
  filter: ReviewFilter;
  onFilterChange: (filter: ReviewFilter) => void;
}

/** The heading, rating summary and filters above the first review. */
export function ReviewOverview({
  provider,
  filter,
  onFilterChange,
}: ReviewOverviewProps): ReactElement {
  const {t} = useLocale();
  const openSignedInRoute = useSignedInNavigation();
  const isOwner = useOwnProviderId() === provider.id;
  const writeReviewAction = {
    label: t('providerPage.writeReview'),
    onPress: () => openSignedInRoute({name: 'WriteReview', params: {providerId: provider.id}}),
  };
  return (
    <>
      <SectionHeader
        title={t('providerPage.reviews')}
        action={isOwner ? undefined : writeReviewAction}
      />
      {provider.reviewCount > 0 ? (
        <Card>
          <RatingBreakdown summary={provider} />
        </Card>
      ) : (
        <ListCard>
          <ListRow
            icon="star-outline"
            title={t('providerPage.noReviewsTitle')}
            subtitle={t('providerPage.noReviewsMessage')}
          />
        </ListCard>
      )}
      {provider.reviewCount > 1 && (
        <ReviewFilterBar
          ratingCounts={provider.ratingCounts}
          filter={filter}
          onChange={onFilterChange}
        />
      )}
    </>
  );
}
