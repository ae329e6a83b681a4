import {HOUR_MS} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {signInWithCustomToken} from 'firebase/auth';
import {callFunction} from '../../src/services/api/callFunction';
import {PHONE, readLatestCode, signInBySms} from '../app/account';
import {listOutboxItems, pressControl} from '../app/testApp';
import {FAULTS} from './faultProxy';
import {createProxiedApp} from './proxiedApp';

const CUSTOMER_ID = 'customer-1';

const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

/** Advances the phone's clock by an ID token's lifetime, so that the next request needs Auth. */
function expireIdToken() {
  Date.now = () => getRealTime() + HOUR_MS;
}

describe.each(FAULTS)('Auth fault %s', fault => {
  it('fails a sign-in, and completes it on Retry without another SMS', async () => {
    const app = await createProxiedApp();
    await app.backend.callAsUser(null, 'requestCode', {phone: PHONE});
    const code = await readLatestCode(app);
    await app.backend.callAsUser(null, 'verifyCode', {phone: PHONE, code, displayName: 'Sara'});
    await app.launchApp();
    await pressControl('Profile', 'tab');
    await pressControl('Sign in');
    app.authProxy.injectFault(fault);
    await signInBySms(app);
    await screen.findByText('Retry');
    await app.authProxy.startForwarding();

    await pressControl('Retry');

    expect(await screen.findByRole('heading', {name: 'Sara'})).toBeOnTheScreen();
    expect(await app.backend.readSmsMessages()).toHaveLength(2);
  });

  it('fails a call with an expired ID token as unreachable, and commits it on retry', async () => {
    const {authProxy, backend, services} = await createProxiedApp();
    const {firebase} = services;
    await backend.insertUser({id: CUSTOMER_ID});
    await signInWithCustomToken(firebase.auth, await backend.createCustomToken(CUSTOMER_ID));
    const sendMessage = () =>
      callFunction(firebase, 'sendSupportMessage', {id: 'message-1', text: 'Please add Shiraz.'});
    authProxy.injectFault(fault);
    expireIdToken();
    await expect(sendMessage()).rejects.toMatchObject({code: 'unreachable'});
    await authProxy.startForwarding();

    await sendMessage();

    expect(await backend.readCollection('supportMessages')).toMatchObject([{userId: CUSTOMER_ID}]);
  });

  it('stores a queued call under the account after recovery, not as a guest', async () => {
    const app = await createProxiedApp();
    await app.backend.insertUser({id: CUSTOMER_ID});
    await app.launchSignedIn(CUSTOMER_ID);
    await pressControl('Plumbing');
    await screen.findByText('Reza Ahmadi');
    app.authProxy.injectFault(fault);
    expireIdToken();
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockClear();
    await pressControl('Call Reza Ahmadi');
    // A second request shows that the first has failed.
    await waitFor(() => expect(fetchSpy.mock.calls.length).toBeGreaterThan(1));

    await app.authProxy.startForwarding();

    await waitFor(() => expect(listOutboxItems('contactEvent')).toEqual([]));
    expect(await app.backend.readCollection('contactEvents')).toMatchObject([
      {customerId: CUSTOMER_ID},
    ]);
  });
});
