import {screen, waitFor} from '@testing-library/react-native';
import {USER_ID, launchOnProfile} from '../../../test/app/account';
import {serializePhoneStorage} from '../../../test/app/phoneStorage';
import {fillField, pressControl} from '../../../test/app/testApp';

const PRIVATE_DATA_PATTERN = /customer-1|09123456789|Maryam|Private \w+/g;

/** Returns the distinct private values in AsyncStorage, keys included. */
async function listStoredPrivateData() {
  return [...new Set((await serializePhoneStorage()).match(PRIVATE_DATA_PATTERN))];
}

/** Leaves a cached reply, a queued message and a draft on a phone that is offline. */
async function launchWithSupportData() {
  const app = await launchOnProfile();
  await app.backend.insertDocuments('supportMessages', [
    {id: 'reply-1', userId: USER_ID, fromSupport: true, text: 'Private reply', sentAt: 1},
  ]);
  await pressControl('Support', 'tab');
  await screen.findByText('Private reply');
  await app.updateDevice({isOnline: false});
  await fillField('Your message', 'Private question');
  await pressControl('Send');
  await fillField('Your message', 'Private draft');
  await pressControl('Profile', 'tab');
  return app;
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Welcome to Havali');
}

it('erases the data of the user from every database', async () => {
  await launchWithSupportData();
  expect(await listStoredPrivateData()).toHaveLength(6);

  await signOut();

  await waitFor(async () => expect(await listStoredPrivateData()).toEqual([]));
});

it('shows the next user an empty thread and composer', async () => {
  const app = await launchWithSupportData();
  await signOut();
  await app.updateDevice({isOnline: true});
  await app.backend.insertUser({id: 'customer-2'});

  await app.signInUser('customer-2');

  await pressControl('Support', 'tab');
  expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
});
