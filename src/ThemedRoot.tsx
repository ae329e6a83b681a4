import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet, View, useColorScheme} from 'react-native';
import {ToastHost} from './components/overlays/ToastHost';
import {CatalogContext, useMergedCatalog} from './hooks/directory/useCatalog';
import {useIsRtl} from './hooks/useLocale';
import {useServices} from './hooks/useServices';
import {AppNavigation} from './navigation/AppNavigation';
import {CrashScreen} from './screens/system/CrashScreen';
import {clearQueryCache} from './services/queryCache';
import {useSettingsStore} from './store/settingsStore';
import {THEMES, ThemeContext, type Theme} from './theme';

function useSelectedTheme(): Theme {
  const appearance = useSettingsStore(settings => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[appearance === 'system' ? systemScheme : appearance];
}

/** Applies the stored theme, layout direction and catalogue, and contains render errors. */
export function ThemedRoot(): ReactElement {
  const {crashReporter} = useServices();
  const queryClient = useQueryClient();
  const theme = useSelectedTheme();
  const catalog = useMergedCatalog();
  const direction = useIsRtl() ? 'rtl' : 'ltr';

  function handleRenderError(error: unknown): void {
    crashReporter.reportError(error);
    // A cached result may be the cause, in which case a restart alone would fail again.
    clearQueryCache(queryClient).catch(crashReporter.reportError);
  }

  return (
    <ThemeContext value={theme}>
      <CatalogContext value={catalog}>
        <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <View style={[styles.root, {direction, backgroundColor: theme.colors.background}]}>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
            <AppNavigation />
          </ErrorBoundary>
          <ToastHost />
        </View>
      </CatalogContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
