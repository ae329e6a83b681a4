import type {PortfolioItem, ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {CollapsibleText} from '../../components/text/CollapsibleText';
import {LicenseSection} from './LicenseSection';
import {PortfolioPreview} from './PortfolioPreview';
import {PriceSection} from './PriceSection';
import {ServiceDetails} from './ServiceDetails';

interface ProviderDetailsProps {
  provider: ProviderProfile;
  portfolio: PortfolioItem[] | undefined;
}

export function ProviderDetails({provider, portfolio = []}: ProviderDetailsProps): ReactElement {
  return (
    <>
      {provider.description !== '' && (
        <CollapsibleText collapsedLineCount={3}>{provider.description}</CollapsibleText>
      )}
      <PriceSection prices={provider.prices} />
      <LicenseSection licenses={provider.licenses} />
      <PortfolioPreview
        providerId={provider.id}
        items={portfolio}
        totalCount={provider.portfolioCount}
      />
      <ServiceDetails provider={provider} />
    </>
  );
}

export function ProviderDetailsSkeleton({hasSummary}: {hasSummary: boolean}): ReactElement {
  return (
    <Skeleton>
      {hasSummary && (
        <>
          <SkeletonBlock width="50%" height={24} />
          <SkeletonBlock width="80%" />
          <SkeletonBlock height={64} />
        </>
      )}
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
      <SkeletonBlock height={96} />
      <SkeletonBlock height={168} />
    </Skeleton>
  );
}
