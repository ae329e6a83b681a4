import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {SyncProvider} from './hooks/useSync';
import {i18n} from './i18n';
import type {Sync} from './sync/startSync';
import {ThemedRoot} from './ThemedRoot';

export function App({sync}: {sync: Sync}): ReactElement {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    sync.startup.then(() => setIsHydrated(true));
  }, [sync]);

  return (
    <SyncProvider value={sync}>
      <QueryClientProvider client={sync.queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>{isHydrated && <ThemedRoot />}</KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </SyncProvider>
  );
}
