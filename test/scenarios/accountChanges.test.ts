import {
  DAY_MS,
  createFollowUpLink,
  createProviderLink,
  getDefaultVisitTime,
  type FollowUp,
} from '@havali/domain';
import {expect, type Page} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {CALLABLES} from '../../functions/src/registry';
import {sendSupportMessage, submitPhone} from '../browser/account';
import {
  deleteOwnAccount,
  insertRegisteredUser,
  openSignOutDialog,
  signOut,
} from '../browser/accountSessions';
import {
  backend,
  expectText,
  getVisibleText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  reloadApp,
  updateDevice,
  waitForServerData,
} from '../browser/app';
import {dropResponses} from '../browser/callables';
import {insertFollowUp, insertParties} from '../browser/followUps';
import {collectSmsTexts} from '../browser/notifications';
import {test} from '../browser/twoPhones';
import {createUniquePhone} from '../support/fixtures';

/** Launches as the customer of a Confirmed follow-up for tomorrow at 10:00. */
async function launchAsCustomer(page: Page, overrides: Partial<FollowUp> = {}) {
  const customer = await insertRegisteredUser();
  const followUp = await insertFollowUp({
    ...(await insertParties()),
    customerId: customer.id,
    customerPhone: customer.phone,
    state: 'Confirmed',
    scheduledAt: getDefaultVisitTime(Date.now() + DAY_MS),
    ...overrides,
  });
  await launchApp(page, {userId: customer.id});
  return followUp;
}

async function openFollowUp(page: Page, {id}: FollowUp) {
  await openLink(page, createFollowUpLink(id));
  await expectText(page, 'Fix the kitchen faucet');
  await waitForServerData(page);
}

async function addToCalendar(page: Page, followUp: FollowUp) {
  await openFollowUp(page, followUp);
  await pressControl(page, 'Add to calendar');
  await expectText(page, 'Added to your calendar');
  await waitForServerData(page);
  await pressControl(page, 'Back');
}

async function countCalendarEvents(page: Page) {
  return Object.keys((await readDevice(page)).calendarEvents).length;
}

async function changePhone(page: Page, phone: string) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Change number');
  await page.getByLabel('Verification code').fill(await submitPhone(page, phone));
  await expectText(page, 'Your number has changed');
}

function insertReview({customerId, providerId}: FollowUp) {
  const caller = {userId: customerId, isAdmin: false, ipAddress: '127.0.0.1'};
  return CALLABLES.submitReview(backend, caller, {providerId, rating: 5, text: 'Arrived on time.'});
}

test.describe('Change number', () => {
  test('gives a provider whose app was closed the new number', async ({page, otherPage}) => {
    const followUp = await launchAsCustomer(page);
    await launchApp(otherPage, {userId: followUp.providerUserId});
    await openFollowUp(otherPage, followUp);
    await updateDevice(otherPage, {isAppOpen: false});
    const newPhone = createUniquePhone();
    await dropResponses(page, 'changePhone');

    await changePhone(page, newPhone);

    await updateDevice(otherPage, {isAppOpen: true});
    await openFollowUp(otherPage, followUp);
    await pressControl(otherPage, /^Call/);
    await expect.poll(async () => (await readDevice(otherPage)).dialedNumbers).toEqual([newPhone]);
  });

  test('signs out a phone that was offline, before it sends its queued message', async ({
    page,
    otherPage,
  }) => {
    const {customerId} = await launchAsCustomer(page);
    await launchApp(otherPage, {userId: customerId});
    await pressControl(otherPage, 'Support', 'tab');
    await updateDevice(otherPage, {isOnline: false});
    await sendSupportMessage(otherPage, 'Sent from the lost phone');
    await changePhone(page, createUniquePhone());
    await reloadApp(otherPage);

    await updateDevice(otherPage, {isOnline: true});

    await expectText(otherPage, 'This account has a new number');
    const messages = backend.collections.supportMessages.where('userId', '==', customerId);
    expect((await messages.get()).size).toBe(0);
  });
});

