import {HOUR_MS, createProviderLink, formatTime} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {PROVIDER_ID} from '../../../test/app/directory';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  launchOnFollowUp,
} from '../../../test/app/followUps';
import {pressControl} from '../../../test/app/testApp';

it('shows the shorter lead that a confirmation after the nudge gets', async () => {
  const scheduledAt = Date.now() + 5 * HOUR_MS;
  await launchOnFollowUp(PROVIDER_USER_ID, {
    scheduledAt,
    leadMinutes: 1440,
    reminderDueAt: null,
  });

  expect(
    screen.getByText(new RegExp(`at ${formatTime(scheduledAt - 3 * HOUR_MS, 'en')}$`)),
  ).toBeOnTheScreen();
});

it('promises the provider no reminder when no lead fits', async () => {
  await launchOnFollowUp(PROVIDER_USER_ID, {scheduledAt: Date.now() + HOUR_MS / 2});

  expect(screen.getByText(/It is too late for a reminder/)).toBeOnTheScreen();
});

it('promises no second reminder in the form while the schedule is unchanged', async () => {
  await launchOnFollowUp(CUSTOMER_ID, {
    state: 'Confirmed',
    scheduledAt: Date.now() + 5 * HOUR_MS,
    leadMinutes: 1440,
    reminderDueAt: null,
  });

  await pressControl('Edit');

  expect(await screen.findByText(/there will be no reminder/)).toBeOnTheScreen();
});

it('tells a blocked customer before they fill in the form', async () => {
  const app = await createAppWithFollowUps([{}]);
  await app.backend.callAsUser(PROVIDER_USER_ID, 'blockCustomer', {followUpId: FOLLOW_UP_ID});
  await app.launchSignedIn(CUSTOMER_ID);
  await app.updateDevice({pendingLinkUrl: createProviderLink(PROVIDER_ID)});

  await pressControl('Register follow-up');

  expect(await screen.findByText(/does not accept follow-ups from you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save follow-up'})).toBeDisabled();
});
