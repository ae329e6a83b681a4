import {DAY_MS, HOUR_MS, createFollowUpLink} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {TEST_LOGINS, getTestProviderId} from '../../dev/testLogins';
import {getVisibleText, launchApp, openLink, pressControl, updateDevice} from '../browser/app';
import {
  chooseLastMidnight,
  insertFollowUp,
  insertParties,
  openFollowUpForm,
} from '../browser/followUps';
import {captureScreen} from './captureScreen';

const LONGEST_TEXTS = {
  title: 'تعویض کامل لوله‌کشی آب گرم و سرد آشپزخانه و حمام همراه با نصب شیرآلات اهرمی تازه',
  note: 'خیابان ولیعصر، بالاتر از میدان ونک، زنگ سوم. '.repeat(11).trim(),
  customerName: 'سیده فاطمه‌زهرا میرمحمدصادقی طباطبایی اصفهانی‌نژاد',
};

async function openFollowUps(page: Page, userId?: string) {
  await launchApp(page, {userId});
  await pressControl(page, 'Follow-ups', 'tab');
}

test('follow-up form', async ({page}) => {
  await launchApp(page, {userId: (await insertParties()).customerId});
  await openFollowUpForm(page, getTestProviderId(TEST_LOGINS.provider));
  await captureScreen(page, 'follow-up-form');
  await chooseLastMidnight(page);
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'follow-up-form-blocked');
  await pressControl(page, /choose a day$/);
  await captureScreen(page, 'follow-up-month');
});

test('customer lists', async ({page}) => {
  await openFollowUps(page, TEST_LOGINS.customer.userId);
  await expect(getVisibleText(page, 'New time proposed')).toBeVisible();
  await captureScreen(page, 'follow-ups-upcoming');
  await pressControl(page, /^Past/, 'tab');
  await captureScreen(page, 'follow-ups-past');
});

test('customer detail', async ({page}) => {
  await launchApp(page, {
    userId: TEST_LOGINS.customer.userId,
    device: {notificationPermission: 'prompt'},
  });
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  await captureScreen(page, 'home-next-follow-up');
  await pressControl(page, /Confirmed/);
  await captureScreen(page, 'follow-up-detail');
  await pressControl(page, 'More actions');
  await pressControl(page, 'Cancel job');
  await expect(page.getByRole('button', {name: 'Yes, cancel it'})).toBeEnabled();
  await captureScreen(page, 'follow-up-cancel');
});

test('follow-up awaiting an answer', async ({page}) => {
  const parties = await insertParties();
  await insertFollowUp({...parties, state: 'Confirmed', scheduledAt: Date.now() - HOUR_MS});
  await openFollowUps(page, parties.customerId);
  await pressControl(page, /^More actions/);
  await captureScreen(page, 'follow-up-menu');
  await pressControl(page, 'Mark done');
  await expect(getVisibleText(page, 'Write a review')).toBeVisible();
  await captureScreen(page, 'follow-up-review-offer');
});

test('provider follow-ups with the longest texts', async ({page}) => {
  const parties = await insertParties();
  await insertFollowUp({...parties, scheduledAt: Date.now() + DAY_MS});
  const {id} = await insertFollowUp({
    ...parties,
    ...LONGEST_TEXTS,
    state: 'Confirmed',
    isTimeChanged: true,
    scheduledAt: Date.now() + 4 * DAY_MS,
  });
  await launchApp(page, {userId: parties.providerUserId});
  await openLink(page, 'havali://dashboard');
  await pressControl(page, 'Jobs', 'tab');
  await expect(getVisibleText(page, 'New request')).toBeVisible();
  await captureScreen(page, 'jobs-long');
  await updateDevice(page, {notificationPermission: 'blocked'});
  await openLink(page, createFollowUpLink(id));
  await captureScreen(page, 'job-detail-long');
});

test('empty list', async ({page}) => {
  await openFollowUps(page, (await insertParties()).customerId);
  await expect(getVisibleText(page, 'Nothing coming up')).toBeVisible();
  await captureScreen(page, 'follow-ups-empty');
});

test('guest', async ({page}) => {
  await openFollowUps(page);
  await captureScreen(page, 'follow-ups-guest');
});
