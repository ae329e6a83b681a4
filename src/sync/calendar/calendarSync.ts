import type {FollowUp} from '@havali/domain';
import {watchFollowUp} from '../../services/api/followUpsApi';
import {watchUserId} from '../../services/api/sessionApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import type {Unsubscribe} from '../../services/deviceTypes';
import {useFollowUpStore} from '../../store/followUpStore';
import {combineSubscriptions, watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {syncCalendarEvent} from './calendarEvents';
import {refreshLinkedEvents} from './linkedEvents';

function watchLinkedFollowUps(
  {services, reportError}: SyncContext,
  isSignedIn: boolean,
): Unsubscribe {
  function updateEvent(followUpId: string, followUp: FollowUp | null): void {
    syncCalendarEvent(services.calendar, followUpId, followUp).catch(reportError);
  }

  function watchLinkedFollowUp(id: string): Unsubscribe {
    return subscribeWithRetry(watchFollowUp(services.firebase, id), followUp =>
      updateEvent(id, followUp),
    );
  }

  return watchSelection(
    useFollowUpStore,
    state => Object.keys(state.calendarLinks),
    followUpIds =>
      isSignedIn
        ? combineSubscriptions(followUpIds.map(watchLinkedFollowUp))
        : followUpIds.forEach(id => updateEvent(id, null)),
  );
}

/**
 * Applies edits and cancellations to the events that the user added to the phone's calendar. A
 * signed-out phone would learn of neither, so it removes the events.
 */
export function startCalendarSync(sync: SyncContext): Unsubscribe {
  const {firebase, backgroundTask} = sync.services;
  backgroundTask.registerTask().catch(sync.reportError);
  let unsubscribeFromFollowUps: Unsubscribe | undefined;
  const unsubscribeFromSession = watchUserId(firebase, userId => {
    unsubscribeFromFollowUps?.();
    unsubscribeFromFollowUps = watchLinkedFollowUps(sync, userId !== null);
  });
  return combineSubscriptions([
    backgroundTask.onRun(() => refreshLinkedEvents(sync)),
    unsubscribeFromSession,
    () => unsubscribeFromFollowUps?.(),
  ]);
}
