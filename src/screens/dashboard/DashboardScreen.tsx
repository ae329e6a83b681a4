import {findNextAgendaItem, summarizeCallStatistics, type ProviderProfile} from '@havali/domain';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useCallStatistics} from '../../hooks/dashboard/useCallStatistics';
import {useUpcomingAgendaItems} from '../../hooks/followUps/useAgenda';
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

/** False while every statistic is zero. */
function useHasActivity({id, doneFollowUpCount, reviewCount}: ProviderProfile): boolean {
  const {totalCount} = summarizeCallStatistics(useCallStatistics(id).data ?? null, useNow());
  return doneFollowUpCount + reviewCount + totalCount > 0;
}

/** The lead block is the first that applies of the status, next visit, statistics and share panel. */
function DashboardContent({provider}: {provider: ProviderProfile}): ReactElement {
  const {status, statusReason} = provider;
  const isVerified = status === 'Verified';
  const hasActivity = useHasActivity(provider);
  const nextVisit = findNextAgendaItem(useUpcomingAgendaItems(), useNow());
  const isShareLead = isVerified && !nextVisit && !hasActivity;
  useDraftCleanup(status);
  return (
    <>
      {!isVerified && <StatusCard status={status} reason={statusReason} />}
      {nextVisit && <NextVisit visit={nextVisit} />}
      <RejectedLicenseBanner />
      <IncomingRequests />
      {isShareLead && <SharePanel isLead provider={provider} />}
      <ProfileChangeBanner />
      {isVerified && <ExpiredPriceCard provider={provider} />}
      <NotificationPermissionBanner />
      {isVerified && hasActivity && <Statistics provider={provider} isLead={!nextVisit} />}
      {status !== 'Suspended' && <ProfileChecklist provider={provider} />}
      {isVerified && <AvailabilityCard provider={provider} />}
      <DashboardMenu provider={provider} />
      {isVerified && !isShareLead && <SharePanel provider={provider} />}
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const providerQuery = useOwnProvider();
  const statusBarHeight = useSafeAreaInsets().top;
  const queryClient = useQueryClient();
  const pullToRefresh = usePullToRefresh(() => queryClient.refetchQueries({type: 'active'}));
  return (
    <ScrollScreen
      hasSky
      header={<View style={{height: statusBarHeight}} />}
      pullToRefresh={pullToRefresh}>
      <DashboardHeader provider={providerQuery.data} />
      <StaleDataBanner query={providerQuery} />
      <QueryBoundary query={providerQuery} skeleton={<DashboardSkeleton />}>
        {provider => provider && <DashboardContent provider={provider} />}
      </QueryBoundary>
    </ScrollScreen>
  );
}
