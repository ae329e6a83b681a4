import {HOUR_MS, MINUTE_MS, getTehranDayStart} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {
  backend,
  getVisibleText,
  launchApp,
  pressControl,
  readDevice,
  updateDevice,
} from '../browser/app';
import {
  chooseLastMidnight,
  insertFollowUp,
  insertParties,
  openFollowUpForm,
} from '../browser/followUps';
import {readNotificationTitles} from '../browser/notifications';

async function tapNotification(page: Page, title: string) {
  await expect.poll(() => readNotificationTitles(page)).toEqual([title]);
  const [{url}] = (await readDevice(page)).notifications;
  await updateDevice(page, {pendingNotificationUrl: url});
}

async function expectAlarmAt(page: Page, expectedTime: number) {
  // The measured clock offset includes the latency of a request.
  await expect
    .poll(async () => (await readDevice(page)).alarms.map(({at}) => Math.round(at / MINUTE_MS)))
    .toEqual([expectedTime / MINUTE_MS]);
}

/** The emulated server's clock cannot be advanced, so this moves the stored due time to the present. */
async function makeReminderDue(customerId: string, expectedTime: number) {
  const {docs} = await backend.collections.followUps.where('customerId', '==', customerId).get();
  expect(docs.map(snapshot => snapshot.data())).toMatchObject([
    {state: 'Confirmed', reminderDueAt: expectedTime},
  ]);
  await docs[0].ref.update({reminderDueAt: Date.now()});
}

for (const isAppOpen of [true, false]) {
  test(`acceptance 6: both phones get a reminder at 09:00 in Tehran for a follow-up confirmed for 10:00, with the apps ${isAppOpen ? 'open' : 'closed'}`, async ({
    page: customerPage,
    browser,
  }) => {
    test.slow(true, 'Launches the app twice');
    const {customerId, providerId, providerUserId} = await insertParties();
    const providerContext = await browser.newContext({timezoneId: 'Asia/Tokyo'});
    const providerPage = await providerContext.newPage();
    const pages = [customerPage, providerPage];
    await launchApp(customerPage, {userId: customerId});
    await launchApp(providerPage, {userId: providerUserId});

    await openFollowUpForm(customerPage, providerId);
    await pressControl(customerPage, '1 hour', 'radio');
    await pressControl(customerPage, 'Save follow-up');
    await tapNotification(providerPage, 'New job request');
    await pressControl(providerPage, 'Confirm');
    await expect(getVisibleText(providerPage, 'Job confirmed')).toBeVisible();

    const expectedTime = getTehranDayStart(Date.now(), 1) + 9 * HOUR_MS;
    for (const page of pages) {
      await expectAlarmAt(page, expectedTime);
      await updateDevice(page, {isAppOpen});
    }
    await makeReminderDue(customerId, expectedTime);
    for (const page of pages) {
      await page.clock.setSystemTime(expectedTime);
      await expect.poll(() => readNotificationTitles(page)).toContain('Job reminder');
    }
    await providerContext.close();
  });
}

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
