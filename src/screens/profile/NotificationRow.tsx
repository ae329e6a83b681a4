import type {ReactElement} from 'react';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {useAreNotificationsEnabled} from '../../hooks/notifications/useNotificationAccess';
import {usePreferenceActions} from '../../hooks/session/usePreferenceActions';
import {useLocale} from '../../hooks/useLocale';
import {useOutboxItems} from '../../hooks/useOutbox';

export function NotificationRow(): ReactElement {
  const {t} = useLocale();
  const areNotificationsEnabled = useAreNotificationsEnabled();
  const {setNotificationsEnabled} = usePreferenceActions();
  // The server follows the previous setting until it has received the change.
  const isChangeQueued = useOutboxItems('preference').some(
    ({id, failureCode}) => id === 'areNotificationsEnabled' && failureCode === null,
  );
  const offMessage = t(
    isChangeQueued ? 'profile.notificationsOffQueued' : 'profile.notificationsOff',
  );
  const onMessage = isChangeQueued ? t('profile.notificationsOnQueued') : undefined;
  return (
    <SwitchRow
      icon="bell-outline"
      title={t('profile.notifications')}
      subtitle={areNotificationsEnabled ? onMessage : offMessage}
      isOn={areNotificationsEnabled}
      onChange={setNotificationsEnabled}
    />
  );
}
