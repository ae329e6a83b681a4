import {DAY_MS} from '@havali/domain';
import {waitFor} from '@testing-library/react-native';
import {signInWithCustomToken} from 'firebase/auth';
import {callFunction} from '../../src/services/api/callFunction';
import {updatePreferences} from '../../src/services/api/sessionApi';
import type {FirebaseClients} from '../../src/services/firebaseClients';
import {PROVIDER_ID} from '../app/directory';
import {listOutboxItems, pressControl} from '../app/testApp';
import {createFollowUpFixture} from '../support/followUpFixtures';
import {FAULTS} from './faultProxy';
import {createProxiedApp} from './proxiedApp';

const CUSTOMER_ID = 'customer-1';
const SCHEDULED_AT = Date.now() + DAY_MS;

async function createCustomerClient() {
  const app = await createProxiedApp();
  await app.backend.insertUser({id: CUSTOMER_ID});
  await app.backend.insertDocuments('followUps', [
    createFollowUpFixture({id: 'follow-up-1', customerId: CUSTOMER_ID, providerId: PROVIDER_ID}),
  ]);
  const {firebase} = app.services;
  await signInWithCustomToken(firebase.auth, await app.backend.createCustomToken(CUSTOMER_ID));
  return {...app, firebase};
}

function submitForms(firebase: FirebaseClients) {
  return Promise.allSettled([
    callFunction(firebase, 'createFollowUp', {
      id: 'follow-up-2',
      providerId: PROVIDER_ID,
      title: 'Fix the kitchen faucet',
      note: '',
      scheduledAt: SCHEDULED_AT,
      leadMinutes: 60,
    }),
    callFunction(firebase, 'submitReview', {
      providerId: PROVIDER_ID,
      rating: 4,
      text: 'Arrived on time.',
    }),
    callFunction(firebase, 'sendSupportMessage', {id: 'message-1', text: 'Please add Shiraz.'}),
  ]);
}

describe.each(FAULTS)('fault %s', fault => {
  it('fails form submissions as unreachable, and stores each once on retry', async () => {
    const {firebase, backend, functionsProxy} = await createCustomerClient();
    functionsProxy.injectFault(fault);
    expect(await submitForms(firebase)).toMatchObject(
      Array(3).fill({reason: {code: 'unreachable'}}),
    );
    await functionsProxy.startForwarding();

    const results = await submitForms(firebase);

    expect(results).toMatchObject(Array(3).fill({status: 'fulfilled'}));
    expect(await backend.readCollection('followUps')).toMatchObject([
      {id: 'follow-up-1'},
      {id: 'follow-up-2', revision: 1},
    ]);
    expect(await backend.readCollection('reviews')).toMatchObject([{isEdited: false}]);
    expect(await backend.readCollection('providers')).toMatchObject([{reviewCount: 1}]);
    expect(await backend.readCollection('supportMessages')).toHaveLength(1);
    expect(await backend.readCollection('notifications')).toHaveLength(2);
  });

  it('stores a queued call once after recovery', async () => {
    const app = await createProxiedApp();
    await app.launchApp();
    await pressControl('Plumbing');
    app.functionsProxy.injectFault(fault);
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockClear();
    await pressControl('Call Reza Ahmadi');
    // A second request shows that the first has failed.
    await waitFor(() => expect(fetchSpy).toHaveBeenCalledTimes(2));

    await app.functionsProxy.startForwarding();

    await waitFor(() => expect(listOutboxItems('contactEvent')).toEqual([]));
    expect(await app.backend.readCollection('contactEvents')).toHaveLength(1);
  });

  it('fails a preference write as unreachable, and commits it on retry', async () => {
    const {firebase, backend, firestoreProxy} = await createCustomerClient();
    const saveCity = () => updatePreferences(firebase, CUSTOMER_ID, {cityId: 'karaj'});
    firestoreProxy.injectFault(fault);
    await expect(saveCity()).rejects.toMatchObject({code: 'unreachable'});
    await firestoreProxy.startForwarding();

    await saveCity();

    expect(await backend.readCollection('users')).toContainEqual(
      expect.objectContaining({id: CUSTOMER_ID, cityId: 'karaj'}),
    );
  });
});
