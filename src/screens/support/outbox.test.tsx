import {screen, waitFor} from '@testing-library/react-native';
import {
  USER_ID,
  createAppWithUser,
  launchWithRegisteredPhone,
  signInBySms,
} from '../../../test/app/account';
import {dropNextRequest, dropNextResponse} from '../../../test/app/interceptRequest';
import {fillField, pressControl, type TestApp} from '../../../test/app/testApp';
import {useSupportStore} from '../../store/supportStore';

async function launchOnEmptyThread() {
  const app = await createAppWithUser();
  await app.launchSignedIn(USER_ID);
  await pressControl('Support', 'tab');
  await screen.findByText('How can we help?');
  return app;
}

async function sendMessage(text: string) {
  await fillField('Your message', text);
  await pressControl('Send');
}

async function sendMessageAsGuest(text: string) {
  const app = await launchWithRegisteredPhone();
  await pressControl('Support', 'tab');
  await sendMessage(text);
  return app;
}

function waitForEmptyOutbox() {
  return waitFor(() => expect(useSupportStore.getState().outbox).toEqual([]));
}

async function readStoredTexts(app: TestApp) {
  await waitForEmptyOutbox();
  const messages = await app.backend.readCollection('supportMessages');
  return messages.sort((first, second) => first.sentAt - second.sentAt).map(({text}) => text);
}

it('sends messages queued offline once each and in order after a restart', async () => {
  const app = await launchOnEmptyThread();
  await app.updateDevice({isOnline: false});
  await sendMessage('First');
  await sendMessage('Second');
  await sendMessage('Third');

  await app.restartApp({isOnline: true});

  expect(await readStoredTexts(app)).toEqual(['First', 'Second', 'Third']);
});

it('does not lose a message when killed before the server receives it', async () => {
  const app = await launchOnEmptyThread();
  dropNextRequest('sendSupportMessage');
  await sendMessage('Hello');
  await screen.findByText('Queued · waiting to send');

  await app.restartApp();

  expect(await readStoredTexts(app)).toEqual(['Hello']);
});

it('does not repeat a message when killed before its acknowledgement', async () => {
  const app = await launchOnEmptyThread();
  dropNextResponse('sendSupportMessage');
  await sendMessage('Hello');
  await screen.findByText(/^Sent/);

  await app.restartApp();

  expect(await readStoredTexts(app)).toEqual(['Hello']);
});

it('shows a message once when the listener delivers it before its acknowledgement', async () => {
  await launchOnEmptyThread();
  dropNextResponse('sendSupportMessage');

  await sendMessage('Hello');

  await screen.findByText(/^Sent/);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('shows offline a message that was sent while the thread was closed', async () => {
  const app = await launchOnEmptyThread();
  await app.updateDevice({isOnline: false});
  await sendMessage('Hello');
  await app.restartApp({isOnline: true});
  await waitForEmptyOutbox();
  await app.updateDevice({isOnline: false});

  await pressControl('Support', 'tab');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

it('sends the message of a guest after sign-in', async () => {
  const app = await sendMessageAsGuest('Hello');

  await signInBySms(app);

  expect(await readStoredTexts(app)).toEqual(['Hello']);
});

it('keeps the message of a guest who closes Sign-in', async () => {
  await sendMessageAsGuest('Hello');

  await pressControl('Close');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText('Your message is sent once you sign in.')).toBeOnTheScreen();
});
