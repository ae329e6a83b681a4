import type {FollowUp, FollowUpRole} from '@havali/domain';
import {QueryObserver} from '@tanstack/react-query';
import {watchFollowUps} from '../../services/api/followUpsApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import type {Unsubscribe} from '../../services/deviceTypes';
import {getServerTime, useClockOffsetStore} from '../../store/clockStore';
import {useSessionStore} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {combineSubscriptions, watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {deliverNotifications} from './deliverNotifications';
import {getNotificationAccessQuery, isToggleOn} from './notificationAccess';
import {reconcileAlarms} from './reconcileAlarms';

/** Calls `listener` when the toggle changes, and after each reading of the system's settings. */
function watchAccess(sync: SyncContext, listener: () => void): Unsubscribe {
  const query = getNotificationAccessQuery(sync.services.notifier);
  return combineSubscriptions([
    watchSelection(useSessionStore, () => isToggleOn(sync), listener),
    watchSelection(sync.outbox.store, () => isToggleOn(sync), listener),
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

function watchAlarms(sync: SyncContext, userId: string, roles: FollowUpRole[]): Unsubscribe {
  const followUpsByRole = new Map<FollowUpRole, FollowUp[]>();

  function updateAlarms(): void {
    // Until the server has answered for every role, the alarms of the previous run stay.
    if (followUpsByRole.size === roles.length || !isToggleOn(sync)) {
      const followUps = [...followUpsByRole.values()].flat();
      reconcileAlarms(sync, userId, followUps, getServerTime()).catch(sync.reportError);
    }
  }

  return combineSubscriptions([
    ...roles.map(role =>
      subscribeWithRetry(
        watchFollowUps(sync.services.firebase, {userId, role, tab: 'upcoming'}),
        followUps => {
          followUpsByRole.set(role, followUps);
          updateAlarms();
        },
      ),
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
    watchAlarms(sync, userId, isProvider ? ['customer', 'provider'] : ['customer']),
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
