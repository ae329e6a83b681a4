import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {launchAsNewUser, sendSupportMessage} from '../browser/account';
import {openSignOutDialog} from '../browser/accountSessions';
import {
  backend,
  expectText,
  getVisibleText,
  launchApp,
  pressControl,
  reloadApp,
  updateDevice,
  updateSettings,
  waitForServerData,
} from '../browser/app';
import {dropResponses} from '../browser/callables';
import {collectSmsTexts, readNotificationTitles} from '../browser/notifications';
import {launchOnScrolledThread} from '../browser/support';
import {test} from '../browser/twoPhones';

function sendReply(userId: string, text: string) {
  return callAsAdmin('replyToSupportThread', {id: randomUUID(), userId, text});
}

async function launchOnThread(page: Page) {
  const user = await launchAsNewUser(page);
  await pressControl(page, 'Support', 'tab');
  await expectText(page, 'How can we help?');
  await waitForServerData(page);
  return user;
}

async function countMessages(userId: string) {
  return (await backend.collections.supportMessages.where('userId', '==', userId).get()).size;
}

async function readUser(userId: string) {
  return (await backend.collections.users.doc(userId).get()).data();
}

test('a reply to a closed iPhone comes by SMS, and is in the thread at launch', async ({page}) => {
  const {id} = await launchOnThread(page);
  await sendSupportMessage(page, 'Do you list piano tuners?');
  await expectText(page, /^Sent · /);
  await updateDevice(page, {platform: 'ios', isAppOpen: false});

  await sendReply(id, 'From next week');

  expect(await collectSmsTexts(id)).toEqual([expect.stringMatching(/Read it in the app\.$/)]);
  await updateDevice(page, {isAppOpen: true});
  await pressControl(page, 'Support, 1 unread', 'tab');
  await expectText(page, 'From next week');
});

test('a message that support sends first is not called a reply', async ({page}) => {
  const {id} = await launchAsNewUser(page);
  await updateSettings(page, {cityId: null});

  await sendReply(id, 'Your review named a neighbour, so we removed its text.');

  await expectText(page, 'Read it');
  await expect(getVisibleText(page, /support/i)).toHaveText('You have a new message from support.');
});

test('a reply stays unread when an earlier one was read on a stalled connection', async ({
  page,
}) => {
  const {id} = await launchAsNewUser(page);
  await sendReply(id, 'First answer');
  await expect(page.getByRole('tab', {name: 'Support, 1 unread'})).toBeVisible();
  await page.route(/Firestore\/Write/, route => route.abort());
  await pressControl(page, /^Support/, 'tab');
  await expectText(page, 'First answer');
  await pressControl(page, 'Home', 'tab');
  await updateDevice(page, {isOnline: false});
  await page.unrouteAll();
  await sendReply(id, 'Second answer');

  await updateDevice(page, {isOnline: true});

  // Preferences are sent in order, so a queued reset of the unread count would precede this one.
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, /^Notifications/, 'switch');
  await expectText(page, 'No reminders or updates, not even by text');
  expect((await readUser(id)).unreadSupportCount).toBe(2);
});

test('a sent message and its reply survive an offline restart of a long thread', async ({page}) => {
  const {id} = await launchOnScrolledThread(page, 45);
  await sendSupportMessage(page, 'Do you list piano tuners?');
  await expect.poll(() => countMessages(id)).toBe(46);
  await sendReply(id, 'From next week');
  await expectText(page, 'From next week');
  await updateDevice(page, {isOnline: false});

  await reloadApp(page);

  await pressControl(page, /^Support/, 'tab');
  await expectText(page, 'Do you list piano tuners?');
  await expectText(page, 'From next week');
});

test('a message that the thread shows as sent is not counted at sign-out', async ({page}) => {
  await launchOnThread(page);
  await dropResponses(page, 'sendSupportMessage');
  await sendSupportMessage(page, 'Do you list piano tuners?');
  await expectText(page, /^Sent · /);

  await openSignOutDialog(page);

  await expect(getVisibleText(page, /^1 support message/)).toBeHidden();
});

test('a message whose response was lost is not said to be lost at sign-out', async ({page}) => {
  const {id} = await launchOnThread(page);
  await updateDevice(page, {isOnline: false});
  await sendSupportMessage(page, 'Do you list piano tuners?');
  await expectText(page, 'Queued · waiting to send');
  await dropResponses(page, 'sendSupportMessage');
  await reloadApp(page);
  await updateDevice(page, {isOnline: true});
  await expect.poll(() => countMessages(id)).toBe(1);

  await openSignOutDialog(page);

  await expect(getVisibleText(page, /^1 support message/)).toHaveText(
    '1 support message is not confirmed as sent and may be lost.',
  );
});

test('notifications that are off reach neither a second phone nor the SMS inbox', async ({
  page,
  otherPage,
}) => {
  const {id} = await launchAsNewUser(page);
  await launchApp(otherPage, {userId: id});
  await updateDevice(otherPage, {isAppOpen: false});
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, /^Notifications/, 'switch');
  await expectText(page, 'No reminders or updates, not even by text');

  await sendReply(id, 'From next week');

  await updateDevice(otherPage, {isAppOpen: true});
  await expect(otherPage.getByRole('tab', {name: 'Support, 1 unread'})).toBeVisible();
  expect(await collectSmsTexts(id)).toEqual([]);
  expect(await readNotificationTitles(otherPage)).toEqual([]);
});

test('notifications that are turned off offline still come by SMS, as the row says', async ({
  page,
}) => {
  const {id} = await launchAsNewUser(page);
  await pressControl(page, 'Profile', 'tab');
  await updateDevice(page, {isOnline: false});

  await pressControl(page, /^Notifications/, 'switch');

  await sendReply(id, 'From next week');
  expect(await collectSmsTexts(id)).toHaveLength(1);
  await expectText(page, 'Not saved to your account yet, so texts may still arrive');
});

test('notifications that are turned on offline do not come yet, as the row says', async ({
  page,
}) => {
  const {id} = await launchAsNewUser(page, {areNotificationsEnabled: false});
  await pressControl(page, 'Profile', 'tab');
  await updateDevice(page, {isOnline: false});

  await pressControl(page, /^Notifications/, 'switch');

  await sendReply(id, 'From next week');
  expect(await collectSmsTexts(id)).toEqual([]);
  await expectText(page, 'Not saved to your account yet, so reminders may not arrive');
});
