import type {ReactElement} from 'react';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {SkyHeader} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {useUser, useUserId} from '../../store/sessionStore';
import {AccountMenu} from './AccountMenu';
import {AccountSummary} from './AccountSummary';
import {BecomeProviderCard} from './BecomeProviderCard';
import {GuestIntroduction} from './GuestIntroduction';
import {ModeCard} from './ModeCard';
import {SettingsCard} from './SettingsCard';

function AccountOverview(): ReactElement {
  const user = useUser();
  if (!user) {
    return <CardListSkeleton count={2} />;
  }
  return (
    <>
      <AccountSummary user={user} />
      {user.providerId === null ? <BecomeProviderCard /> : <ModeCard />}
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const isGuest = useUserId() === null;
  return (
    <ScrollScreen hasSky header={<SkyHeader />}>
      {isGuest ? <GuestIntroduction /> : <AccountOverview />}
      <FailedWrites kind="preference" />
      <SettingsCard />
      <NotificationPermissionBanner isInSettings />
      <AccountMenu />
    </ScrollScreen>
  );
}
