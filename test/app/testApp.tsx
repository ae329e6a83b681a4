import {act, configure, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {signInWithCustomToken} from 'firebase/auth';
import {DEV_MEDIA_BASE_URL} from '../../dev/connectEmulators';
import {createFakeDeviceServices} from '../../dev/fakes/fakeDeviceServices';
import {createFakeDevice, type FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import {App} from '../../src/App';
import {createServices} from '../../src/services/createServices';
import {setUndialedPhone} from '../../src/store/dialerStore';
import {PERSISTED_STORES} from '../../src/store/persistedStores';
import {useSessionStore} from '../../src/store/sessionStore';
import {updateSettings, type Settings} from '../../src/store/settingsStore';
import {createTestProject, deleteFirebaseApps} from './testBackend';

configure({asyncUtilTimeout: 30_000});

/** Returns the stores to their initial state, as a new process has them, and leaves storage as it is. */
async function resetStoreMemory() {
  const storage = createAsyncStorage('state');
  const items = await storage.getMany(await storage.getAllKeys());
  PERSISTED_STORES.forEach(store => store.setState(store.getInitialState(), true));
  setUndialedPhone(null);
  await storage.setMany(items);
}

beforeEach(async () => {
  // Real listeners update the app at any time, so React must not expect act() around every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The query persister defers its writes by a timer, so the previous test may still have one.
  await new Promise(resolve => setTimeout(resolve));
  await createAsyncStorage('state').clear();
  await createAsyncStorage('cache').clear();
  await resetStoreMemory();
});

afterEach(deleteFirebaseApps);

/**
 * The whole app on a stand-in phone and an empty backend, in English with Tehran chosen. Arrange
 * data through `backend`, and replace a member of `services` if needed, before `launch`.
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
  });
  updateSettings({language: 'en', cityId: 'tehran', ...settings});

  async function launchApp() {
    render(<App services={services} />);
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
      await resetStoreMemory();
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
