import {useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {watchFollowUp} from '../../services/api/followUpsApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import {useFollowUpStore} from '../../store/followUpStore';
import {useServices} from '../useServices';
import {syncCalendarEvent} from './calendarEvents';

/** Applies edits and cancellations to the events that the user added to the phone's calendar. */
export function useFollowUpSync(): void {
  const {firebase, calendar, crashReporter} = useServices();
  const followUpIds = useFollowUpStore(useShallow(state => Object.keys(state.calendarLinks)));

  useEffect(() => {
    const subscriptions = followUpIds.map(id =>
      subscribeWithRetry(watchFollowUp(firebase, id), followUp =>
        syncCalendarEvent(calendar, id, followUp).catch(error => crashReporter.reportError(error)),
      ),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [followUpIds, firebase, calendar, crashReporter]);
}
