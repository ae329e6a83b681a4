import {screen, waitFor} from '@testing-library/react-native';
import {CUSTOMER_ID, launchOnFollowUp} from '../../../test/app/followUps';
import {renderFollowUpDetail} from '../../../test/app/renderFollowUp';
import {pressControl} from '../../../test/app/testApp';

it('removes the banner once the user allows notifications', async () => {
  renderFollowUpDetail(CUSTOMER_ID, {}, {deviceState: {notificationPermission: 'prompt'}});

  await pressControl('Allow');

  await waitFor(() => expect(screen.queryByText(/^Allow notifications/)).not.toBeOnTheScreen());
});

it('opens the app’s settings when permission is blocked', async () => {
  const {device} = renderFollowUpDetail(
    CUSTOMER_ID,
    {},
    {deviceState: {notificationPermission: 'blocked'}},
  );

  await pressControl('Open settings');

  expect(device.getState().settingsOpenCount).toBe(1);
});

it('opens the setting of the first alarm restriction', async () => {
  const {device} = renderFollowUpDetail(
    CUSTOMER_ID,
    {},
    {deviceState: {alarmRestrictions: ['exactAlarms', 'batteryOptimization']}},
  );

  await pressControl('Open settings');

  expect(device.getState().alarmRestrictions).toEqual(['batteryOptimization']);
});

it('gives battery advice in Profile only', async () => {
  await launchOnFollowUp(CUSTOMER_ID, {}, {alarmRestrictions: ['batteryOptimization']});
  expect(screen.queryByText(/battery/i)).toBeNull();

  await pressControl('Back');
  await pressControl('Profile', 'tab');

  expect(await screen.findByText(/battery/i)).toBeOnTheScreen();
});
