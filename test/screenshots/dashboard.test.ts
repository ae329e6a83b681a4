import {randomUUID} from 'node:crypto';
import {DAY_MS, getTehranDayKey} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getBlocks} from '../../functions/src/moderation/blocks';
import {backend, getVisibleText, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {launchProviderPhone, restartApp} from '../browser/providerPhones';
import {insertProvider} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

test('verified dashboard', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await expect(getVisibleText(page, 'Calls in the last 7 days')).toBeVisible();
  await captureScreen(page, 'dashboard');
  await captureScreen(page, 'dashboard-menu', getVisibleText(page, 'Your page'));
});

test('dashboard of a new provider', async ({page}) => {
  const displayName = 'خدمات فنی و تأسیساتی برادران میرمحمدصادقی و پسران';
  await launchOnDashboard(page, await insertProvider(backend, {displayName}));
  await expect(getVisibleText(page, 'Complete your page')).toBeVisible();
  await captureScreen(page, 'dashboard-new');
  await pressControl(page, 'Jobs', 'tab');
  await expect(getVisibleText(page, 'Add your next job')).toBeVisible();
  await captureScreen(page, 'agenda-empty');
});

test('dashboard without a next job', async ({page}) => {
  const provider = await insertProvider(backend, {
    doneFollowUpCount: 12,
    ratingAvg: 4.7,
    reviewCount: 9,
  });
  const callerCountsByDay = Object.fromEntries(
    [2, 0, 3, 1, 4].map((count, dayCount) => [
      getTehranDayKey(Date.now() - dayCount * DAY_MS),
      count,
    ]),
  );
  await backend.firestore.doc(`callStatistics/${provider.id}`).set({callerCountsByDay});
  await launchOnDashboard(page, provider);
  await expect(getVisibleText(page, 'Calls in the last 7 days')).toBeVisible();
  await captureScreen(page, 'dashboard-statistics');
  await pressControl(page, /^Working hours/);
  await captureScreen(page, 'working-hours-empty');
});

for (const status of ['pending', 'rejected', 'suspended'] as const) {
  test(`${status} dashboard`, async ({page}) => {
    await launchOnDashboard(page, TEST_LOGINS[`${status}Provider`]);
    await captureScreen(page, `dashboard-${status}`);
  });
}

test('working hours', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, /^Working hours/);
  await captureScreen(page, 'working-hours');
  await pressControl(page, /^Saturday/);
  await captureScreen(page, 'working-hours-day');
});

test('blocked customers', async ({page}) => {
  const provider = await insertProvider(backend);
  await launchOnDashboard(page, provider);
  await pressControl(page, 'Blocked customers');
  await expect(getVisibleText(page, 'You have not blocked anyone')).toBeVisible();
  await captureScreen(page, 'blocked-customers-empty');
  for (const customerName of [null, 'سیده فاطمه‌زهرا میرمحمدصادقی طباطبایی', 'نیما کاظمی']) {
    const id = randomUUID();
    await getBlocks(backend).doc(id).set({
      id,
      providerUserId: provider.userId,
      customerId: null,
      customerName,
      createdAt: Date.now(),
    });
  }
  await expect(getVisibleText(page, 'نیما کاظمی')).toBeVisible();
  await captureScreen(page, 'blocked-customers');
});

test('dashboard in an inactive city', async ({page}) => {
  const {cityId} = await launchProviderPhone(page);
  await backend.collections.cities.doc(cityId).update({active: false, updatedAt: Date.now()});
  await restartApp(page);
  await expect(getVisibleText(page, /^Havali is not available/)).toBeVisible();
  await captureScreen(page, 'dashboard-inactive-city');
});
