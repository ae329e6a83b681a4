import {act, waitFor} from '@testing-library/react-native';
import {
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  getTehranHour,
} from '../../../test/app/followUps';
import {launchWithFakePush, returnToForeground} from '../../../test/app/notifications';
import {createTestApp, getRunningSync} from '../../../test/app/testApp';
import {enqueuePreference} from '../../sync/account/preferences';

it('sets alarms for both roles of one account', async () => {
  const app = await createAppWithFollowUps([
    {},
    {
      id: 'follow-up-2',
      state: 'Confirmed',
      customerId: PROVIDER_USER_ID,
      providerUserId: 'other-user',
      scheduledAt: getTehranHour(2, 16),
    },
  ]);

  await app.launchSignedIn(PROVIDER_USER_ID);

  await waitFor(() =>
    expect(app.device.getState().alarms).toMatchObject([
      {url: 'havali://follow-up/follow-up-1'},
      {url: 'havali://follow-up/follow-up-2'},
    ]),
  );
});

it('removes the alarm when the other party cancels', async () => {
  const {pushService, backend} = await launchWithFakePush([{state: 'Confirmed'}]);

  await backend.callAsUser(PROVIDER_USER_ID, 'cancelFollowUp', {id: FOLLOW_UP_ID});

  await waitFor(() => expect(pushService.alarms).toEqual([]));
});

it('removes the alarm when the toggle is turned off', async () => {
  const {pushService} = await launchWithFakePush([{state: 'Confirmed'}]);

  await act(async () => enqueuePreference(getRunningSync(), 'areNotificationsEnabled', false));

  await waitFor(() => expect(pushService.alarms).toEqual([]));
});

it('removes an alarm that outlived its session', async () => {
  const alarm = {id: FOLLOW_UP_ID, at: getTehranHour(1, 9), title: '', body: '', url: ''};
  const app = createTestApp({alarms: [alarm]});

  await app.launchApp();

  await waitFor(() => expect(app.device.getState().alarms).toEqual([]));
});

it('restores a dropped alarm on foreground', async () => {
  const {pushService} = await launchWithFakePush([{state: 'Confirmed'}]);
  pushService.alarms = [];

  await returnToForeground();

  await waitFor(() => expect(pushService.alarms).toHaveLength(1));
});
