import {randomUUID} from 'node:crypto';
import {act, screen} from '@testing-library/react-native';
import {launchOnProfile} from '../../../test/app/account';
import {dropNextResponse, failRequests} from '../../../test/app/interceptRequest';
import {renderComponent} from '../../../test/app/renderComponent';
import {pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {setCalendarLink} from '../../store/followUpStore';
import {DeleteAccountScreen} from './DeleteAccountScreen';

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

it('is disabled offline', () => {
  renderComponent(<DeleteAccountScreen />, {
    user: createUserFixture(),
    deviceState: {isOnline: false},
  });

  expect(screen.getByRole('button', {name: 'Delete my account'})).toBeDisabled();
});

it.each([/^Your identity documents/, /^Jobs you added yourself/])(
  'lists %s among the deleted data of a provider',
  expectedText => {
    renderComponent(<DeleteAccountScreen />, {user: createUserFixture({providerId: 'provider-1'})});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('promises to keep only the calendar events of closed follow-ups', () => {
  renderComponent(<DeleteAccountScreen />, {user: createUserFixture()});

  expect(screen.getByText(/already marked Done or Missed$/)).toBeOnTheScreen();
});

it('says that every calendar event stays while calendar access is off', async () => {
  renderComponent(<DeleteAccountScreen />, {
    user: createUserFixture(),
    deviceState: {calendarPermission: 'blocked'},
  });

  await act(async () => setCalendarLink('follow-up-1', {eventId: 'event-1', revision: 1}));

  expect(await screen.findByText(/^All jobs that you added/)).toBeOnTheScreen();
});
