import {watchFollowUp} from '../../services/api/followUpsApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import type {Unsubscribe} from '../../services/deviceTypes';
import {useFollowUpStore} from '../../store/followUpStore';
import {combineSubscriptions, watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {syncCalendarEvent} from './calendarEvents';

/** Applies edits and cancellations to the events that the user added to the phone's calendar. */
export function startCalendarSync({services, reportError}: SyncContext): Unsubscribe {
  function watchLinkedFollowUp(followUpId: string): Unsubscribe {
    return subscribeWithRetry(watchFollowUp(services.firebase, followUpId), followUp =>
      syncCalendarEvent(services.calendar, followUpId, followUp).catch(reportError),
    );
  }
  return watchSelection(
    useFollowUpStore,
    state => Object.keys(state.calendarLinks),
    followUpIds => combineSubscriptions(followUpIds.map(watchLinkedFollowUp)),
  );
}
