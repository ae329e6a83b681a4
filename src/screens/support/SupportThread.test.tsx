import {DAY_MS} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {USER_ID, createAppWithUser} from '../../../test/app/account';
import {createTestApp, fillField, pressControl} from '../../../test/app/testApp';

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

async function launchWithDraft(text: string) {
  const app = createTestApp();
  await app.launchApp();
  await pressControl('Support', 'tab');
  await fillField('Your message', text);
  return app;
}

describe('thread', () => {
  it('shows one separator per day', async () => {
    const now = Date.now();

    await launchOnThread({sentTimes: [now - DAY_MS, now - 1, now]});

    expect(screen.getAllByText(/^(Yesterday|Today)$/).map(({props}) => props.children)).toEqual([
      'Yesterday',
      'Today',
    ]);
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

  it('answers a help topic', async () => {
    await launchOnThread();
    await pressControl('Help topics');

    await pressControl('What does Havali cost?');

    expect(await screen.findByText(/^Nothing\. You call the specialist/)).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it.each([
    ['whitespace', ' \n ', true],
    ['1000 characters', 'x'.repeat(1000), false],
    ['1001 characters', 'x'.repeat(1001), true],
  ])('validates a draft of %s', async (_description, text, isDisabled) => {
    await launchWithDraft(text);

    expect(screen.getByRole('button', {name: 'Send', disabled: isDisabled})).toBeOnTheScreen();
  });

  it('counts the characters of a long draft', async () => {
    await launchWithDraft('x'.repeat(1001));

    expect(screen.getByText('1001 of 1000')).toBeOnTheScreen();
  });

  it('keeps the draft across a restart', async () => {
    const app = await launchWithDraft('My draft');

    await app.restartApp();

    await pressControl('Support', 'tab');
    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('My draft');
  });
});
