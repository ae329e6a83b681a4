import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {createAppWithUser} from '../../../test/app/account';
import {
  delayStorageWrites,
  failStorageCalls,
  serializePhoneStorage,
} from '../../../test/app/phoneStorage';
import {createTestApp, getRunningSync} from '../../../test/app/testApp';
import {accountCacheStorage} from '../../services/storage';
import {endSession} from './session';

it('erases the cached documents that an interrupted sign-out has left', async () => {
  const app = createTestApp();
  await accountCacheStorage.setItem('tanstack-query-["sharedAddresses","user-1"]', '13th Street');

  await app.launchApp();

  await waitFor(async () => expect(await serializePhoneStorage()).not.toContain('13th Street'));
});

it('erases the results in memory at sign-out although the storage fails', async () => {
  const app = await createAppWithUser();
  await app.launchSignedIn(app.user.id);
  const sync = getRunningSync();
  sync.queryClient.setQueryData(['ownReview'], 'Arrived on time.');
  failStorageCalls(['clear']);

  await endSession(sync, app.user.id);

  await waitFor(() => expect(sync.queryClient.getQueryData(['ownReview'])).toBeUndefined());
});

it('stores the user id before a sign-in completes on slow storage', async () => {
  const app = await createAppWithUser();
  await app.launchApp();
  delayStorageWrites('state', 'setItem');

  await app.signInUser(app.user.id);

  expect(await createAsyncStorage('state').getItem('session')).toContain('"userId":"customer-1"');
});

it('shows no notification at launch after another phone has turned them off', async () => {
  const app = await createAppWithUser();
  const userId = app.user.id;
  await app.launchSignedIn(userId);
  await app.updateDevice({isOnline: false});
  await app.backend.mergeDocument(`users/${userId}`, {areNotificationsEnabled: false});
  await app.backend.callAsAdmin('replyToSupportThread', {id: 'reply-1', userId, text: 'Hello'});
  delayStorageWrites('state', 'setItem');

  await app.restartApp({isOnline: true});

  await screen.findByRole('tab', {name: 'Support, 1 unread'});
  expect(app.device.getState().notifications).toEqual([]);
});
