import {screen, waitFor} from '@testing-library/react-native';
import {openDashboard} from '../../../test/app/dashboard';
import {
  CUSTOMER_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  getTehranHour,
} from '../../../test/app/followUps';
import {serializePhoneStorage} from '../../../test/app/phoneStorage';
import {pressControl} from '../../../test/app/testApp';
import {FORM_VALUES} from '../../../test/support/followUpContext';
import {ADDRESS_VALUES} from '../../../test/support/followUpFixtures';

async function launchWithAddress() {
  const app = await createAppWithFollowUps([]);
  const input = {
    ...FORM_VALUES,
    id: 'follow-up-1',
    providerId: 'provider-1',
    revision: 1,
    scheduledAt: getTehranHour(1, 10),
    address: ADDRESS_VALUES,
  };
  await app.backend.callAsUser(CUSTOMER_ID, 'createFollowUp', input);
  await app.backend.callAsUser(PROVIDER_USER_ID, 'confirmFollowUp', input);
  await openDashboard(app);
  await screen.findByText('Vanak, 13th Street, No. 8');
  return app;
}

it('opens directions to the attached position after an offline restart', async () => {
  const app = await launchWithAddress();
  await app.restartApp({isOnline: false});

  await pressControl('Directions');

  expect(app.device.getState().openedUrls).toEqual([expect.stringContaining('35.7575,51.41')]);
});

it('removes the street address from the phone when the follow-up is cancelled', async () => {
  const app = await launchWithAddress();
  await waitFor(async () => expect(await serializePhoneStorage()).toContain('13th Street'));

  await app.backend.callAsUser(CUSTOMER_ID, 'cancelFollowUp', {id: 'follow-up-1'});

  await waitFor(async () => expect(await serializePhoneStorage()).not.toContain('13th Street'));
});
