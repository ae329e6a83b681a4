import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {launchOnProfile} from '../../../test/app/account';
import {dropNextResponse, failRequests} from '../../../test/app/interceptRequest';
import {pressControl} from '../../../test/app/testApp';

async function launchOnDeleteAccount(overrides = {}) {
  // Tests share the Auth emulator's users, so a deleted user needs a unique id.
  const app = await launchOnProfile({id: randomUUID(), ...overrides});
  await pressControl('Delete my data');
  return app;
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Yes, delete it');
}

it('deletes the account and returns to the guest profile', async () => {
  const app = await launchOnDeleteAccount();

  await confirmDeletion();

  expect(await screen.findByText('Welcome to Havali')).toBeOnTheScreen();
  expect(await app.backend.readCollection('users')).toEqual([]);
});

it('confirms the deletion when the response is lost', async () => {
  await launchOnDeleteAccount();
  dropNextResponse('deleteAccount');

  await confirmDeletion();

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

it('says that the outcome is unknown when the server is unreachable', async () => {
  await launchOnDeleteAccount();
  failRequests('deleteAccount');

  await confirmDeletion();

  expect(await screen.findByText(/^We could not confirm/)).toBeOnTheScreen();
});

it('does not confirm a failed deletion when a change of number ends the session', async () => {
  const app = await launchOnDeleteAccount();
  failRequests('deleteAccount');
  await confirmDeletion();

  await app.backend.mergeDocument(`users/${app.user.id}`, {
    revocation: {sessionVersion: 1, exemptSessionId: null},
  });

  expect(await screen.findByText('This account has a new number')).toBeOnTheScreen();
});

it('is disabled offline', async () => {
  const app = await launchOnDeleteAccount();

  await app.updateDevice({isOnline: false});

  expect(screen.getByRole('button', {name: 'Delete my account'})).toBeDisabled();
});

it('lists the documents of a provider among the deleted data', async () => {
  await launchOnDeleteAccount({providerId: 'provider-1'});

  expect(await screen.findByText('Your identity documents and licenses')).toBeOnTheScreen();
});
