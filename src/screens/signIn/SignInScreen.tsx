import {StackActions, useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Skyline} from '../../components/art/Skyline';
import {BackButton, SkyHeader} from '../../components/layout/Header';
import {LanguageButton} from '../../components/controls/LanguageButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useCodeSignIn} from '../../hooks/session/useCodeSignIn';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps, SignedInRoute} from '../../navigation/routes';
import {useUser, useUserId} from '../../store/sessionStore';
import {SPACE} from '../../theme';
import {AccountLoadingStep} from './AccountLoadingStep';
import {NameStep} from './NameStep';
import {PhoneStep} from './PhoneStep';
import {SignInBrand} from './SignInBrand';
import {VerificationSteps} from './VerificationSteps';

function GuestSteps({nextRoute}: {nextRoute?: SignedInRoute}): ReactElement {
  const {t} = useLocale();
  const signIn = useCodeSignIn();
  return (
    <VerificationSteps
      submission={signIn}
      submitLabel={t('common.signIn')}
      renderPhoneStep={props => <PhoneStep {...props} nextRouteName={nextRoute?.name} />}
    />
  );
}

function AccountSteps(): ReactElement {
  const user = useUser();
  return user?.displayName === null ? <NameStep user={user} /> : <AccountLoadingStep />;
}

export function SignInScreen({navigation, route}: RootScreenProps<'SignIn'>): ReactElement {
  const isGuest = useUserId() === null;
  const hasName = Boolean(useUser()?.displayName);
  const isFocused = useIsFocused();
  const marginBottom = -(useBottomInset() + SPACE.lg);
  const nextRoute = route.params?.nextRoute;

  useEffect(() => {
    if (hasName && isFocused) {
      navigation.dispatch(
        nextRoute ? StackActions.replace(nextRoute.name, nextRoute.params) : StackActions.pop(),
      );
    }
  }, [hasName, isFocused, navigation, nextRoute]);

  return (
    <ScrollScreen
      hasSky
      header={
        <SkyHeader trailing={<LanguageButton />}>
          <BackButton kind="close" variant="surface" />
        </SkyHeader>
      }>
      <SignInBrand />
      {isGuest ? <GuestSteps nextRoute={nextRoute} /> : <AccountSteps />}
      <Skyline style={[styles.skyline, {marginBottom}]} />
    </ScrollScreen>
  );
}

// Negative margins cancel the page padding, so that the skyline reaches the screen's edges.
const styles = StyleSheet.create({skyline: {marginTop: 'auto', marginHorizontal: -SPACE.lg}});
