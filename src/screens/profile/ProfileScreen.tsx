import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {ListCard} from '../../components/layout/Card';
import {SkyHeader} from '../../components/layout/Header';
import {IconTile} from '../../components/art/IconTile';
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
      <NotificationPermissionBanner showsBatteryAdvice />
      <ListCard>
        {isSignedIn && (
          <ListRow
            leading={<IconTile icon="sim" hue="teal" />}
            title={t('changePhone.title')}
            onPress={() => navigation.navigate('ChangePhone')}
          />
        )}
        <ListRow
          leading={<IconTile icon="shield-lock" hue="cyan" />}
          title={t('legal.title')}
          onPress={() => navigation.navigate('Legal')}
        />
        {isSignedIn && <SignOutRow />}
        {isSignedIn && (
          <ListRow
            leading={<IconTile icon="trash-can" hue="red" />}
            title={t('deleteAccount.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListCard>
    </ScrollScreen>
  );
}
