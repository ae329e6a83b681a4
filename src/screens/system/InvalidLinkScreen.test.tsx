import {screen} from '@testing-library/react-native';
import {createAppWithProvider} from '../../../test/app/directory';
import {createTestApp, pressControl} from '../../../test/app/testApp';

const INVALID_LINK = {pendingLinkUrl: 'havali://unknown'};

it.each([
  ['Profile', 'tab'],
  ['Plumbing', 'button'],
])('opens Home after the %s %s was opened', async (name, role) => {
  const app = createTestApp();
  await app.launchApp();
  await pressControl(name, role);
  await app.updateDevice(INVALID_LINK);

  await pressControl('Go to Home');

  expect(screen.getByRole('button', {name: 'Electrical'})).toBeOnTheScreen();
});

it('opens the dashboard in provider mode', async () => {
  const app = await createAppWithProvider();
  await app.launchSignedIn(app.provider.userId);
  await app.updateDevice({pendingLinkUrl: 'havali://dashboard'});
  await screen.findByRole('tab', {name: 'Dashboard', selected: true});
  await pressControl('Profile', 'tab');
  await app.updateDevice(INVALID_LINK);

  await pressControl('Go to Home');

  expect(screen.getByRole('tab', {name: 'Dashboard', selected: true})).toBeOnTheScreen();
});
