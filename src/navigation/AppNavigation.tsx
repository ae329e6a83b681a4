import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {CopyNumberSheet} from '../components/directory/CopyNumberSheet';
import {AfterCallSheet} from '../components/followUps/AfterCallSheet';
import {Column} from '../components/layout/Layout';
import {useIsRtl} from '../hooks/useLocale';
import {useRequiredUpdate} from '../hooks/useRequiredUpdate';
import {SignedOutSheet} from '../screens/system/SignedOutSheet';
import {UpdateRequiredScreen} from '../screens/system/UpdateRequiredScreen';
import {useHasOpenSheet} from '../store/sheetStore';
import {useTheme} from '../theme';
import {RootNavigator} from './RootNavigator';

/** Hides the screens from VoiceOver and TalkBack while a sheet covers them. */
function SheetUnderlay({children}: {children: ReactElement}): ReactElement {
  return (
    <Column fill collapsable={false} aria-hidden={useHasOpenSheet()}>
      {children}
    </Column>
  );
}

export function AppNavigation(): ReactElement {
  const {colors, scheme} = useTheme();
  const requiredUpdate = useRequiredUpdate();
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
        <SheetUnderlay>
          {requiredUpdate ? (
            <UpdateRequiredScreen updateUrl={requiredUpdate.updateUrl} />
          ) : (
            <RootNavigator />
          )}
        </SheetUnderlay>
        <CopyNumberSheet />
        {!requiredUpdate && <AfterCallSheet />}
        {!requiredUpdate && <SignedOutSheet />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
