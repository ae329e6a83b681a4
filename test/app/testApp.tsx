import {act, configure, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {signInWithCustomToken} from 'firebase/auth';
import {DEV_MEDIA_BASE_URL} from '../../dev/connectEmulators';
import {createFakeDeviceServices} from '../../dev/fakes/fakeDeviceServices';
import {createFakeDevice, type FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import {DEV_PAGES_URL} from '../../dev/ports';
import {App} from '../../src/App';
import {createServices} from '../../src/services/createServices';
import {setUndialedPhone} from '../../src/store/dialerStore';
import {PERSISTED_STORES} from '../../src/store/persistedStores';
import {useSessionStore} from '../../src/store/sessionStore';
import {updateSettings, type Settings} from '../../src/store/settingsStore';
import type {OutboxKind} from '../../src/sync/outbox/outboxItems';
import {listItems} from '../../src/sync/outbox/outboxState';
import {startSync, type Sync} from '../../src/sync/startSync';
import {clearPhoneStorage} from './phoneStorage';
import {createTestProject, deleteFirebaseApps} from './testBackend';

configure({asyncUtilTimeout: 30_000});

let runningSync: Sync | undefined;

/** Leaves storage as it is, and returns the stores to the state that a new process has. */
async function killProcess() {
  await runningSync?.stopSync();
  runningSync = undefined;
  PERSISTED_STORES.forEach(store => store.resetState());
  setUndialedPhone(null);
}

beforeEach(async () => {
  // Real listeners update the app at any time, so React must not expect act() around every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The query persister defers its writes by a timer, so the previous test may still have one.
  await new Promise(resolve => setTimeout(resolve));
  await killProcess();
  await clearPhoneStorage();
});

afterEach(async () => {
  await runningSync?.stopSync();
  await deleteFirebaseApps();
});

/**
 * The whole app on a stand-in phone and an empty backend, in English with Tehran chosen. Arrange
 * data through `backend`, and replace a member of `services` if needed, before `launchApp`.
 */
export function createTestApp(
  deviceState: Partial<FakeDeviceState> = {},
  settings: Partial<Settings> = {},
) {
  const {firebase, backend} = createTestProject();
  const device = createFakeDevice(deviceState);
  const services = createServices({
    firebase,
    device: createFakeDeviceServices(device),
    mediaBaseUrl: DEV_MEDIA_BASE_URL,
    pagesUrl: DEV_PAGES_URL,
  });
  updateSettings({language: 'en', cityId: 'tehran', ...settings});

  async function launchApp() {
    runningSync = startSync(services);
    render(<App sync={runningSync} />);
    await screen.findAllByRole('button');
  }

  async function signInUser(userId: string) {
    const token = await backend.createCustomToken(userId);
    await act(() => signInWithCustomToken(firebase.auth, token));
    await waitFor(() => expect(useSessionStore.getState().user?.id).toBe(userId));
  }

  return {
    backend,
    device,
    services,
    launchApp,
    signInUser,

    async launchSignedIn(userId: string) {
      await launchApp();
      await signInUser(userId);
    },

    /** Kills the app and launches it again with what it had stored. */
    async restartApp(nextDeviceState: Partial<FakeDeviceState> = {}) {
      screen.unmount();
      await killProcess();
      device.setState(nextDeviceState);
      await launchApp();
    },

    async updateDevice(nextDeviceState: Partial<FakeDeviceState>) {
      await act(async () => device.setState(nextDeviceState));
    },
  };
}

export type TestApp = ReturnType<typeof createTestApp>;

/** Waits for the enabled control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

/** Waits for the text field and replaces its text. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function expectStoredDocuments(app: TestApp, collectionName: string, documents: object[]) {
  return waitFor(async () =>
    expect(await app.backend.readCollection(collectionName)).toMatchObject(documents),
  );
}

/** The running app's queued and failed writes of `kind`. */
export function listOutboxItems(kind: OutboxKind) {
  return listItems(runningSync.outbox.store.getState(), kind);
}

export function getRunningSync() {
  return runningSync;
}
