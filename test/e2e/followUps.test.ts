import {HOUR_MS, getTehranDayStart} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {getVisibleText, launchApp, pressControl, readDevice, updateDevice} from '../browser/app';
import {
  chooseLastMidnight,
  insertFollowUp,
  insertParties,
  openFollowUpForm,
} from '../browser/followUps';

async function readNotificationTitles(page: Page) {
  return (await readDevice(page)).notifications.map(({title}) => title);
}

async function tapNotification(page: Page, title: string) {
  await expect.poll(() => readNotificationTitles(page)).toEqual([title]);
  const [{url}] = (await readDevice(page)).notifications;
  await updateDevice(page, {pendingNotificationUrl: url});
}

async function expectReminderAt(page: Page, at: number) {
  await expect
    .poll(async () => (await readDevice(page)).alarms)
    .toMatchObject([{at, title: 'Job reminder'}]);
  await page.clock.setFixedTime(at);
  await expect.poll(() => readNotificationTitles(page)).toContain('Job reminder');
}

test('acceptance 6: both phones get a reminder at 09:00 in Tehran for a follow-up confirmed for 10:00', async ({
  page: customerPage,
  browser,
}) => {
  test.slow(true, 'Launches the app twice');
  const {customerId, providerId, providerUserId} = await insertParties();
  const providerContext = await browser.newContext({timezoneId: 'Asia/Tokyo'});
  const providerPage = await providerContext.newPage();
  await launchApp(customerPage, {userId: customerId});
  await launchApp(providerPage, {userId: providerUserId});

  await openFollowUpForm(customerPage, providerId);
  await pressControl(customerPage, '1 hour before', 'radio');
  await pressControl(customerPage, 'Save follow-up');
  await tapNotification(providerPage, 'New job request');
  await pressControl(providerPage, 'Confirm');

  const expectedTime = getTehranDayStart(Date.now(), 1) + 9 * HOUR_MS;
  await expectReminderAt(customerPage, expectedTime);
  await expectReminderAt(providerPage, expectedTime);
  await providerContext.close();
});

test('acceptance 7: a past time blocks saving with "Choose a future time"', async ({page}) => {
  const {customerId, providerId} = await insertParties();
  await launchApp(page, {userId: customerId});
  await openFollowUpForm(page, providerId);

  await chooseLastMidnight(page);

  await expect(getVisibleText(page, 'Choose a future time')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Save follow-up'})).toBeDisabled();
});

test('acceptance 8: a follow-up confirmed for 25 hours ago shows Missed before any sweep', async ({
  page,
}) => {
  const parties = await insertParties();
  await insertFollowUp({
    ...parties,
    state: 'Confirmed',
    isUpcoming: true,
    scheduledAt: Date.now() - 25 * HOUR_MS,
  });
  await launchApp(page, {userId: parties.customerId});

  await pressControl(page, 'Follow-ups', 'tab');
  await pressControl(page, 'Past (1)', 'tab');

  await expect(getVisibleText(page, 'Missed')).toBeVisible();
});
