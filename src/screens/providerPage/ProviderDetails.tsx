import type {PortfolioItem, ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {Badge} from '../../components/feedback/Badge';
import {ListCard} from '../../components/layout/Card';
import {IconTile} from '../../components/art/IconTile';
import {Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {RatingSummaryCard} from '../../components/reviews/RatingSummaryCard';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {CollapsibleText} from '../../components/text/CollapsibleText';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId} from '../../store/sessionStore';
import {PortfolioPreview} from './PortfolioPreview';
import {ServiceDetailsCard} from './ServiceDetailsCard';

interface ProviderDetailsProps {
  provider: ProviderProfile;
  portfolio: PortfolioItem[] | undefined;
}

/** Everything between the summary card and the first review. */
export function ProviderDetails({provider, portfolio = []}: ProviderDetailsProps): ReactElement {
  const {t} = useLocale();
  const openSignedInRoute = useSignedInNavigation();
  const isOwner = useOwnProviderId() === provider.id;
  const writeReviewAction = {
    label: t('providerPage.writeReview'),
    onPress: () => openSignedInRoute({name: 'WriteReview', params: {providerId: provider.id}}),
  };
  return (
    <>
      {provider.description !== '' && (
        <CollapsibleText collapsedLineCount={3}>{provider.description}</CollapsibleText>
      )}
      <PortfolioPreview
        providerId={provider.id}
        items={portfolio}
        totalCount={provider.portfolioCount}
      />
      {provider.licenses.length > 0 && (
        <ListCard>
          {provider.licenses.map(({id, title, status}) => (
            <ListRow
              key={id}
              leading={<IconTile icon="certificate" hue="amber" />}
              title={title}
              trailing={
                status === 'Approved' ? (
                  <Badge tone="primary" icon="check" label={t('providerPage.licenseApproved')} />
                ) : (
                  <Badge tone="neutral" label={t('providerPage.licensePending')} />
                )
              }
            />
          ))}
        </ListCard>
      )}
      <ServiceDetailsCard provider={provider} />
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
    </>
  );
}

export function ProviderDetailsSkeleton({hasSummary}: {hasSummary: boolean}): ReactElement {
  return (
    <Skeleton>
      {hasSummary && <SkeletonBlock height={184} />}
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
      <Row gap="sm">
        <SkeletonBlock flex={1} height={96} />
        <SkeletonBlock flex={1} height={96} />
        <SkeletonBlock flex={1} height={96} />
      </Row>
      <SkeletonBlock height={128} />
    </Skeleton>
  );
}
