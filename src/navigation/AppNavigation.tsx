import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {CopyNumberSheet} from '../components/directory/CopyNumberSheet';
import {useIsRtl} from '../hooks/useLocale';
import {useTheme} from '../theme';
import {RootNavigator} from './RootNavigator';

export function AppNavigation(): ReactElement {
  const {colors, scheme} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background, card: colors.surface},
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer direction={useIsRtl() ? 'rtl' : 'ltr'} theme={theme}>
      <BottomSheetModalProvider>
        <RootNavigator />
        <CopyNumberSheet />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
