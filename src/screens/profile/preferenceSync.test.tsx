import {screen} from '@testing-library/react-native';
import {USER_ID, launchOnProfile} from '../../../test/app/account';
import {expectStoredDocuments, pressControl} from '../../../test/app/testApp';
import {setFirestoreOnline} from '../../services/api/firestoreConnection';

it('shows the provider tabs in provider mode', async () => {
  await launchOnProfile({providerId: 'provider-1'});

  await pressControl(/^Specialist mode/, 'switch');

  expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeOnTheScreen();
});

it('writes the chosen city to the user document', async () => {
  const app = await launchOnProfile();
  await pressControl('City, Tehran');

  await pressControl(/^Karaj/);

  await expectStoredDocuments(app, 'users', [{cityId: 'karaj'}]);
});

it('writes a toggle changed offline after a restart', async () => {
  const app = await launchOnProfile();
  await app.updateDevice({isOnline: false});
  await pressControl(/^Notifications/, 'switch');

  await app.restartApp({isOnline: true});

  await expectStoredDocuments(app, 'users', [{areNotificationsEnabled: false}]);
});

it('keeps the language of the account when a second phone signs in', async () => {
  const app = await launchOnProfile({language: 'fa', unreadSupportCount: 1});

  // Writes commit in order, so an overwrite would precede the reset of the unread count.
  await pressControl('Support, 1 unread', 'tab');

  await expectStoredDocuments(app, 'users', [{language: 'fa', unreadSupportCount: 0}]);
});

it('ends on after the toggle is switched off and on while Firestore is unreachable', async () => {
  const app = await launchOnProfile({unreadSupportCount: 1});
  await setFirestoreOnline(app.services.firebase, false);
  await pressControl(/^Notifications/, 'switch');
  await screen.findByRole('switch', {name: /^Notifications/, checked: false});
  await pressControl(/^Notifications/, 'switch');

  await setFirestoreOnline(app.services.firebase, true);

  await pressControl('Support, 1 unread', 'tab');
  await expectStoredDocuments(app, 'users', [
    {areNotificationsEnabled: true, unreadSupportCount: 0},
  ]);
});

it('adopts the mode and the toggle of the account at sign-in', async () => {
  await launchOnProfile({
    providerId: 'provider-1',
    isProviderMode: true,
    areNotificationsEnabled: false,
  });

  expect(await screen.findByRole('switch', {name: /^Specialist mode/})).toBeChecked();
  expect(screen.getByRole('switch', {name: /^Notifications/})).not.toBeChecked();
});

it('does not overwrite the preferences that another phone writes', async () => {
  const app = await launchOnProfile();

  await app.backend.mergeDocument(`users/${USER_ID}`, {
    language: 'fa',
    areNotificationsEnabled: false,
    unreadSupportCount: 1,
  });

  // Writes commit in order, so an overwrite would precede the reset of the unread count.
  await pressControl('Support, 1 unread', 'tab');
  await expectStoredDocuments(app, 'users', [
    {
      language: 'fa',
      areNotificationsEnabled: false,
      unreadSupportCount: 0,
    },
  ]);
});
