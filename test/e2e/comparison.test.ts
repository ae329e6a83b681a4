import {DAY_MS} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {backend, getVisibleText, launchApp, pressControl, readDevice} from '../browser/app';
import {insertCity} from '../browser/insertCity';
import {launchAsNewProvider} from '../browser/providerAccount';
import {getListedNames, openListFromSearch} from '../browser/providerList';
import {launchWizard} from '../browser/providerWizard';
import {insertProvider} from '../support/insertFixtures';

async function launchInCity(page, providers) {
  const cityId = await insertCity();
  for (const fields of providers) {
    await insertProvider(backend, {cityId, ...fields});
  }
  await launchApp(page, {settings: {cityId}});
  await expect(getVisibleText(page, 'Test City')).toBeVisible();
}

test('a provider replaces an expired price, and a customer sees it', async ({page, browser}) => {
  const cityId = await insertCity();
  const statedAt = Date.now() - 200 * DAY_MS;
  await launchAsNewProvider(page, {
    cityId,
    status: 'Verified',
    prices: [{skillId: 'faucet-installation', amountToman: 200_000, unit: 'visit', statedAt}],
  });
  await pressControl(page, 'Update prices');
  await page.getByRole('textbox', {name: 'Faucet installation'}).fill('۳۰۰ هزار');
  await pressControl(page, 'per item', 'radio');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Your prices and experience are saved')).toBeVisible();
  const customerPage = await browser.newPage();

  await launchApp(customerPage, {settings: {cityId}});
  await openListFromSearch(customerPage, 'faucet installation', /^Faucet installation,/);

  await expect(getVisibleText(customerPage, 'Quotes from 300,000 toman per item')).toBeVisible();
  await customerPage.close();
});

test('a license filter lists as many providers as its count', async ({page}) => {
  await launchInCity(page, [
    {},
    {licenses: [{id: 'l1', type: 'trade', title: 'Plumbing', status: 'Approved'}]},
  ]);
  await openListFromSearch(page, 'plumber', /^Plumbing,/);

  await pressControl(page, 'Filters');
  await pressControl(page, 'Trade license (1)', 'checkbox');
  await pressControl(page, /^Service/);
  await pressControl(page, 'Faucet installation, 1', 'radio');
  await pressControl(page, 'Show 1 specialist');

  await expect(getVisibleText(page, '1 specialist in Test City')).toBeVisible();
});

test('the gender filter lists the other providers below its matches', async ({page}) => {
  await launchInCity(page, [
    {displayName: 'Ali Karimi', gender: 'male', ratingAvg: 5, reviewCount: 1},
    {displayName: 'Sara Moradi', gender: 'female'},
  ]);
  await openListFromSearch(page, 'plumber', /^Plumbing,/);

  await pressControl(page, 'Filters');
  await pressControl(page, 'Woman (1)', 'checkbox');
  await pressControl(page, 'Show 1 specialist');

  await expect(
    page.getByText(/^(Ali Karimi|Sara Moradi|Others in Plumbing)$/).filter({visible: true}),
  ).toHaveText(['Sara Moradi', 'Others in Plumbing', 'Ali Karimi']);
});

test('Recommended ranks 4.9 from 128 reviews above 5.0 from one', async ({page}) => {
  await launchInCity(page, [
    {displayName: 'One review', ratingAvg: 5, reviewCount: 1},
    {displayName: 'Many reviews', ratingAvg: 4.9, reviewCount: 128},
  ]);
  await openListFromSearch(page, 'plumber', /^Plumbing,/);

  await pressControl(page, /^Sort by/);
  await pressControl(page, /^Recommended/, 'radio');

  await expect(getListedNames(page)).toHaveText(['Many reviews', 'One review']);
});

test('a skill without providers offers another provider of its group', async ({page}) => {
  await launchInCity(page, [{}]);
  await openListFromSearch(page, 'burst pipe', /^Burst pipe/);

  await pressControl(page, 'Call Reza Ahmadi');

  expect((await readDevice(page)).dialedNumbers).toEqual(['09123456789']);
});

test('the sample cabinet makers show work photos', async ({page}) => {
  await launchApp(page);

  await openListFromSearch(page, 'cabinet making', /^Cabinet making/);

  await expect(page.locator('img[src*="portfolio/"]:visible').first()).toHaveJSProperty(
    'naturalWidth',
    360,
  );
});

test('a preset fills the wizard’s skills', async ({page}) => {
  await launchWizard(page, 'Navid Rahimi', 'tehran');

  await pressControl(page, 'General plumber');

  await expect(page.getByRole('button', {name: /^Remove/})).toHaveCount(5);
});

test('a provider switches on night calls', async ({page}) => {
  const {id} = await launchAsNewProvider(page);
  await pressControl(page, /^Working hours/);

  await pressControl(page, /^I take urgent calls at night/, 'switch');
  await pressControl(page, 'Save');

  await expect
    .poll(async () => (await backend.collections.providers.doc(id).get()).get('acceptsNightCalls'))
    .toBe(true);
});
