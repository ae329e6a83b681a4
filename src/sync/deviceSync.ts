import {focusManager, onlineManager} from '@tanstack/react-query';
import {setFirestoreOnline} from '../services/api/firestoreConnection';
import type {Unsubscribe} from '../services/deviceTypes';
import {combineSubscriptions} from './subscriptions';
import type {SyncContext} from './syncContext';

/** Passes connectivity and the foreground state to Firestore, the queries and the outbox. */
export function startDeviceSync({services, outbox}: SyncContext): Unsubscribe {
  return combineSubscriptions([
    services.network.subscribe(isOnline => {
      setFirestoreOnline(services.firebase, isOnline);
      onlineManager.setOnline(isOnline);
      outbox.store.setState({isOnline});
    }),
    services.foreground.subscribe(isInForeground => focusManager.setFocused(isInForeground)),
  ]);
}

/** Calls `listener` whenever the app becomes both online and in the foreground, including now. */
export function onActivation(listener: () => void): Unsubscribe {
  function notifyIfActive(): void {
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      listener();
    }
  }
  notifyIfActive();
  return combineSubscriptions([
    onlineManager.subscribe(notifyIfActive),
    focusManager.subscribe(notifyIfActive),
  ]);
}
