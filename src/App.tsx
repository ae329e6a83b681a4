import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppShell} from './AppShell';
import {ServicesContext} from './hooks/useServices';
import {i18n} from './i18n';
import type {Services} from './services/createServices';
import {createQueryClient} from './services/queryCache';
import {hydrateStores} from './store/persistedStores';

export function App({services}: {services: Services}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    hydrateStores().then(() => setIsHydrated(true));
  }, []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>{isHydrated && <AppShell />}</KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
