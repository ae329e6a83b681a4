import {screen} from '@testing-library/react-native';
import {createAppWithProvider} from '../../../test/app/directory';
import {createTestApp, fillField, pressControl} from '../../../test/app/testApp';

it('explains a malformed link', async () => {
  await createTestApp({pendingLinkUrl: 'havali://provider/'}).launchApp();

  expect(await screen.findByText('This link does not work')).toBeOnTheScreen();
});

it('opens the dashboard from a link in customer mode', async () => {
  const app = await createAppWithProvider();
  await app.launchSignedIn(app.provider.userId);

  await app.updateDevice({pendingLinkUrl: 'havali://dashboard'});

  expect(await screen.findByRole('tab', {name: 'Dashboard', selected: true})).toBeOnTheScreen();
});

it('returns to an edited form that the user keeps after a dashboard link', async () => {
  const app = await createAppWithProvider();
  await app.launchSignedIn(app.provider.userId);
  await pressControl('Profile', 'tab');
  await pressControl('Edit name');
  await fillField('Your name', 'Reza A.');
  await app.updateDevice({pendingLinkUrl: 'havali://dashboard'});

  await pressControl('Keep editing');

  expect(await screen.findByDisplayValue('Reza A.')).toBeOnTheScreen();
});
