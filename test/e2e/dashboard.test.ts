import {createProviderLink} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {
  backend,
  getVisibleText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertProvider} from '../support/insertFixtures';

test('working hours that end after midnight on Friday appear on the provider page', async ({
  page,
}) => {
  await launchOnDashboard(page, await insertProvider(backend));

  await pressControl(page, /^Working hours/);
  await pressControl(page, 'Every day, 8 to 22');
  await pressControl(page, /^Friday/);
  await pressControl(page, /^Closes/);
  await page.getByRole('textbox', {name: 'HH:MM'}).fill('2:00');
  await pressControl(page, 'OK');
  await pressControl(page, 'Done');
  await pressControl(page, 'Save');

  await pressControl(page, 'View my page');
  await expect(getVisibleText(page, 'Direct number, no middleman')).toBeVisible();
  await pressControl(page, /^Working hours/);
  await expect(getVisibleText(page, /^Friday\s*8:00 to 2:00$/)).toBeVisible();
});

test('two calls by one guest count once in the call statistics', async ({page, browser}) => {
  const provider = await insertProvider(backend);
  const contactEvents = backend.collections.contactEvents.where('providerId', '==', provider.id);
  const guestPage = await browser.newPage();
  await launchApp(guestPage);
  await openLink(guestPage, createProviderLink(provider.id));

  // A second tap within two seconds is ignored as a double tap.
  await expect(async () => {
    await pressControl(guestPage, 'Call');
    expect((await readDevice(guestPage)).dialedNumbers).toHaveLength(2);
  }).toPass();
  await expect.poll(async () => (await contactEvents.get()).size).toBe(2);
  await guestPage.close();

  await launchOnDashboard(page, provider);
  await expect(page.getByLabel('1 call in 30 days')).toBeVisible();
  await expect(page.getByRole('img', {name: /: 1 call$/})).toBeVisible();
});
