import type {AgendaItem} from '@havali/domain';
import {QueryObserver} from '@tanstack/react-query';
import {watchAgendaEntries} from '../../services/api/agendaApi';
import type {Subscribe} from '../../services/api/firestoreReads';
import {watchFollowUps} from '../../services/api/followUpsApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import type {Unsubscribe} from '../../services/deviceTypes';
import {getServerTime, useClockOffsetStore} from '../../store/clockStore';
import {useSessionStore} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {combineSubscriptions, watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {deliverNotifications} from './deliverNotifications';
import {getNotificationAccessQuery, isNotificationToggleOn} from './notificationAccess';
import {reconcileAlarms} from './reconcileAlarms';

/** Calls `listener` when the toggle changes, and after each reading of the system's settings. */
function watchAccess(sync: SyncContext, listener: () => void): Unsubscribe {
  const query = getNotificationAccessQuery(sync.services.notifier);
  return combineSubscriptions([
    watchSelection(useSessionStore, () => isNotificationToggleOn(sync), listener),
    watchSelection(sync.outbox.store, () => isNotificationToggleOn(sync), listener),
    new QueryObserver(sync.queryClient, query).subscribe(({isFetching}) => {
      if (!isFetching) {
        listener();
      }
    }),
  ]);
}

function watchNotifications(sync: SyncContext, userId: string): Unsubscribe {
  let hasUnshownNotifications = false;

  function addListener(): Unsubscribe {
    return sync.services.pushService.onMessage(backlog =>
      deliverNotifications(sync, userId, backlog).then(isShown => {
        hasUnshownNotifications = !isShown && backlog.length > 0;
      }, sync.reportError),
    );
  }

  let removeListener = addListener();
  const unsubscribeFromAccess = watchAccess(sync, () => {
    // The backlog is requested again instead of kept, because it may no longer be true.
    if (hasUnshownNotifications) {
      hasUnshownNotifications = false;
      removeListener();
      removeListener = addListener();
    }
  });
  return combineSubscriptions([unsubscribeFromAccess, () => removeListener()]);
}

function listAlarmSources(
  {services: {firebase}}: SyncContext,
  userId: string,
  isProvider: boolean,
): Subscribe<AgendaItem[]>[] {
  const filter = {userId, tab: 'upcoming'} as const;
  const customerSource = watchFollowUps(firebase, {...filter, role: 'customer'});
  return isProvider
    ? [
        customerSource,
        watchFollowUps(firebase, {...filter, role: 'provider'}),
        watchAgendaEntries(firebase, filter, getServerTime()),
      ]
    : [customerSource];
}

function watchAlarms(sync: SyncContext, userId: string, isProvider: boolean): Unsubscribe {
  const sources = listAlarmSources(sync, userId, isProvider);
  const itemsBySource = new Map<Subscribe<AgendaItem[]>, AgendaItem[]>();

  function updateAlarms(): void {
    // Until the server has answered for every source, the alarms of the previous run stay.
    if (itemsBySource.size === sources.length || !isNotificationToggleOn(sync)) {
      const items = [...itemsBySource.values()].flat();
      reconcileAlarms(sync, userId, items, getServerTime()).catch(sync.reportError);
    }
  }

  return combineSubscriptions([
    ...sources.map(source =>
      subscribeWithRetry(source, items => {
        itemsBySource.set(source, items);
        updateAlarms();
      }),
    ),
    watchSelection(useSettingsStore, settings => settings.language, updateAlarms),
    watchSelection(useClockOffsetStore, clock => clock.offsetMs, updateAlarms),
    watchAccess(sync, updateAlarms),
  ]);
}

function watchAccount(sync: SyncContext, userId: string, isProvider: boolean): Unsubscribe {
  const registration = sync.services.pushService
    .registerToken()
    .then(token => (token === null ? undefined : watchNotifications(sync, userId)));
  return combineSubscriptions([
    watchAlarms(sync, userId, isProvider),
    () => registration.then(unsubscribe => unsubscribe?.()),
  ]);
}

/** While the app runs, shows the signed-in user's notifications and keeps their alarms current. */
export function startNotificationSync(sync: SyncContext): Unsubscribe {
  return watchSelection(
    useSessionStore,
    ({user}) => ({userId: user?.id, isProvider: Boolean(user?.providerId)}),
    ({userId, isProvider}) =>
      userId === undefined ? undefined : watchAccount(sync, userId, isProvider),
  );
}
