import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {FakePushService} from '../../../dev/FakePushService';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  expectStoredDocuments,
  getTehranHour,
  launchOnFollowUp,
} from '../../../test/app/followUps';
import {createTestApp, pressControl} from '../../../test/app/testApp';
import {createAccountNotificationFixture} from '../../../test/support/notificationFixtures';
import {updateSession} from '../../store/sessionStore';

async function launchWithFakePush(followUps, deviceState = {}) {
  const app = await createAppWithFollowUps(followUps, deviceState);
  const pushService = new FakePushService();
  app.services.pushService = pushService;
  await app.launchSignedIn(CUSTOMER_ID);
  await waitFor(() => expect(pushService.alarmReports).toHaveLength(1));
  return {...app, pushService};
}

async function launchAndConfirm() {
  const app = await createAppWithFollowUps([{}]);
  await app.launchSignedIn(CUSTOMER_ID);
  await app.backend.callAsUser(PROVIDER_USER_ID, 'confirmFollowUp', {
    id: FOLLOW_UP_ID,
    revision: 1,
  });
  return app;
}

function returnToForeground() {
  return act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

describe('messages', () => {
  it('shows a confirmation with a link to the follow-up', async () => {
    const app = await launchAndConfirm();

    await waitFor(() =>
      expect(app.device.getState().notifications).toMatchObject([
        {title: 'The specialist confirmed your job', url: 'havali://follow-up/job-1'},
      ]),
    );
  });

  it('acknowledges a shown message, which cancels its SMS', async () => {
    const app = await launchAndConfirm();

    await expectStoredDocuments(app, 'notifications', [{isAcknowledged: true, smsDueAt: null}]);
  });

  it('leaves a message unacknowledged while permission is denied', async () => {
    const {pushService} = await launchWithFakePush([], {notificationPermission: 'denied'});

    await act(async () =>
      pushService.publishMessages([createAccountNotificationFixture('supportReplied')]),
    );

    expect(pushService.unacknowledgedMessages).toHaveLength(1);
  });

  it('shows a waiting message once permission is granted in the system settings', async () => {
    const {pushService, updateDevice} = await launchWithFakePush([], {
      notificationPermission: 'blocked',
    });
    pushService.publishMessages([createAccountNotificationFixture('supportReplied')]);
    await updateDevice({notificationPermission: 'granted'});

    await returnToForeground();

    await waitFor(() => expect(pushService.alerts).toMatchObject([{title: 'Support replied'}]));
  });

  it('acknowledges without an alert while the toggle is off', async () => {
    const {pushService} = await launchWithFakePush([]);
    await act(async () => updateSession({areNotificationsEnabled: false}));

    await act(async () =>
      pushService.publishMessages([createAccountNotificationFixture('supportReplied')]),
    );

    expect(pushService).toMatchObject({alerts: [], unacknowledgedMessages: []});
  });

  it('opens the follow-up from a tap that launches the app', async () => {
    const app = await launchAndConfirm();

    await app.restartApp({pendingNotificationUrl: 'havali://follow-up/job-1'});

    expect(await screen.findByText('The specialist has confirmed this time.')).toBeOnTheScreen();
  });
});

describe('alarms', () => {
  it('sets alarms for both roles of one account', async () => {
    const app = await createAppWithFollowUps([
      {},
      {
        id: 'job-2',
        state: 'Confirmed',
        customerId: PROVIDER_USER_ID,
        providerUserId: 'other-user',
        scheduledAt: getTehranHour(2, 16),
      },
    ]);

    await app.launchSignedIn(PROVIDER_USER_ID);

    await waitFor(() =>
      expect(app.device.getState().alarms).toMatchObject([
        {at: getTehranHour(1, 9), title: 'A request is waiting for your answer'},
        {at: getTehranHour(2, 15), title: 'Job reminder', url: 'havali://follow-up/job-2'},
      ]),
    );
  });

  it('reports an alarm to the server', async () => {
    const app = await launchAndConfirm();

    await expectStoredDocuments(app, 'alarmReports', [
      {alarms: [{followUpId: 'job-1', revision: 1}]},
    ]);
  });

  it('removes the alarm when the other party cancels', async () => {
    const {pushService, backend} = await launchWithFakePush([{state: 'Confirmed'}]);

    await backend.callAsUser(PROVIDER_USER_ID, 'cancelFollowUp', {id: FOLLOW_UP_ID});

    await waitFor(() =>
      expect(pushService).toMatchObject({alarms: [], alarmReports: [[{followUpId: 'job-1'}], []]}),
    );
  });

  it('removes the alarm when the toggle is turned off', async () => {
    const {pushService} = await launchWithFakePush([{state: 'Confirmed'}]);

    await act(async () => updateSession({areNotificationsEnabled: false}));

    await waitFor(() => expect(pushService.alarms).toEqual([]));
  });

  it('reports no alarm while permission is denied, so that the SMS is sent', async () => {
    const {pushService} = await launchWithFakePush([{state: 'Confirmed'}], {
      notificationPermission: 'denied',
    });

    expect(pushService.alarmReports).toEqual([[]]);
  });

  it('removes an alarm that outlived its session', async () => {
    const alarm = {id: 'reminder-1', at: getTehranHour(1, 9), title: '', body: '', url: ''};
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

  it('does not report unchanged alarms again after a restart', async () => {
    const {pushService, restartApp} = await launchWithFakePush([{state: 'Confirmed'}]);
    pushService.alarms = [];

    await restartApp();
    await waitFor(() => expect(pushService.alarms).toHaveLength(1));

    expect(pushService.alarmReports).toHaveLength(1);
  });
});

describe('permission banner', () => {
  it('disappears once the user allows notifications', async () => {
    await launchOnFollowUp(CUSTOMER_ID, {}, {notificationPermission: 'prompt'});

    await pressControl('Allow');

    await waitFor(() => expect(screen.queryByText(/^Allow notifications/)).not.toBeOnTheScreen());
  });

  it('opens the app’s settings when permission is blocked', async () => {
    const app = await launchOnFollowUp(CUSTOMER_ID, {}, {notificationPermission: 'blocked'});

    await pressControl('Open settings');

    expect(app.device.getState().settingsOpenCount).toBe(1);
  });

  it('opens the setting of the first alarm restriction', async () => {
    const app = await launchOnFollowUp(
      CUSTOMER_ID,
      {},
      {alarmRestrictions: ['exactAlarms', 'batteryOptimization']},
    );

    await pressControl('Open settings');

    expect(app.device.getState().alarmRestrictions).toEqual(['batteryOptimization']);
  });
});
