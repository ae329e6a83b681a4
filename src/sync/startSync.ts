import pRetry from 'p-retry';
import type {Services} from '../services/createServices';
import type {Unsubscribe} from '../services/deviceTypes';
import {createQueryClient} from '../services/queryCache';
import {outboxStorage} from '../services/storage';
import {STORAGE_RETRY_OPTIONS} from '../store/createPersistedStore';
import {connectStores} from '../store/persistedStores';
import {startSessionSync} from './account/session';
import {startSharedAddressSync} from './account/sharedAddresses';
import {startCalendarSync} from './calendar/calendarSync';
import {startCatalogSync} from './catalogSync';
import {startClockSync} from './clockSync';
import {startDeviceSync} from './deviceSync';
import {deleteOrphanedImages, startImageCleanup} from './media/imageCleanup';
import {migrateFormat1Alarms} from './migrations/format1Alarms';
import {migratePhoneStorage} from './migrations/migratePhoneStorage';
import {handleAlarm} from './notifications/handleAlarm';
import {startNotificationSync} from './notifications/notificationSync';
import {Outbox} from './outbox/Outbox';
import {startOutboxDelivery} from './outbox/outboxDelivery';
import {sendOutboxItem} from './outbox/outboxSenders';
import {combineSubscriptions} from './subscriptions';
import type {SyncContext} from './syncContext';

export interface Sync extends SyncContext {
  /** Resolves when the stored state is loaded. It never waits for the network, and never rejects. */
  startup: Promise<unknown>;
  stopSync(): Promise<void>;
}

async function loadStoredState(sync: SyncContext): Promise<Unsubscribe> {
  const {outbox, reportError} = sync;
  try {
    await pRetry(migratePhoneStorage, STORAGE_RETRY_OPTIONS);
  } catch (error) {
    // Connecting the stores would overwrite the unconverted data, so they stay in memory.
    reportError(error);
    return () => {};
  }
  let hasStorageFailed = false;
  function reportStorageError(error: unknown): void {
    hasStorageFailed = true;
    reportError(error);
  }
  const [disconnectStores] = await Promise.all([
    connectStores(reportStorageError),
    outbox.loadItems().catch(reportStorageError),
  ]);
  if (!hasStorageFailed) {
    await deleteOrphanedImages(sync).catch(reportError);
  }
  migrateFormat1Alarms(sync).catch(reportError);
  return disconnectStores;
}

/** Starts every listener and queue. An entry point calls it once; it needs no rendered screen. */
export function startSync(services: Services): Sync {
  const reportError = (error: unknown): void => services.crashReporter.reportError(error);
  const outbox = new Outbox(outboxStorage, reportError);
  const sync = {services, outbox, queryClient: createQueryClient(), reportError};
  const startup = loadStoredState(sync).then(disconnectStores =>
    combineSubscriptions([
      disconnectStores,
      startImageCleanup(sync),
      startDeviceSync(sync),
      startSessionSync(sync),
      startClockSync(sync),
      startCatalogSync(sync),
      startCalendarSync(sync),
      startSharedAddressSync(sync),
      startNotificationSync(sync),
      startOutboxDelivery(
        outbox,
        (item, signal) => sendOutboxItem(sync, item, signal),
        reportError,
      ),
    ]),
  );
  // The alarm that starts a closed app arrives before the stored state is loaded.
  const removeAlarmHandler = services.notifier.onAlarm(alarm =>
    startup.then(() => handleAlarm(sync, alarm)).catch(reportError),
  );

  async function stopSync(): Promise<void> {
    const unsubscribe = await startup;
    unsubscribe();
    removeAlarmHandler();
  }

  return {...sync, startup, stopSync};
}
