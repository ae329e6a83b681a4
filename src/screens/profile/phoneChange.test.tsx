import {screen} from '@testing-library/react-native';
import {PHONE, launchOnProfile, readLatestCode} from '../../../test/app/account';
import {failRequests} from '../../../test/app/interceptRequest';
import {fillField, pressControl} from '../../../test/app/testApp';

const NEW_PHONE = '09350001122';

it('confirms the change when its response is lost', async () => {
  const app = await launchOnProfile();
  await pressControl('Change number');
  await fillField('New mobile number', NEW_PHONE);
  await pressControl('Send code');
  await screen.findByText('Enter the code');
  failRequests('changePhone', {isHandledByServer: true});

  await fillField('Verification code', await readLatestCode(app));

  expect(await screen.findByText('Your number has changed')).toBeOnTheScreen();
});

it("still explains the sign-out after an admin's change and a restart", async () => {
  const app = await launchOnProfile();
  await app.backend.callAsAdmin('reassignPhone', {currentPhone: PHONE, newPhone: NEW_PHONE});
  await screen.findByText('This account has a new number');

  await app.restartApp();

  expect(await screen.findByText('This account has a new number')).toBeOnTheScreen();
});
