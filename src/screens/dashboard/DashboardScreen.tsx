import {summarizeCallStatistics, type ProviderProfile} from '@havali/domain';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useCallStatistics} from '../../hooks/dashboard/useCallStatistics';
import {useDraftCleanup} from '../../hooks/provider/useDraftCleanup';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useNow} from '../../store/clockStore';
import {ExpiredPriceCard} from '../statedDetails/ExpiredPriceCard';
import {NextVisit} from './NextVisit';
import {AvailabilityCard} from './AvailabilityCard';
import {DashboardHeader} from './DashboardHeader';
import {DashboardMenu} from './DashboardMenu';
import {IncomingRequests} from './IncomingRequests';
import {ProfileChangeBanner} from './ProfileChangeBanner';
import {ProfileChecklist} from './ProfileChecklist';
import {RejectedLicenseBanner} from './RejectedLicenseBanner';
import {SharePanel} from './SharePanel';
import {Statistics} from './Statistics';
import {StatusCard} from './StatusCard';

function DashboardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={192} />
      <SkeletonBlock height={136} />
      <SkeletonBlock height={76} />
    </Skeleton>
  );
}

/** False for a newcomer, whose statistics would all be zero. */
function useHasActivity({id, doneFollowUpCount, reviewCount}: ProviderProfile): boolean {
  const {totalCount} = summarizeCallStatistics(useCallStatistics(id).data ?? null, useNow());
  return doneFollowUpCount + reviewCount + totalCount > 0;
}

function DashboardContent({provider}: {provider: ProviderProfile}): ReactElement {
  const {status, statusReason} = provider;
  const isVerified = status === 'Verified';
  const hasActivity = useHasActivity(provider);
  useDraftCleanup(status);
  return (
    <>
      {!isVerified && <StatusCard status={status} reason={statusReason} />}
      <NextVisit />
      <RejectedLicenseBanner />
      <IncomingRequests />
      <ProfileChangeBanner />
      {isVerified && <ExpiredPriceCard provider={provider} />}
      <NotificationPermissionBanner />
      {isVerified && hasActivity && <Statistics provider={provider} />}
      {status !== 'Suspended' && <ProfileChecklist provider={provider} />}
      {isVerified && !hasActivity && <SharePanel provider={provider} />}
      {isVerified && <AvailabilityCard provider={provider} />}
      <DashboardMenu provider={provider} />
      {isVerified && hasActivity && <SharePanel provider={provider} />}
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const providerQuery = useOwnProvider();
  const queryClient = useQueryClient();
  const pullToRefresh = usePullToRefresh(() => queryClient.refetchQueries({type: 'active'}));
  return (
    <ScrollScreen
      hasSky
      header={<DashboardHeader provider={providerQuery.data} />}
      pullToRefresh={pullToRefresh}>
      <StaleDataBanner query={providerQuery} />
      <QueryBoundary query={providerQuery} skeleton={<DashboardSkeleton />}>
        {provider => provider && <DashboardContent provider={provider} />}
      </QueryBoundary>
    </ScrollScreen>
  );
}