test('a new name reaches a review that another phone has cached', async ({page, otherPage}) => {
  const followUp = await launchAsCustomer(page);
  await insertReview(followUp);
  await launchApp(otherPage);
  await openLink(otherPage, createProviderLink(followUp.providerId));
  await expectText(otherPage, 'Maryam Sadeghi');
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Edit name');
  await page.getByRole('textbox').fill('Maryam Karimi');

  await pressControl(page, 'Save');

  await expectText(page, 'Name saved');
  await reloadApp(otherPage);
  await openLink(otherPage, createProviderLink(followUp.providerId));
  await expectText(otherPage, 'Maryam Karimi');
});

test.describe('Sign out', () => {
  test('removes the draft and the calendar event from an offline phone', async ({page}) => {
    await addToCalendar(page, await launchAsCustomer(page));
    await pressControl(page, 'Support', 'tab');
    await page.getByRole('textbox').fill('An unfinished question');
    await updateDevice(page, {isOnline: false});

    await signOut(page);

    await reloadApp(page);
    await pressControl(page, 'Support', 'tab');
    await expect(page.getByRole('textbox')).toHaveValue('');
    expect(await countCalendarEvents(page)).toBe(0);
  });

  test('says that calendar events stay while calendar access is off', async ({page}) => {
    await addToCalendar(page, await launchAsCustomer(page));
    await updateDevice(page, {calendarPermission: 'blocked'});

    await openSignOutDialog(page);

    await expect(getVisibleText(page, /^Your drafts/)).toContainText('Calendar access is off');
    await pressControl(page, 'Yes, sign out');
    await expectText(page, 'Welcome to Havali');
    expect(await countCalendarEvents(page)).toBe(1);
  });
});

test.describe('Delete my data', () => {
  test('tells a provider whose iPhone is closed, although its response is lost', async ({
    page,
    otherPage,
  }) => {
    const followUp = await launchAsCustomer(page);
    await launchApp(otherPage, {userId: followUp.providerUserId, device: {platform: 'ios'}});
    await openFollowUp(otherPage, followUp);
    await updateDevice(otherPage, {isAppOpen: false});
    await dropResponses(page, 'deleteAccount');

    await deleteOwnAccount(page);

    await expect
      .poll(() => collectSmsTexts(followUp.providerUserId))
      .toEqual([expect.stringMatching(/ at 10:00 was cancelled by the customer\.$/)]);
    await updateDevice(otherPage, {isAppOpen: true});
    await openLink(otherPage, createFollowUpLink(followUp.id));
    await expectText(otherPage, 'The customer deleted their account');
  });

  test('leaves a review as “Former user” on a phone that has cached it', async ({
    page,
    otherPage,
  }) => {
    const followUp = await launchAsCustomer(page);
    await insertReview(followUp);
    await launchApp(otherPage);
    await openLink(otherPage, createProviderLink(followUp.providerId));
    await expectText(otherPage, 'Maryam Sadeghi');
    const response = page.waitForResponse('**/deleteAccount');

    await deleteOwnAccount(page);

    await response;
    await reloadApp(otherPage);
    await openLink(otherPage, createProviderLink(followUp.providerId));
    await expectText(otherPage, 'Former user');
  });

  test('by the operator erases the unsent message of a phone that was offline', async ({page}) => {
    const {customerPhone} = await launchAsCustomer(page);
    await pressControl(page, 'Support', 'tab');
    await updateDevice(page, {isOnline: false});
    await sendSupportMessage(page, 'Please delete my account');
    await callAsAdmin('deleteAccountByPhone', {phone: customerPhone});

    await updateDevice(page, {isOnline: true});

    await expectText(page, 'This account was deleted');
    await pressControl(page, 'Got it');
    await expectText(page, 'How can we help?');
  });
});
