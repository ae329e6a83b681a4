import {act, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {pressControl} from '../../../test/app/testApp';
import {updateSettings} from '../../store/settingsStore';
import {SignInScreen} from '../signIn/SignInScreen';
import {SignedOutSheet} from './SignedOutSheet';

async function renderSheet(signOutReason) {
  renderComponent(<SignedOutSheet />, {screens: {SignIn: SignInScreen}});
  await act(async () => updateSettings({signOutReason}));
}

it.each(['phoneChanged', 'credentialRejected'])('opens Sign-in after %s', async reason => {
  await renderSheet(reason);

  await pressControl('Sign in again');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('offers no sign-in to a deleted account', async () => {
  await renderSheet('accountDeleted');

  await screen.findByText('This account was deleted');
  expect(screen.queryByText('Sign in again')).not.toBeOnTheScreen();
});
