import {waitFor} from '@testing-library/react-native';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
} from '../../../test/app/followUps';
import {serializePhoneStorage} from '../../../test/app/phoneStorage';

it('stores an address only until its follow-up closes, although no screen shows it', async () => {
  const app = await createAppWithFollowUps([{state: 'Confirmed', hasAddress: true}]);
  await app.backend.insertDocuments('followUpAddresses', [
    {id: FOLLOW_UP_ID, customerId: CUSTOMER_ID, readerId: PROVIDER_USER_ID, text: '13th Street'},
  ]);
  await app.backend.mergeDocument(`users/${PROVIDER_USER_ID}`, {isProviderMode: false});
  await app.launchSignedIn(PROVIDER_USER_ID);
  await waitFor(async () => expect(await serializePhoneStorage()).toContain('13th Street'));

  await app.backend.callAsUser(CUSTOMER_ID, 'cancelFollowUp', {id: FOLLOW_UP_ID});

  await waitFor(async () => expect(await serializePhoneStorage()).not.toContain('13th Street'));
});
