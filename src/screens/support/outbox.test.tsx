import {screen, waitFor} from '@testing-library/react-native';
import {
  USER_ID,
  createAppWithUser,
  launchWithRegisteredPhone,
  signInBySms,
} from '../../../test/app/account';
import {
  dropNextRequest,
  dropNextResponse,
  failRequests,
  refuseNextRequest,
} from '../../../test/app/interceptRequest';
import {failStorageCalls} from '../../../test/app/phoneStorage';
import {
  expectStoredDocuments,
  fillField,
  listOutboxItems,
  pressControl,
  type TestApp,
} from '../../../test/app/testApp';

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
  return waitFor(() => expect(listOutboxItems('supportMessage')).toEqual([]));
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
  await app.updateDevice({isOnline: false});
  await sendMessage('Hello');
  dropNextResponse('sendSupportMessage');
  // The thread stays closed, because its listener would acknowledge the message.
  await app.restartApp({isOnline: true});
  await expectStoredDocuments(app, 'supportMessages', [{text: 'Hello'}]);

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

it('removes a message from the outbox when the listener delivers it', async () => {
  await launchOnEmptyThread();
  failRequests('sendSupportMessage', {isHandledByServer: true});

  await sendMessage('Hello');

  await screen.findByText(/^Sent/);
  await waitFor(() => expect(listOutboxItems('supportMessage')).toEqual([]));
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

  await screen.findByText(/^Sent ·/);
  expect(await readStoredTexts(app)).toEqual(['Hello']);
});

describe('a guest who closes Sign-in', () => {
  it('keeps the message as a draft', async () => {
    await sendMessageAsGuest('Hello');

    await pressControl('Close');

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Hello');
  });

  it('does not have the message sent as the next account', async () => {
    const app = await sendMessageAsGuest('From the guest');
    await pressControl('Close');
    await app.signInUser((await app.backend.insertUser()).id);

    await sendMessage('From the account');

    expect(await readStoredTexts(app)).toEqual(['From the account']);
  });
});

describe('a message that the server refuses', () => {
  async function launchWithRefusedMessage() {
    const app = await launchOnEmptyThread();
    refuseNextRequest('sendSupportMessage', {code: 'forbidden'});
    await sendMessage('Refused');
    await screen.findByText('Your account cannot do this.');
    return app;
  }

  it('does not block the next message', async () => {
    const app = await launchWithRefusedMessage();

    await sendMessage('Next');

    await expectStoredDocuments(app, 'supportMessages', [{text: 'Next'}]);
  });

  it('is reported', async () => {
    const app = await launchWithRefusedMessage();

    expect(app.device.getState().reportedErrors).toEqual([
      expect.stringContaining('Refused by the test'),
    ]);
  });

  it('is sent after Retry', async () => {
    const app = await launchWithRefusedMessage();

    await pressControl('Retry');

    expect(await readStoredTexts(app)).toEqual(['Refused']);
  });

  it('leaves the thread after Remove', async () => {
    await launchWithRefusedMessage();

    await pressControl('Remove');

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });
});

it('says why a rate-limited message is still queued', async () => {
  await launchOnEmptyThread();
  refuseNextRequest('sendSupportMessage', {code: 'rateLimited', retryAfterMs: 300_000});

  await sendMessage('Hello');

  expect(
    await screen.findByText('Too many messages for now. The app will send this by itself shortly.'),
  ).toBeOnTheScreen();
});

it('does not ask to repeat a message that the outbox retries', async () => {
  await launchOnEmptyThread();
  failRequests('sendSupportMessage');

  await sendMessage('Hello');

  expect(await screen.findByText(/^No answer from Havali yet.*by itself/)).toBeOnTheScreen();
});

it('does not describe a server error as a missing response', async () => {
  await launchOnEmptyThread();
  refuseNextRequest('sendSupportMessage', {code: 'serverError', retryAfterMs: 300_000});

  await sendMessage('Hello');

  expect(await screen.findByText(/on our side. The app is trying again/)).toBeOnTheScreen();
});

it('keeps the text in the composer when the message cannot be stored', async () => {
  const app = await launchOnEmptyThread();
  await app.updateDevice({isOnline: false});
  await fillField('Your message', 'Hello');
  failStorageCalls(['setItem']);

  await pressControl('Send');

  await screen.findByText(/^This could not be saved on your phone/);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Hello');
});

it('keeps a queued message when storage cannot be read at one launch', async () => {
  const app = await launchOnEmptyThread();
  await app.updateDevice({isOnline: false});
  await sendMessage('Hello');
  await screen.findByText('Queued · waiting to send');
  const restoreStorage = failStorageCalls(['getItem', 'getMany']);
  await app.restartApp();
  restoreStorage();

  await app.restartApp({isOnline: true});

  await expectStoredDocuments(app, 'supportMessages', [{text: 'Hello'}]);
});
