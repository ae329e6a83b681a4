import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {PlainList} from '../../components/layout/Card';
import {SkyHeader} from '../../components/layout/Header';
import {ListRow} from '../../components/layout/ListRow';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {ScrollScreen} from '../../components/layout/Screen';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {AccountSummary} from './AccountSummary';
import {BecomeProviderCard, GuestCard} from './InvitationCards';
import {ModeCard} from './ModeCard';
import {SettingsCard} from './SettingsCard';
import {SignOutRow} from './SignOutRow';

export function ProfileScreen(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const isProvider = useOwnProviderId() !== null;
  return (
    <ScrollScreen hasSky header={<SkyHeader />}>
      {isSignedIn ? <AccountSummary /> : <GuestCard />}
      {isProvider ? <ModeCard /> : <BecomeProviderCard />}
      <FailedWrites kind="preference" />
      <SettingsCard />
      <NotificationPermissionBanner isInSettings />
      <PlainList>
        {isSignedIn && (
          <ListRow
            icon="sim-outline"
            title={t('changePhone.title')}
            onPress={() => navigation.navigate('ChangePhone')}
          />
        )}
        <ListRow
          icon="shield-lock-outline"
          title={t('legal.title')}
          onPress={() => navigation.navigate('Legal')}
        />
        {isSignedIn && <SignOutRow />}
        {isSignedIn && (
          <ListRow
            icon="trash-can-outline"
            title={t('deleteAccount.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </PlainList>
    </ScrollScreen>
  );
}
