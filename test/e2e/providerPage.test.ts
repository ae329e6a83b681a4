import {createProviderLink, type ProviderProfile} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {writeDocuments} from '../../dev/seed/writeDocuments';
import {backend, getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {insertProvider} from '../support/insertFixtures';
import {createPortfolioFixtures} from '../support/portfolioFixtures';

async function openNewProviderPage(page: Page, overrides: Partial<ProviderProfile> = {}) {
  const {id} = await insertProvider(backend, {portfolioCount: 5, ...overrides});
  await writeDocuments(backend.collections.portfolio, createPortfolioFixtures(id, 5));
  await launchApp(page);
  await openLink(page, createProviderLink(id));
  return id;
}

test('the cover opens the grid, and a tile opens its photo', async ({page}) => {
  await openNewProviderPage(page);

  await pressControl(page, '5 photos');
  await pressControl(page, 'Job 5');

  await expect(page.getByRole('button', {name: 'Next photo'})).toBeDisabled();
});

test('a customer reads the price and the explanation of a license badge', async ({page}) => {
  await openNewProviderPage(page, {
    prices: [
      {skillId: 'faucet-installation', amountToman: 300_000, unit: 'visit', statedAt: Date.now()},
    ],
    licenses: [{id: 'license-1', type: 'trade', title: 'Plumbers’ union', status: 'Approved'}],
  });
  await expect(getVisibleText(page, 'From 300,000 toman per visit')).toBeVisible();

  await pressControl(page, 'Trade license');

  await expect(getVisibleText(page, /which a guild union issues/)).toBeVisible();
});

test('the scrolled page keeps the name and the menu with Report', async ({page}) => {
  await openNewProviderPage(page, {displayName: 'Kaveh Daneshvar'});

  await getVisibleText(page, 'No reviews yet').scrollIntoViewIfNeeded();

  await expect(page.getByText('Kaveh Daneshvar')).toHaveCount(2);
  await pressControl(page, 'More options');
  await expect(getVisibleText(page, 'Report this specialist')).toBeVisible();
});

test('a guest who calls from the number row of two installations is one caller', async ({
  page,
  browser,
}) => {
  const providerId = await openNewProviderPage(page);
  const calls = backend.collections.contactEvents.where('providerId', '==', providerId);
  await pressControl(page, /Direct number/);
  await expect.poll(async () => (await calls.get()).size).toBe(1);
  const reinstalledPage = await browser.newPage();
  await launchApp(reinstalledPage);
  await openLink(reinstalledPage, createProviderLink(providerId));

  await pressControl(reinstalledPage, /Direct number/);

  await expect.poll(async () => (await calls.get()).size).toBe(2);
  const statistics = await backend.collections.callStatistics.doc(providerId).get();
  expect(Object.values(statistics.get('callerCountsByDay'))).toEqual([1]);
  await reinstalledPage.close();
});
