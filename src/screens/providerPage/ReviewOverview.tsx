import type {ProviderProfile, ReviewFilter} from '@havali/domain';
import type {ReactElement} from 'react';
import {IconTile} from '../../components/art/IconTile';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {RatingSummaryCard} from '../../components/reviews/RatingSummaryCard';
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
        <RatingSummaryCard summary={provider} />
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon="star-outline" hue="amber" />}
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
