import {DAY_MS} from '@havali/domain';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {USER_ID, createAppWithUser} from '../../../test/app/account';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {SupportTabScreen} from './SupportTabScreen';

async function launchOnThread({sentTimes = [Date.now()], user = {}} = {}) {
  const app = await createAppWithUser(user);
  await app.backend.insertDocuments(
    'supportMessages',
    sentTimes.map((sentAt, index) => ({
      id: `message-${index}`,
      userId: USER_ID,
      fromSupport: true,
      text: `Message ${index}`,
      sentAt,
    })),
  );
  await app.launchSignedIn(USER_ID);
  await pressControl(/^Support/, 'tab');
  await screen.findByText('Message 0');
  return app;
}

describe('thread', () => {
  it('shows one separator per day', async () => {
    const now = Date.now();

    await launchOnThread({sentTimes: [now - DAY_MS, now - 1, now]});

    // The suffix depends on the machine's time zone.
    const separators = screen.getAllByText(/^(Yesterday|Today)(, Tehran time)?$/);
    expect(separators.map(({props}) => props.children.split(',')[0])).toEqual([
      'Yesterday',
      'Today',
    ]);
  });

  it('shows offline a reply that arrived after an older page was loaded', async () => {
    const app = await launchOnThread({
      sentTimes: Array.from({length: 30}, (_, index) => 30 - index),
    });
    await act(async () => fireEvent(screen.getByText('Message 0'), 'startReached'));
    const reply = {id: 'reply-1', userId: USER_ID, text: 'Thank you'};
    await app.backend.callAsAdmin('replyToSupportThread', reply);
    await screen.findByText('Thank you');

    await app.restartApp({isOnline: false});

    await pressControl(/^Support/, 'tab');
    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('receives a reply that was sent while the phone was offline', async () => {
    const app = await launchOnThread();
    await app.updateDevice({isOnline: false});
    await app.backend.callAsAdmin('replyToSupportThread', {
      id: 'reply-1',
      userId: USER_ID,
      text: 'Thank you',
    });

    await app.updateDevice({isOnline: true});

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('clears the unread badge', async () => {
    await launchOnThread({user: {unreadSupportCount: 2}});

    expect(await screen.findByLabelText('Support')).toBeSelected();
  });

  it('keeps the unread badge for a reply that arrives on another tab', async () => {
    const app = await launchOnThread();
    await pressControl('Profile', 'tab');

    await app.backend.callAsAdmin('replyToSupportThread', {
      id: 'reply-1',
      userId: USER_ID,
      text: 'Done',
    });

    await screen.findByLabelText('Support, 1 unread');
    expect(await app.backend.readCollection('users')).toContainEqual(
      expect.objectContaining({unreadSupportCount: 1}),
    );
  });

  it('keeps the draft across a restart', async () => {
    const app = await launchOnThread();
    await fillField('Your message', 'My draft');

    await app.restartApp();

    await pressControl('Support', 'tab');
    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('My draft');
  });
});

it('answers a help topic', async () => {
  renderComponent(<SupportTabScreen />);

  await pressControl('What does Havali cost?');

  expect(await screen.findByText(/^Nothing\. You call the specialist/)).toBeOnTheScreen();
});

describe('offline', () => {
  const deviceState = {isOnline: false};

  it.each([
    ['a user', createUserFixture(), /sent when the app reconnects/],
    ['a guest', undefined, /Connect and sign in to send/],
  ])('tells %s when a message is sent', (_description, user, expectedText) => {
    renderComponent(<SupportTabScreen />, {user, deviceState});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
