import {HOUR_MS, createFollowUpLink, getTehranDayStart, type FollowUp} from '@havali/domain';
import {screen, userEvent, within} from '@testing-library/react-native';
import type {FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import {createFollowUpFixture} from '../support/followUpFixtures';
import {PROVIDER_ID, createAppWithProvider} from './directory';
import {fillField, pressControl} from './testApp';

export const CUSTOMER_ID = 'customer-1';
export const PROVIDER_USER_ID = 'provider-user-1';
export const FOLLOW_UP_ID = 'follow-up-1';

/** Returns `hour` o'clock in Tehran, `dayOffset` days from today. */
export function getTehranHour(dayOffset: number, hour: number) {
  return getTehranDayStart(Date.now(), dayOffset) + hour * HOUR_MS;
}

/** By default, a Pending follow-up for tomorrow at 10:00. */
export function createTestFollowUp(overrides: Partial<FollowUp> = {}) {
  return createFollowUpFixture(
    {
      id: FOLLOW_UP_ID,
      customerId: CUSTOMER_ID,
      providerId: PROVIDER_ID,
      providerUserId: PROVIDER_USER_ID,
      scheduledAt: getTehranHour(1, 10),
      ...overrides,
    },
    Date.now(),
  );
}

/** An app whose backend has the customer Maryam Sadeghi, the plumber Reza Ahmadi and their follow-ups. */
export async function createAppWithFollowUps(
  followUps: Partial<FollowUp>[],
  deviceState: Partial<FakeDeviceState> = {},
) {
  const app = await createAppWithProvider({userId: PROVIDER_USER_ID}, deviceState);
  await app.backend.insertUser({id: CUSTOMER_ID});
  await app.backend.insertDocuments('followUps', followUps.map(createTestFollowUp));
  return app;
}

export async function launchOnFollowUp(
  userId: string,
  followUp: Partial<FollowUp> = {},
  deviceState: Partial<FakeDeviceState> = {},
) {
  const app = await createAppWithFollowUps([followUp], deviceState);
  await app.launchSignedIn(userId);
  await app.updateDevice({pendingLinkUrl: createFollowUpLink(FOLLOW_UP_ID)});
  await screen.findByRole('button', {name: 'More actions'});
  return app;
}

export async function pressMenuCommand(label: string) {
  await pressControl('More actions');
  await userEvent.press(within(await screen.findByTestId('follow-up-commands')).getByText(label));
}

export async function chooseTime(time: string) {
  await pressControl(/^Time, /);
  await fillField('HH:MM', time);
  await pressControl('OK');
}
