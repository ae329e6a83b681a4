import {act, screen, waitFor} from '@testing-library/react-native';
import {
  launchAndConfirm,
  launchWithFakePush,
  returnToForeground,
} from '../../../test/app/notifications';
import {expectStoredDocuments, getRunningSync} from '../../../test/app/testApp';
import {createAccountNotificationFixture} from '../../../test/support/notificationFixtures';
import {enqueuePreference} from '../../sync/account/preferences';

it('shows a confirmation with a link to the follow-up', async () => {
  const app = await launchAndConfirm();

  await waitFor(() =>
    expect(app.device.getState().notifications).toMatchObject([
      {title: 'The specialist confirmed your job', url: 'havali://follow-up/follow-up-1'},
    ]),
  );
});

it('acknowledges a shown notification, which cancels its SMS', async () => {
  const app = await launchAndConfirm();

  await expectStoredDocuments(app, 'notifications', [{isAcknowledged: true, smsDueAt: null}]);
});

it('leaves a notification unacknowledged while permission is denied', async () => {
  const {pushService} = await launchWithFakePush([], {notificationPermission: 'denied'});

  await act(async () =>
    pushService.publishNotifications([createAccountNotificationFixture('supportReplied')]),
  );

  expect(pushService.unacknowledgedNotifications).toHaveLength(1);
});

it('shows a waiting notification once permission is granted in the system settings', async () => {
  const {device, pushService, updateDevice} = await launchWithFakePush([], {
    notificationPermission: 'blocked',
  });
  pushService.publishNotifications([createAccountNotificationFixture('supportReplied')]);
  await updateDevice({notificationPermission: 'granted'});

  await returnToForeground();

  await waitFor(() =>
    expect(device.getState().notifications).toMatchObject([{title: 'Message from support'}]),
  );
});

it('shows nothing while the toggle is off', async () => {
  const {device, pushService} = await launchWithFakePush([]);
  await act(async () => enqueuePreference(getRunningSync(), 'areNotificationsEnabled', false));

  await act(async () =>
    pushService.publishNotifications([createAccountNotificationFixture('supportReplied')]),
  );

  expect(device.getState().notifications).toEqual([]);
});

it('opens the follow-up from a tap that launches the app', async () => {
  const app = await launchAndConfirm();

  await app.restartApp({pendingNotificationUrl: 'havali://follow-up/follow-up-1'});

  expect(await screen.findByLabelText('Progress: Confirmed')).toBeOnTheScreen();
});
