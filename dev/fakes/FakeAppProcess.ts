import type {EpochMs} from '@havali/domain';
import pLimit from 'p-limit';
import {createStore} from 'zustand';
import type {Services} from '../../src/services/createServices';
import {PERSISTED_STORES} from '../../src/store/persistedStores';
import {startSync, type Sync} from '../../src/sync/startSync';
import type {FakeDevice} from './fakeDeviceState';
import {fireDueAlarms, listDueAlarms} from './fakeNotifier';

/** Leaves storage as it is, and returns the stores to the state that a new process has. */
async function killProcess(sync: Sync): Promise<void> {
  await sync.stopSync();
  PERSISTED_STORES.forEach(store => store.resetState());
}

/**
 * Runs the app on a stand-in phone while `isAppOpen` is set. A closed app has no listener, timer or
 * state in memory, and a due alarm starts it only for the duration of the handler.
 */
export class FakeAppProcess {
  /** `sync` is null while the app is closed. */
  readonly store = createStore<{sync: Sync | null}>(() => ({sync: null}));
  private readonly runSerially = pLimit(1);

  constructor(
    private readonly device: FakeDevice,
    private readonly services: Services,
  ) {
    this.applyOpenState(device.getState().isAppOpen);
    device.subscribe(({isAppOpen}, previousState) => {
      if (isAppOpen !== previousState.isAppOpen) {
        this.applyOpenState(isAppOpen);
      }
    });
  }

  /** `now` is the time on the phone's clock. */
  fireDueAlarms(now: EpochMs): Promise<void> {
    return this.runSerially(async () => {
      if (listDueAlarms(this.device, now).length === 0) {
        return;
      }
      const headlessSync = this.store.getState().sync ? null : startSync(this.services);
      await fireDueAlarms(this.device, now);
      if (headlessSync) {
        await killProcess(headlessSync);
      }
    });
  }

  private applyOpenState(isAppOpen: boolean): Promise<void> {
    return this.runSerially(async () => {
      const {sync: previousSync} = this.store.getState();
      this.device.setState({isInForeground: isAppOpen});
      this.store.setState({sync: isAppOpen ? startSync(this.services) : null});
      if (previousSync) {
        await killProcess(previousSync);
      }
    });
  }
}
