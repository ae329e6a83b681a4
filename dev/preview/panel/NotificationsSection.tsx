import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {LocalNotification} from '../../../src/services/notifier';
import type {FakeDevice} from '../../fakes/fakeDeviceState';
import {Entry, EntryList, Section} from './Section';

export function NotificationsSection({device}: {device: FakeDevice}): ReactElement {
  const {notifications, alarms} = useStore(device);

  function tapNotification({id, url}: LocalNotification): void {
    device.setState({
      notifications: notifications.filter(notification => notification.id !== id),
      pendingNotificationUrl: url,
      isAppOpen: true,
    });
  }

  return (
    <Section title="Notifications and alarms">
      <EntryList emptyText="Nothing is displayed or scheduled.">
        {notifications.toReversed().map(notification => (
          <li key={notification.id}>
            <button
              className="notification"
              dir="auto"
              onClick={() => tapNotification(notification)}>
              {notification.title} <small>{notification.body}</small>
            </button>
          </li>
        ))}
        {alarms.map(({id, at, url}) => (
          <Entry key={id} label="Silent check" time={at} text={url} />
        ))}
      </EntryList>
    </Section>
  );
}
