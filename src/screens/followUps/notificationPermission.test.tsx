import {screen, waitFor} from '@testing-library/react-native';
import {CUSTOMER_ID, launchOnFollowUp} from '../../../test/app/followUps';
import {pressControl} from '../../../test/app/testApp';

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

it('gives battery advice in Profile only', async () => {
  await launchOnFollowUp(CUSTOMER_ID, {}, {alarmRestrictions: ['batteryOptimization']});
  expect(screen.queryByText(/battery/i)).toBeNull();

  await pressControl('Back');
  await pressControl('Profile', 'tab');

  expect(await screen.findByText(/battery/i)).toBeOnTheScreen();
});
