import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {updateSettings, useSettingsStore} from '../../store/settingsStore';

function clearReason(): void {
  updateSettings({signOutReason: null});
}

/** Explains a sign-out that the user did not request on this phone. */
export function SignedOutSheet(): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const reason = useSettingsStore(settings => settings.signOutReason);
  if (isSignedIn || reason === null || reason === 'requested') {
    return null;
  }
  const canSignInAgain = reason !== 'accountDeleted';

  function openSignIn(): void {
    clearReason();
    navigation.navigate('SignIn');
  }

  return (
    <Sheet isOpen title={t(`signedOut.${reason}.title`)} onClose={clearReason}>
      <Text color="textSecondary">{t(`signedOut.${reason}.message`)}</Text>
      {canSignInAgain && <Button label={t('signedOut.signInAgain')} onPress={openSignIn} />}
      <Button
        variant={canSignInAgain ? 'outline' : 'primary'}
        label={t('common.understood')}
        onPress={clearReason}
      />
    </Sheet>
  );
}
