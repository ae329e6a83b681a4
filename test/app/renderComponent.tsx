import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {AppError, type CallableName, type Language, type User} from '@havali/domain';
import {NavigationContainer, createNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider, onlineManager} from '@tanstack/react-query';
import {configure, render} from '@testing-library/react-native';
import {deleteApp, getApps} from 'firebase/app';
import type {ComponentType, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {DEV_MEDIA_BASE_URL} from '../../dev/connectEmulators';
import {createFakeDeviceServices} from '../../dev/fakes/fakeDeviceServices';
import {createFakeDevice, type FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import {DEV_PAGES_URL} from '../../dev/ports';
import {ToastHost} from '../../src/components/overlays/ToastHost';
import {CatalogContext, useMergedCatalog} from '../../src/hooks/directory/useCatalog';
import {SyncProvider} from '../../src/hooks/useSync';
import {i18n} from '../../src/i18n';
import {setFirestoreOnline} from '../../src/services/api/firestoreConnection';
import {createServices} from '../../src/services/createServices';
import {createQueryClient} from '../../src/services/queryCache';
import {outboxStorage} from '../../src/services/storage';
import {PERSISTED_STORES} from '../../src/store/persistedStores';
import {updateSession} from '../../src/store/sessionStore';
import {updateSettings} from '../../src/store/settingsStore';
import {Outbox} from '../../src/sync/outbox/Outbox';
import {THEMES, ThemeContext} from '../../src/theme';
import {clearPhoneStorage} from './phoneStorage';
import {TEST_BACKEND_PORT, createTestProject} from './testBackend';

/** A handler returns the result, throws an `AppError` to refuse, or any other error to disconnect. */
type CallableHandlers = Partial<Record<CallableName, (input: never) => unknown>>;

interface RenderOptions {
  language?: Language;
  user?: User;
  deviceState?: Partial<FakeDeviceState>;
  callables?: CallableHandlers;
  /** Other routes of the stack, by name. The component is the route `Main`. */
  screens?: Record<string, ComponentType>;
  /** Puts an empty route below `Main`, for a component that closes its screen. */
  canGoBack?: boolean;
}

const Stack = createNativeStackNavigator();
const originalFetch = globalThis.fetch;
const projectIds = new Set<string>();

configure({asyncUtilTimeout: 10_000});

afterEach(async () => {
  globalThis.fetch = originalFetch;
  // A file can also have whole-app tests, whose projects are checked for indexes before deletion.
  await Promise.all(
    getApps()
      .filter(app => projectIds.has(app.options.projectId))
      .map(deleteApp),
  );
  await clearPhoneStorage();
});

function stubCallables(handlers: CallableHandlers) {
  globalThis.fetch = async (url, request) => {
    if (!String(url).includes(`:${TEST_BACKEND_PORT}/`)) {
      return originalFetch(url, request);
    }
    const handleCall = handlers[String(url).split('/').at(-1)];
    try {
      return Response.json({result: (await handleCall(JSON.parse(request.body).data)) ?? null});
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      const details = {code: error.code, ...error.details};
      return Response.json({error: {status: 'FAILED_PRECONDITION', details}}, {status: 400});
    }
  };
}

function CatalogProvider({children}: {children: ReactElement}) {
  return <CatalogContext value={useMergedCatalog()}>{children}</CatalogContext>;
}

/**
 * Renders `element` with the real translations, theme and navigation on a stand-in phone. It needs
 * no emulator: the sync module is not started, Firestore is offline, and `callables` answers calls.
 */
export function renderComponent(
  element: ReactElement,
  {language = 'en', user, deviceState, callables = {}, screens = {}, canGoBack}: RenderOptions = {},
) {
  PERSISTED_STORES.forEach(store => store.resetState());
  updateSettings({language, cityId: 'tehran'});
  updateSession({userId: user?.id ?? null, user: user ?? null});
  stubCallables(callables);

  const {firebase} = createTestProject();
  projectIds.add(firebase.auth.app.options.projectId);
  setFirestoreOnline(firebase, false);
  const device = createFakeDevice(deviceState);
  const services = createServices({
    firebase,
    device: createFakeDeviceServices(device),
    mediaBaseUrl: DEV_MEDIA_BASE_URL,
    pagesUrl: DEV_PAGES_URL,
  });
  services.network.subscribe(isOnline => onlineManager.setOnline(isOnline));
  const {reportError} = services.crashReporter;
  const outbox = new Outbox(outboxStorage, reportError);
  const sync = {services, outbox, queryClient: createQueryClient(), reportError};
  const navigation = createNavigationContainerRef();
  const routes = canGoBack ? [{name: 'Previous'}, {name: 'Main'}] : [{name: 'Main'}];

  // Timers and responses update the component at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(
    <SyncProvider value={sync}>
      <QueryClientProvider client={sync.queryClient}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={THEMES.light}>
            <CatalogProvider>
              <GestureHandlerRootView>
                <NavigationContainer ref={navigation} initialState={{routes}}>
                  <BottomSheetModalProvider>
                    <Stack.Navigator screenOptions={{headerShown: false}}>
                      <Stack.Screen name="Main">{() => element}</Stack.Screen>
                      <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                      {Object.entries(screens).map(([name, component]) => (
                        <Stack.Screen key={name} name={name} component={component} />
                      ))}
                    </Stack.Navigator>
                  </BottomSheetModalProvider>
                </NavigationContainer>
                <ToastHost />
              </GestureHandlerRootView>
            </CatalogProvider>
          </ThemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </SyncProvider>,
  );
  return {device, sync, navigation};
}
