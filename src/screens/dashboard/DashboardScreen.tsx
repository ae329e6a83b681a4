import type {ProviderProfile} from '@havali/domain';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Row} from '../../components/layout/Layout';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {ExpiredPriceCard} from '../statedDetails/ExpiredPriceCard';
import {OpenStatusCard} from './OpenStatusCard';
import {DashboardHeader} from './DashboardHeader';
import {DashboardMenu} from './DashboardMenu';
import {IncomingRequests} from './IncomingRequests';
import {ProfileChangeBanner} from './ProfileChangeBanner';
import {ProfileChecklist} from './ProfileChecklist';
import {SharePanel} from './SharePanel';
import {Statistics} from './Statistics';
import {StatusCard} from './StatusCard';

function DashboardSkeleton(): ReactElement {
  const tileRow = (
    <Row gap="sm">
      <SkeletonBlock flex={1} height={76} />
      <SkeletonBlock flex={1} height={76} />
    </Row>
  );
  return (
    <Skeleton>
      {tileRow}
      {tileRow}
      <SkeletonBlock height={180} />
      <SkeletonBlock height={136} />
    </Skeleton>
  );
}

function DashboardContent({provider}: {provider: ProviderProfile}): ReactElement {
  const {status, statusReason} = provider;
  return (
    <>
      {status !== 'Verified' && <StatusCard status={status} reason={statusReason} />}
      <IncomingRequests />
      <ProfileChangeBanner />
      {status === 'Verified' && <ExpiredPriceCard provider={provider} />}
      <NotificationPermissionBanner />
      {status === 'Verified' && (
        <>
          <Statistics provider={provider} />
          <OpenStatusCard provider={provider} />
        </>
      )}
      {status !== 'Suspended' && <ProfileChecklist provider={provider} />}
      <DashboardMenu provider={provider} />
      {status === 'Verified' && <SharePanel provider={provider} />}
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
